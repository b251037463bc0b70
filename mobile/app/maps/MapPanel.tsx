import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { SheetBackground, SheetHandle } from '../../components/dialogs/Sheet';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import type { HeaderProps } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';

export const COLLAPSED_PANEL_HEIGHT = '42%';
const SNAP_POINTS = [COLLAPSED_PANEL_HEIGHT, '82%'];

export interface MapPanelProps<Item> extends HeaderProps {
  /** Scrolls with the items. */
  header?: ReactNode;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** A row below the items. */
  footer?: ReactElement;
}

/** The list over the lower part of a map. Dragging it, or pressing its title, expands it. */
export function MapPanel<Item extends { id: string }>(
  props: MapPanelProps<Item> & { bottomInset: number },
): ReactElement {
  const { title, subtitle, actions, header, items, renderItem, footer, bottomInset } = props;
  const { t } = useTranslation();
  const [snapIndex, setSnapIndex] = useState(0);
  return (
    <BottomSheet
      index={snapIndex}
      onChange={setSnapIndex}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Row gap="md" style={styles.heading}>
        <Touchable
          aria-expanded={snapIndex === 1}
          accessibilityHint={t('tracking.map.resizeList')}
          onPress={() => setSnapIndex(1 - snapIndex)}
          style={styles.titles}
        >
          <AppText variant="title" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Touchable>
        {actions}
      </Row>
      <BottomSheetFlatList
        data={items}
        keyExtractor={(item: Item) => item.id}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListFooterComponent={
          footer && (
            <>
              <Divider />
              {footer}
            </>
          )
        }
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.sm }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
  titles: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
