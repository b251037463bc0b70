import type { RunPosition } from '@carreta/domain/api/tracking';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { sumBy } from '@carreta/domain/utils/collections';
import { calculateTrackMeters } from '@carreta/domain/rules/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunBadge, usePositionText } from './TruckDayRow';
import { Banner } from '../../../components/cards/Banner';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../hooks/core/useFormatters';
import type { RunTrack, TruckDay } from '../../../services/tracking/trackQueries';

function SummaryFigure({ label, value = '—' }: { label: string; value?: string }): ReactElement {
  return (
    <Column gap="none" accessible>
      <AppText variant="figure">{value}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </Column>
  );
}

interface TrackSummaryProps {
  truck: TruckDay;
  date: BusinessDate;
  position: RunPosition | null | undefined;
  tracks: readonly RunTrack[];
}

export function TrackSummary({ truck, date, position, tracks }: TrackSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters();
  const positionText = usePositionText(position, date);
  const [firstRun] = truck.runs;
  const lastRun = truck.runs.at(-1);
  const meters = sumBy(tracks, (track) => calculateTrackMeters(track.points));
  return (
    <>
      <Row justify="space-between" isWrapping>
        <SummaryFigure
          label={t('tracking.trucks.distance')}
          value={tracks.length > 0 ? formatDistance(meters) : undefined}
        />
        <SummaryFigure
          label={t('routeRuns.stops')}
          value={
            firstRun &&
            t('routeRuns.progress', { completed: truck.completedStopCount, total: truck.stops.length })
          }
        />
        <SummaryFigure
          label={t('tracking.trucks.started')}
          value={firstRun && formatTime(firstRun.startedAt)}
        />
      </Row>
      <Row>
        {lastRun && <RunBadge run={lastRun} />}
        <AppText variant="caption" color="onSurfaceVariant" isFlexible>
          {position ? t('tracking.trucks.lastPosition', { age: positionText }) : positionText}
        </AppText>
      </Row>
      {lastRun?.trackingState === 'foreground' && (
        <Banner
          icon="cellphone-marker"
          title={t('tracking.stateTitles.foreground')}
          message={t('tracking.trucks.partialMessage')}
        />
      )}
      <Divider />
    </>
  );
}
