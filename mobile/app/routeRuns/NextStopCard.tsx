import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { Coordinates } from '@carreta/domain/models/tracking';
import { calculateDistanceMeters, hasCoordinates } from '@carreta/domain/utils/coordinates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { LinkButton } from '../../components/buttons/LinkButton';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useIsNarrowLayout } from '../../hooks/core/useIsNarrowLayout';
import { useOpenDirections } from '../../hooks/maps/useMaps';
import { useLastPoint } from '../../hooks/tracking/useTracking';
import type { RouteDay, StopSummary } from '../../services/queries/routeDayQueries';
import { spacing } from '../../styles/tokens';

/** On a narrower screen, two labelled buttons do not fit in one row. */
const MIN_LABEL_SCREEN_WIDTH = 360;

/** Only today's open run has a next stop. */
export function findNextStop({ run, stops }: RouteDay, today: BusinessDate): StopSummary | undefined {
  const isInProgress = run !== null && run.closedAt === null && run.businessDate >= today;
  return isInProgress ? stops.find((stop) => stop.status === 'pending') : undefined;
}

function DirectionsButton({ pin }: { pin: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  const isNarrow = useIsNarrowLayout(MIN_LABEL_SCREEN_WIDTH);
  const action: Required<ButtonAction> = {
    icon: 'navigation-variant-outline',
    label: t('tracking.directions'),
    onPress: () => openDirections(pin),
  };
  return isNarrow ? <IconButton isTonal {...action} /> : <Button variant="tonal" {...action} />;
}

export function NextStopCard({ stop, onSkip }: { stop: StopSummary; onSkip?(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney, formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const lastPoint = useLastPoint();
  const pin = hasCoordinates(stop) ? stop : null;
  return (
    <Card isEmphasized>
      <Row justify="space-between" isWrapping>
        <AppText variant="label" color="onPrimaryContainer">
          {t('routeRuns.nextStop', { number: stop.stopNumber })}
          {pin && lastPoint && ` · ${formatDistance(calculateDistanceMeters(lastPoint, pin))}`}
        </AppText>
        {stop.overdueCents > 0 && (
          <Badge
            tone="error"
            label={t('routeRuns.overdueAmount', { amount: formatShortMoney(stop.overdueCents) })}
          />
        )}
      </Row>
      <Row gap="md">
        <Column gap="none" isFlexible>
          <AppText variant="title" numberOfLines={2}>
            {stop.name}
          </AppText>
          {stop.address !== null && (
            <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {stop.address}
            </AppText>
          )}
        </Column>
        {onSkip && <LinkButton label={t('routeRuns.skip')} onPress={onSkip} />}
      </Row>
      {stop.duePreorderCount > 0 && (
        <IconText
          icon="clipboard-text-clock-outline"
          text={t('routeRuns.preordersToDeliver', { count: stop.duePreorderCount })}
        />
      )}
      <Row style={styles.buttons}>
        {pin && <DirectionsButton pin={pin} />}
        <Button
          label={t('routeRuns.startVisit')}
          isFlexible
          onPress={() => navigation.navigate('Visit', { customerId: stop.id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.xs },
});
