import type { RunPosition } from '@carreta/domain/api/tracking';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/cards/Avatar';
import { Badge } from '../../../components/cards/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { useProfile } from '../../../context/SessionContext';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useServerTimeMs } from '../../../hooks/tracking/useTruckTracks';
import type { TruckDay } from '../../../services/tracking/trackQueries';

/** Null when the truck has no position, and undefined while the positions are unknown. */
type LastPosition = RunPosition | null | undefined;

export function findLastPosition(
  positions: readonly RunPosition[] | undefined,
  truckId: string,
): LastPosition {
  return positions && (positions.filter((position) => position.truckId === truckId).at(-1) ?? null);
}

export function usePositionText(position: LastPosition, date: BusinessDate): string | null {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatTime } = useFormatters();
  const nowMs = useServerTimeMs();
  if (position === undefined) {
    return null;
  }
  if (position === null) {
    return date === today ? t('tracking.trucks.noPositionsToday') : t('tracking.trucks.noPositions');
  }
  if (date !== today) {
    return formatTime(position.recordedAt);
  }
  const minutes = Math.floor((nowMs - Date.parse(position.recordedAt)) / 60_000);
  if (minutes >= 60) {
    return t('tracking.age.hours', { hours: Math.floor(minutes / 60) });
  }
  return minutes < 1 ? t('tracking.age.now') : t('tracking.age.minutes', { minutes });
}

export function RunBadge({ run }: { run: RouteRun }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  if (run.closedAt !== null) {
    return <Badge tone="neutral" label={t('tracking.trucks.closed')} />;
  }
  if (run.businessDate < today) {
    return <Badge tone="warning" label={t('tracking.trucks.leftOpen')} />;
  }
  if (run.trackingState === 'off') {
    return <Badge tone="warning" label={t('tracking.states.off')} />;
  }
  return run.trackingState === 'foreground' ? (
    <Badge tone="info" label={t('tracking.trucks.partial')} />
  ) : (
    <Badge tone="success" label={t('tracking.trucks.onRoute')} />
  );
}

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

interface TruckDayRowProps {
  truck: TruckDay;
  date: BusinessDate;
  position: LastPosition;
  onPress(): void;
}

export function TruckDayRow({ truck, date, position, onPress }: TruckDayRowProps): ReactElement {
  const { t } = useTranslation();
  const positionText = usePositionText(position, date);
  const ageText = position && positionText && preventWrapping(positionText);
  const run = truck.runs.at(-1);
  const progressText =
    truck.stops.length > 0 &&
    t('tracking.trucks.progress', { completed: truck.completedStopCount, count: truck.stops.length });
  return (
    <ListRow
      leading={<Avatar icon="truck" tone={run ? 'info' : 'neutral'} />}
      title={`${truck.name} · ${preventWrapping(truck.plate)}`}
      subtitle={progressText ? [progressText, ageText].filter(Boolean).join(' · ') : positionText}
      trailing={run && <RunBadge run={run} />}
      hasChevron={!run}
      onPress={onPress}
    />
  );
}
