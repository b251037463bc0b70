import { hasCoordinates } from '@carreta/domain/utils/coordinates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapScreen } from './MapScreen';
import { buildPositionMarker, buildStopMarkers } from './markers';
import { Banner } from '../../components/cards/Banner';
import { QueryScreen } from '../../components/layout/QueryView';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useMapCamera } from '../../hooks/maps/useMapCamera';
import { useRouteDay } from '../../hooks/routeRuns/useRouteRuns';
import { useLastPoint, useLocalPoints } from '../../hooks/tracking/useTracking';
import type { RouteDay } from '../../services/queries/routeDayQueries';
import { fitRegionBelowControls } from '../../utils/mapRegions';
import { findNextStop, NextStopCard } from '../routeRuns/NextStopCard';
import { StopRow } from '../routeRuns/StopRow';
import { TrackingBadge } from '../tracking/TrackingNotices';

function NoStopsBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="map-marker-plus-outline"
      title={t('routeRuns.noStopsTitle')}
      message={t('tracking.map.noStopsMessage')}
    />
  );
}

function RouteMap({ day }: { day: RouteDay }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const navigation = useAppNavigation();
  const { run, route, stops } = day;
  const lastPoint = useLastPoint();
  const points = useLocalPoints(run?.id);
  const pinnedStops = stops.filter(hasCoordinates);
  const unpinnedCount = stops.length - pinnedStops.length;
  const nextStop = findNextStop(day, today);
  const markers = [
    ...buildStopMarkers(stops, (stop) => navigation.navigate('Visit', { customerId: stop.id }), nextStop),
    ...(lastPoint ? [buildPositionMarker(t('tracking.map.ownPosition'), lastPoint)] : []),
  ];
  const camera = useMapCamera(fitRegionBelowControls(markers.map((marker) => marker.coordinates)));
  const counts = [
    t('routes.stopCount', { count: stops.length }),
    unpinnedCount > 0 && t('tracking.unpinned', { total: unpinnedCount }),
  ];
  return (
    <MapScreen
      camera={camera}
      markers={markers}
      tracks={run && points.length > 1 ? [{ id: run.id, points }] : []}
      filters={<TrackingBadge />}
      title={route?.name ?? t('routeRuns.withoutRoute')}
      subtitle={counts.filter(Boolean).join(' · ')}
      header={stops.length === 0 ? <NoStopsBanner /> : nextStop && <NextStopCard stop={nextStop} />}
      items={stops}
      renderItem={(stop) => <StopRow stop={stop} isNext={stop === nextStop} />}
    />
  );
}

export function RouteMapScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tracking.map.title')} query={useRouteDay()} skeleton="map">
      {(day) => <RouteMap day={day} />}
    </QueryScreen>
  );
}
