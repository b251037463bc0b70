import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { Coordinates } from '@carreta/domain/models/tracking';
import { CustomerMapScreen } from '../../maps/CustomerMapScreen';
import { PinPickerScreen } from '../../maps/PinPickerScreen';
import { RouteMapScreen } from '../../maps/RouteMapScreen';
import { TrackingDisclosureScreen } from '../../tracking/TrackingDisclosureScreen';
import { TruckTrackScreen } from '../../trucks/map/TruckTrackScreen';
import type { ScreenDefinition } from '../types';

export type TrackingParamList = {
  CustomerMap: undefined;
  PinPicker: { pin: Coordinates | null };
  RouteMap: undefined;
  TrackingDisclosure: undefined;
  TruckTrack: { truckId: string; date: BusinessDate };
};

export const trackingScreens: ScreenDefinition<TrackingParamList>[] = [
  { name: 'CustomerMap', component: CustomerMapScreen },
  { name: 'PinPicker', component: PinPickerScreen },
  { name: 'RouteMap', component: RouteMapScreen },
  { name: 'TrackingDisclosure', component: TrackingDisclosureScreen },
  { name: 'TruckTrack', component: TruckTrackScreen, isAdminOnly: true },
];
