import { MarkerView } from '@carreta/mobile/components/maps/MarkerView';
import type { MapMarker, MapViewProps } from '@carreta/mobile/services/device/mapService';
import { useColors } from '@carreta/mobile/styles/theme';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';
import { createViewport, getVisibleRegion, projectPoint, type Size, type Viewport } from './projection';
import { StreetGrid } from './StreetGrid';

const NO_DRAG = { translationX: 0, translationY: 0 };
const MARKER_FRAME_SIZE = 200;

function panViewport(viewport: Viewport, { translationX, translationY }: typeof NO_DRAG): Viewport {
  return {
    ...viewport,
    latitude: viewport.latitude + translationY / viewport.pixelsPerDegree,
    longitude: viewport.longitude - translationX / viewport.pixelsPerDegree,
  };
}

function FakeMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactElement {
  const { x, y } = projectPoint(viewport, marker.coordinates);
  return (
    <View style={[styles.markerFrame, { left: x, top: y, zIndex: marker.zIndex }]}>
      <Pressable testID="map-marker" role="img" aria-label={marker.label} onPress={marker.onPress}>
        <MarkerView {...marker.appearance} />
      </Pressable>
    </View>
  );
}

function MapCanvas({
  targetRegion,
  markers,
  tracks,
  onRegionChange,
  size,
}: MapViewProps & { size: Size }): ReactElement {
  const colors = useColors();
  const [camera, setCamera] = useState({ targetRegion, region: targetRegion });
  const [drag, setDrag] = useState(NO_DRAG);
  const region = camera.targetRegion === targetRegion ? camera.region : targetRegion;
  const restingViewport = useMemo(() => createViewport(region, size), [region, size]);
  const viewport = panViewport(restingViewport, drag);

  useEffect(() => onRegionChange(getVisibleRegion(restingViewport)), [restingViewport, onRegionChange]);

  function moveCamera(newViewport: Viewport): void {
    setCamera({ targetRegion, region: getVisibleRegion(newViewport) });
    setDrag(NO_DRAG);
  }

  const zoomCamera = (factor: number): void =>
    moveCamera({ ...viewport, pixelsPerDegree: viewport.pixelsPerDegree * factor });
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .onUpdate(setDrag)
      .onEnd((event) => moveCamera(panViewport(restingViewport, event))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => zoomCamera(2)),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart(() => zoomCamera(0.5)),
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Svg width={size.width} height={size.height}>
            <StreetGrid viewport={viewport} />
            {tracks.map(({ id, points }) => (
              <Polyline
                key={id}
                testID={`map-track-${points.length}-points`}
                points={points
                  .map((point) => projectPoint(viewport, point))
                  .map(({ x, y }) => `${x},${y}`)
                  .join(' ')}
                fill="none"
                stroke={colors.primary}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <FakeMarker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </>
  );
}

/** Draws the app's markers and tracks without tiles. Drag pans, a double tap zooms in and a long press zooms out. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      // The browser reports an empty layout for a screen that is lower in the stack.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  markerFrame: {
    position: 'absolute',
    width: MARKER_FRAME_SIZE,
    height: MARKER_FRAME_SIZE,
    margin: -MARKER_FRAME_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
