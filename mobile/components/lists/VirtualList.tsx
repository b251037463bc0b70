import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from './ListCell';
import type { SkeletonLayout } from './Skeleton';
import type { PagedQuery } from '../../hooks/core/useLocalQuery';
import { useSyncRefresh } from '../../hooks/sync/useSyncStatus';
import { useColors } from '../../styles/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { KeyboardScrollView } from '../layout/KeyboardScrollView';
import { QueryView } from '../layout/QueryView';
import { Column } from '../layout/Row';
import { SectionHeader } from '../layout/Section';

const ADD_BUTTON_CLEARANCE = 88;

interface VirtualListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** "rows" joins the items into one card; "cards" spaces items that are cards themselves. */
  layout?: 'rows' | 'cards';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?(item: Item): string;
  /** Scrolls with the items. */
  header?: ReactNode;
  /** Adds the margin above the header that a standard screen header already includes. */
  isBelowHero?: boolean;
  footer?: ReactNode;
  emptyState: ReactElement | null;
  onEndReached?(): void;
}

/** A virtualized list that syncs when it is pulled down. Item components are recycled, so they hold no state. */
export function VirtualList<Item extends { id: string }>(props: VirtualListProps<Item>): ReactNode {
  const { items, renderItem, layout = 'rows', header, isBelowHero, footer, emptyState, onEndReached } = props;
  const colors = useColors();
  const refresh = useSyncRefresh();
  if (items.length === 0 && !header && !footer) {
    return emptyState;
  }

  const sectionTitles = props.getSectionTitle ? items.map(props.getSectionTitle) : [];

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = sectionTitles[index];
    const isFirst = index === 0 || sectionTitle !== sectionTitles[index - 1];
    const isLast = index === items.length - 1 || sectionTitle !== sectionTitles[index + 1];
    const rowStyle = [
      styles.row,
      { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      isFirst && styles.firstRow,
      isLast && styles.lastRow,
    ];
    return (
      <View>
        {isFirst && sectionTitle !== undefined && (
          <View style={[styles.sectionHeader, index === 0 && styles.firstSectionHeader]}>
            <SectionHeader title={sectionTitle} />
          </View>
        )}
        <View style={layout === 'rows' ? rowStyle : styles.card}>{renderItem(item, index)}</View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        header ? <Column style={[styles.header, isBelowHero && styles.belowHero]}>{header}</Column> : null
      }
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      renderScrollComponent={KeyboardScrollView}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      {...refresh}
    />
  );
}

type PagedListProps<Item> = Omit<VirtualListProps<Item>, 'items' | 'onEndReached'> & {
  list: PagedQuery<Item>;
  /** By default, that of the items' layout. */
  skeleton?: SkeletonLayout;
};

export function PagedList<Item extends { id: string }>({
  list,
  skeleton,
  ...props
}: PagedListProps<Item>): ReactElement {
  return (
    <QueryView query={list.query} skeleton={skeleton ?? props.layout ?? 'rows'}>
      {(items) => <VirtualList items={items} onEndReached={list.loadMore} {...props} />}
    </QueryView>
  );
}

/** The search field and filters that stay fixed above a list. */
export function ListControls({ children }: PropsWithChildren): ReactElement {
  return <Column style={styles.controls}>{children}</Column>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: ADD_BUTTON_CLEARANCE },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  belowHero: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.md },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  firstSectionHeader: { paddingTop: spacing.xs },
  card: { paddingBottom: spacing.md },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control },
  lastRow: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
});
