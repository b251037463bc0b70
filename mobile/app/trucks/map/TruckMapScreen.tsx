import type { BusinessDate } from '@carreta/domain/models/primitives';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PositionsNotice } from './PositionsNotice';
import { TrackDateChip } from './TrackDateChip';
import { findLastPosition, TruckDayRow } from './TruckDayRow';
import { Chip } from '../../../components/buttons/Chip';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { QueryScreen } from '../../../components/layout/QueryView';
import { ListRow } from '../../../components/lists/ListRow';
import { useProfile } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useMapCamera } from '../../../hooks/maps/useMapCamera';
import { useCustomerMarkers, useCustomerPins } from '../../../hooks/maps/useMaps';
import { usePositions, useTruckDays, useTruckTracks } from '../../../hooks/tracking/useTruckTracks';
import type { TruckDay } from '../../../services/tracking/trackQueries';
import { fitRegionBelowControls } from '../../../utils/mapRegions';
import { MapScreen } from '../../maps/MapScreen';
import { buildTruckMarker, buildVisitDots } from '../../maps/markers';
import { TruckListScreen } from '../TruckListScreen';

interface TruckMapProps {
  trucks: TruckDay[];
  date: BusinessDate;
  onChangeDate(date: BusinessDate | null): void;
}

function TruckMap({ trucks, date, onChangeDate }: TruckMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pressedTruckId, setPressedTruckId] = useState<string | null>(null);
  const [showsCustomers, setShowsCustomers] = useState(false);
  const pins = useCustomerPins().data?.pins;
  const positionsQuery = usePositions(date);
  const positions = positionsQuery.data;
  const locatedTrucks = trucks.flatMap((truck) => {
    const position = findLastPosition(positions, truck.id);
    return position ? [{ ...truck, position }] : [];
  });
  const selectedTruck = locatedTrucks.find((truck) => truck.id === pressedTruckId) ?? locatedTrucks[0];
  const tracks = useTruckTracks(positions, selectedTruck?.id, date).data ?? [];

  const points = [...(positions ?? []), ...tracks.flatMap((track) => track.points)];
  const camera = useMapCamera(
    fitRegionBelowControls(points.length > 0 ? points : (pins ?? [])),
    [date, points.length > 0, tracks.length > 0 || pressedTruckId !== null].join(),
  );
  const customerMarkers = useCustomerMarkers(showsCustomers ? pins : undefined, camera, ({ id }) =>
    navigation.navigate('CustomerDetail', { customerId: id }),
  );

  const openTrack = (truckId: string): void => navigation.navigate('TruckTrack', { truckId, date });
  const truckMarkers = locatedTrucks.map((truck) => ({
    ...buildTruckMarker(truck, truck.position, truck === selectedTruck),
    onPress: () => (truck === selectedTruck ? openTrack(truck.id) : setPressedTruckId(truck.id)),
  }));

  function renderTruck(truck: TruckDay): ReactElement {
    const position = findLastPosition(positions, truck.id);
    const openTruck = (): void =>
      position || truck.runs.length > 0
        ? openTrack(truck.id)
        : navigation.navigate('TruckDetail', { truckId: truck.id });
    return <TruckDayRow truck={truck} date={date} position={position} onPress={openTruck} />;
  }

  return (
    <MapScreen
      camera={camera}
      markers={[...customerMarkers, ...buildVisitDots(selectedTruck?.stops ?? []), ...truckMarkers]}
      tracks={tracks}
      filters={<TrackDateChip date={date} onChange={onChangeDate} />}
      mapControls={
        <Chip
          label={t('customers.title')}
          isSelected={showsCustomers}
          onPress={() => setShowsCustomers(!showsCustomers)}
        />
      }
      title={t('trucks.title')}
      actions={<LinkButton label={t('trucks.add')} onPress={() => navigation.navigate('TruckForm', {})} />}
      header={<PositionsNotice query={positionsQuery} />}
      items={trucks}
      renderItem={renderTruck}
      footer={
        <ListRow
          icon="package-variant-closed"
          title={t('tracking.trucks.allStock')}
          onPress={() => navigation.navigate('TruckList')}
        />
      }
    />
  );
}

/** The administrator's Trucks tab. */
export function TruckMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const [earlierDate, setEarlierDate] = useState<BusinessDate | null>(null);
  const date = earlierDate ?? today;
  return (
    <QueryScreen title={t('trucks.title')} query={useTruckDays(date)} skeleton="map">
      {(trucks) =>
        trucks.length === 0 ? (
          <TruckListScreen />
        ) : (
          <TruckMap trucks={trucks} date={date} onChangeDate={setEarlierDate} />
        )
      }
    </QueryScreen>
  );
}
