import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapBoundary } from './MapBoundary';
import { MapButton } from './MapButton';
import { COLLAPSED_PANEL_HEIGHT, MapPanel, type MapPanelProps } from './MapPanel';
import { Banner } from '../../components/cards/Banner';
import { SyncBadge } from '../../components/cards/SyncBadge';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { RowGroup } from '../../components/lists/RowGroup';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { MapCamera } from '../../hooks/maps/useMapCamera';
import type { MapMarker, MapTrack } from '../../services/device/mapService';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface MapScreenProps<Item> extends MapPanelProps<Item> {
  camera: MapCamera;
  markers: readonly MapMarker[];
  tracks?: readonly MapTrack[];
  /** Controls that apply to the map and the list. */
  filters?: ReactNode;
  /** Controls that apply only to the map. */
  mapControls?: ReactNode;
}

function ListScreen<Item extends { id: string }>(props: MapScreenProps<Item>): ReactElement {
  const { title, subtitle, actions, filters, header, items, renderItem, footer } = props;
  const { t } = useTranslation();
  const listHeader = (
    <>
      <Banner
        tone="neutral"
        icon="map-outline"
        title={t('tracking.map.unavailableTitle')}
        message={t('tracking.map.unavailableMessage')}
      />
      {(filters || actions) && (
        <Row justify="space-between">
          {filters}
          {actions}
        </Row>
      )}
      {header}
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle}>
      <VirtualList
        items={items}
        renderItem={renderItem}
        header={listHeader}
        footer={footer && <RowGroup>{footer}</RowGroup>}
        emptyState={null}
      />
    </Screen>
  );
}

/** A map above the list of what it shows. Without a map, the list fills the screen. */
export function MapScreen<Item extends { id: string }>(props: MapScreenProps<Item>): ReactElement {
  const { camera, markers, tracks = [], filters, mapControls, ...panel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <MapBoundary fallback={<ListScreen {...props} />}>
      {(MapView) => (
        <View style={[styles.screen, { backgroundColor: colors.surfaceVariant }]}>
          {/* The map ends above the panel, because its provider's logo and legal link must stay visible. */}
          <View style={styles.map}>
            <MapView
              targetRegion={camera.targetRegion}
              markers={markers}
              tracks={tracks}
              onRegionChange={camera.setVisibleRegion}
            />
            <Row isWrapping style={[styles.controls, { top: insets.top + spacing.sm }]}>
              {!isTab && (
                <MapButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
              )}
              {filters}
              {mapControls}
              {isTab && (
                <View style={styles.syncBadge}>
                  <SyncBadge />
                </View>
              )}
            </Row>
            <View style={styles.resetButton}>
              <MapButton
                icon="fit-to-screen-outline"
                label={t('tracking.map.showAll')}
                onPress={() => camera.moveCamera(null)}
              />
            </View>
          </View>
          <MapPanel {...panel} bottomInset={isTab ? 0 : insets.bottom} />
        </View>
      )}
    </MapBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: COLLAPSED_PANEL_HEIGHT },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    rowGap: 0,
    pointerEvents: 'box-none',
  },
  syncBadge: { marginLeft: 'auto' },
  resetButton: { position: 'absolute', right: spacing.md, bottom: spacing.xxl },
});
