import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PositionsNotice } from './PositionsNotice';
import { TrackDateChip } from './TrackDateChip';
import { TrackSummary } from './TrackSummary';
import { findLastPosition } from './TruckDayRow';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { Avatar } from '../../../components/cards/Avatar';
import { QueryScreen } from '../../../components/layout/QueryView';
import { ListRow } from '../../../components/lists/ListRow';
import { useProfile } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useMapCamera } from '../../../hooks/maps/useMapCamera';
import { usePositions, useTruckDay, useTruckTracks } from '../../../hooks/tracking/useTruckTracks';
import type { Stop } from '../../../services/queries/stopQueries';
import type { TruckDay } from '../../../services/tracking/trackQueries';
import { fitRegionBelowControls } from '../../../utils/mapRegions';
import { MapScreen } from '../../maps/MapScreen';
import { buildPositionMarker, buildStopMarkers } from '../../maps/markers';
import type { ScreenProps } from '../../navigation/types';
import { describeVisitReason, STOP_STATUS_STYLES } from '../../routeRuns/StopRow';

function VisitRow({ stop, onPress }: { stop: Stop; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { status, reason, occurredAt } = stop;
  const details = [
    occurredAt && formatTime(occurredAt),
    t(`routeRuns.statuses.${status}`),
    reason && describeVisitReason(t, stop),
  ];
  return (
    <ListRow
      leading={
        <Avatar
          text={String(stop.stopNumber)}
          tone={status === 'pending' ? 'neutral' : STOP_STATUS_STYLES[status].tone}
        />
      }
      title={stop.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

function TruckTrack({ truck, date }: { truck: TruckDay; date: BusinessDate }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const navigation = useAppNavigation();
  const positionsQuery = usePositions(date);
  const tracksQuery = useTruckTracks(positionsQuery.data, truck.id, date);
  const position = findLastPosition(positionsQuery.data, truck.id);
  const tracks = tracksQuery.data ?? [];
  const openCustomer = ({ id }: Stop): void => navigation.navigate('CustomerDetail', { customerId: id });
  const markers = [
    ...buildStopMarkers(truck.stops, openCustomer),
    ...(position ? [buildPositionMarker(truck.name, position)] : []),
  ];
  const markerPoints = markers.map((marker) => marker.coordinates);
  const camera = useMapCamera(
    fitRegionBelowControls([...markerPoints, ...tracks.flatMap((track) => track.points)]),
    [...truck.runs, ...tracks].map(({ id }) => id).join(),
    // Fitting the drive from the depot as well would make the stops' numbers overlap.
    markers.length > 2 ? fitRegionBelowControls(markerPoints) : undefined,
  );
  return (
    <MapScreen
      camera={camera}
      markers={markers}
      tracks={tracks}
      filters={
        <TrackDateChip date={date} onChange={(newDate) => navigation.setParams({ date: newDate ?? today })} />
      }
      title={truck.name}
      subtitle={[truck.plate, ...new Set(truck.runs.map((run) => run.sellerName))].join(' · ')}
      actions={
        <LinkButton
          icon="package-variant-closed"
          label={t('tracking.trucks.stock')}
          onPress={() => navigation.navigate('TruckDetail', { truckId: truck.id })}
        />
      }
      header={
        <>
          <PositionsNotice query={positionsQuery.isError ? positionsQuery : tracksQuery} />
          <TrackSummary truck={truck} date={date} position={position} tracks={tracks} />
        </>
      }
      items={truck.stops}
      renderItem={(stop) => <VisitRow stop={stop} onPress={() => openCustomer(stop)} />}
    />
  );
}

export function TruckTrackScreen({ route }: ScreenProps<'TruckTrack'>): ReactElement {
  const { t } = useTranslation();
  const { truckId, date } = route.params;
  return (
    <QueryScreen title={t('common.fields.truck')} query={useTruckDay(truckId, date)} skeleton="map">
      {(truck) => <TruckTrack truck={truck} date={date} />}
    </QueryScreen>
  );
}
