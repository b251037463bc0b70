import type { Coordinates } from '@carreta/domain/models/tracking';
import { hasCoordinates } from '@carreta/domain/utils/coordinates';
import type { MarkerAppearance } from '../../components/maps/MarkerView';
import type { MapMarker } from '../../services/device/mapService';
import type { NamedRow } from '../../services/queries/namedRows';
import type { Stop } from '../../services/queries/stopQueries';
import { tones } from '../../styles/colors';
import { STOP_STATUS_STYLES } from '../routeRuns/StopRow';

function getStopAppearance(stop: Stop, isNext: boolean): MarkerAppearance {
  const text = String(stop.stopNumber);
  return stop.status === 'pending'
    ? { text, color: 'primary', isOutlined: !isNext, isLarge: isNext }
    : { text, color: tones[STOP_STATUS_STYLES[stop.status].tone].foreground };
}

export function buildStopMarkers(
  stops: readonly Stop[],
  onPress: (stop: Stop) => void,
  nextStop?: Stop,
): MapMarker[] {
  return stops.filter(hasCoordinates).map((stop) => ({
    id: `stop:${stop.id}`,
    coordinates: stop,
    label: `${stop.stopNumber}. ${stop.name}`,
    appearance: getStopAppearance(stop, stop === nextStop),
    zIndex: stop === nextStop ? 3 : 2,
    onPress: () => onPress(stop),
  }));
}

/** Marks the completed stops where numbers would overlap. */
export function buildVisitDots(stops: readonly Stop[]): MapMarker[] {
  return stops
    .filter(hasCoordinates)
    .filter((stop) => stop.status !== 'pending')
    .map((stop) => ({
      id: `stop:${stop.id}`,
      coordinates: stop,
      label: stop.name,
      appearance: { color: getStopAppearance(stop, false).color },
      zIndex: 2,
    }));
}

export function buildTruckMarker(
  { id, name }: NamedRow,
  coordinates: Coordinates,
  isSelected: boolean,
): MapMarker {
  return {
    id,
    coordinates,
    label: name,
    appearance: {
      icon: 'truck',
      text: name,
      color: isSelected ? 'primary' : 'onSurfaceVariant',
      isLarge: true,
    },
    zIndex: isSelected ? 5 : 4,
  };
}

/** The position of the only truck on a map. */
export function buildPositionMarker(label: string, coordinates: Coordinates): MapMarker {
  return {
    id: 'position',
    coordinates,
    label,
    appearance: { icon: 'truck', color: 'onSurface', isLarge: true },
    zIndex: 5,
  };
}
