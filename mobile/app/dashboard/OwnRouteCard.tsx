import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { RouteDay } from '../../services/queries/routeDayQueries';

function getDayStatus(
  { run }: RouteDay,
  today: BusinessDate,
): 'notStarted' | 'inProgress' | 'leftOpen' | 'closed' {
  if (!run) {
    return 'notStarted';
  }
  if (run.closedAt !== null) {
    return 'closed';
  }
  return run.businessDate < today ? 'leftOpen' : 'inProgress';
}

/** For an administrator who also sells. Renders nothing on a day without a route or a run. */
export function OwnRouteCard({ day }: { day: RouteDay }): ReactNode {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { run, route, stops, soldCents } = day;
  if (!run && !route) {
    return null;
  }
  const status = getDayStatus(day, today);
  const completed = stops.filter((stop) => stop.status !== 'pending').length;
  const progress = t('dashboard.stopsDone', { completed, count: stops.length });
  return (
    <Card isEmphasized={status !== 'closed'} onPress={() => navigation.navigate('TodayRoute')}>
      <Row gap="md">
        <Avatar icon="steering" tone={status === 'closed' ? 'success' : 'selected'} size={44} />
        <Column gap="none" isFlexible>
          <AppText variant="smallStrong" color={status === 'leftOpen' ? 'warning' : 'onPrimaryContainer'}>
            {t(`dashboard.ownRoute.${status}`)}
          </AppText>
          <AppText variant="title" numberOfLines={2}>
            {route?.name ?? t('routeRuns.withoutRoute')}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {run
              ? `${progress} · ${formatShortMoney(soldCents)}`
              : t('dashboard.ownRoute.stops', { count: stops.length })}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={20} />
      </Row>
      {status === 'inProgress' && stops.length > 0 && (
        <ProgressBar label={progress} progress={completed / stops.length} />
      )}
    </Card>
  );
}
