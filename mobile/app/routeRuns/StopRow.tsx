import type { BusinessDate } from '@carreta/domain/models/primitives';
import { countDaysBetween } from '@carreta/domain/utils/dates';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { StopSummary } from '../../services/queries/routeDayQueries';
import type { Stop } from '../../services/queries/stopQueries';

export const STOP_STATUS_STYLES = {
  visited: { icon: 'check', tone: 'success' },
  no_sale: { icon: 'close', tone: 'warning' },
  skipped: { icon: 'debug-step-over', tone: 'neutral' },
} as const;

export function describeVisitReason(t: TFunction, { reason, note }: Stop): string {
  return note ?? t(`routeRuns.reasons.${reason ?? 'other'}`);
}

function describePendingStop(t: TFunction, stop: StopSummary, today: BusinessDate): string | null {
  if (stop.duePreorderCount > 0) {
    return t('routeRuns.preordersToDeliver', { count: stop.duePreorderCount });
  }
  if (stop.lastSaleDate === null) {
    return stop.address;
  }
  const dayCount = countDaysBetween(stop.lastSaleDate, today);
  return dayCount > 0 ? t('routeRuns.lastSale', { count: dayCount }) : t('routeRuns.lastSaleToday');
}

export function StopRow({ stop, isNext }: { stop: StopSummary; isNext?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatShortMoney, formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const openVisit = (): void => navigation.navigate('Visit', { customerId: stop.id });

  if (stop.status === 'pending') {
    return (
      <ListRow
        leading={<Avatar text={String(stop.stopNumber)} tone={isNext ? 'selected' : 'neutral'} />}
        title={stop.name}
        subtitle={describePendingStop(t, stop, today)}
        subtitleColor={stop.duePreorderCount > 0 ? 'onPrimaryContainer' : undefined}
        onPress={openVisit}
      />
    );
  }

  const { icon, tone } = STOP_STATUS_STYLES[stop.status];
  const isVisited = stop.status === 'visited';
  const time = stop.occurredAt && formatTime(stop.occurredAt);
  const visitedText = stop.isUnplanned
    ? t('routeRuns.unplannedAt', { time })
    : t('routeRuns.visitedAt', { time });
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={tone} />}
      title={stop.name}
      subtitle={isVisited ? visitedText : describeVisitReason(t, stop)}
      value={stop.soldCents === 0 ? undefined : formatShortMoney(stop.soldCents)}
      trailing={!isVisited && <Badge tone={tone} label={t(`routeRuns.statuses.${stop.status}`)} />}
      hasChevron={false}
      onPress={openVisit}
    />
  );
}
