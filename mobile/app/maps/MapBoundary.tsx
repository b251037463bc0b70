import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../context/ServicesContext';
import type { MapViewProps } from '../../services/device/mapService';

interface MapBoundaryProps {
  fallback: ReactElement;
  children(MapView: ComponentType<MapViewProps>): ReactElement;
}

/** Shows the fallback on a phone that has no map, or whose map fails to render. */
export function MapBoundary({ fallback, children }: MapBoundaryProps): ReactElement {
  const { MapView } = useServices();
  return MapView ? <ErrorBoundary fallback={fallback}>{children(MapView)}</ErrorBoundary> : fallback;
}
