import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import type { MapMarker, MapViewProps } from './mapService';
import { MarkerView } from '../../components/maps/MarkerView';
import { useColors } from '../../styles/theme';

const CAMERA_ANIMATION_MS = 300;
const MARKER_RENDER_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { coordinates, label, appearance, zIndex, onPress } = marker;
  // Android copies a tracked view to a bitmap repeatedly, so tracking ends once the view has been drawn.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: coordinates.latitude, longitude: coordinates.longitude }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <MarkerView {...appearance} />
    </Marker>
  );
}

function ThemedMap({ targetRegion, markers, tracks, onRegionChange }: MapViewProps): ReactElement {
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(targetRegion, CAMERA_ANIMATION_MS);
    }
  }, [isReady, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={targetRegion}
      userInterfaceStyle={useTheme().dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange(region)}
    >
      {tracks.map(({ id, points }) => (
        <Polyline key={id} coordinates={points} strokeColor={colors.primary} strokeWidth={4} />
      ))}
      {markers.map((marker) => (
        // An untracked marker keeps its bitmap, so a new appearance needs a new marker.
        <NativeMarker key={`${marker.id}:${JSON.stringify(marker.appearance)}`} marker={marker} />
      ))}
    </MapView>
  );
}

/** Android reads userInterfaceStyle only when it creates the map. */
function NativeMapView(props: MapViewProps): ReactElement {
  return <ThemedMap key={String(useTheme().dark)} {...props} />;
}

// Google Maps terminates the app when a map is created without an API key. Apple Maps needs none.
const isMapAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const nativeMapView = isMapAvailable ? NativeMapView : null;
