import { buildSearchText, filterBySearch } from '@carreta/domain/utils/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from './EmptyState';
import { ListControls, VirtualList } from './VirtualList';
import { AddButton } from '../buttons/AddButton';
import { Chip, ChipRow } from '../buttons/Chip';
import { SearchField } from '../forms/SearchField';

interface ArchivableItem {
  id: string;
  name: string;
  archivedAt: string | null;
}

interface ArchivableListProps<Item> {
  items: readonly Item[];
  layout?: 'rows' | 'cards';
  searchPlaceholder: string;
  /** The texts that a search matches. By default, the name. */
  getSearchValues?(item: Item): (string | null)[];
  renderItem(item: Item): ReactElement;
  /** Shown when there is no active item. */
  emptyState: ReactElement;
  addAction: { label: string; onPress(): void };
}

/** A short list held in memory, with search, a filter for its archived items and an add button. */
export function ArchivableList<Item extends ArchivableItem>(props: ArchivableListProps<Item>): ReactElement {
  const { items, layout, searchPlaceholder, getSearchValues, renderItem, emptyState, addAction } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  if (items.length === 0) {
    return emptyState;
  }

  const archivedItems = items.filter((item) => item.archivedAt !== null);
  const showsArchive = isArchiveSelected && archivedItems.length > 0;
  const listedItems = showsArchive ? archivedItems : items.filter((item) => item.archivedAt === null);
  return (
    <>
      <ListControls>
        <SearchField placeholder={searchPlaceholder} value={query} onChange={setQuery} />
        {archivedItems.length > 0 && (
          <ChipRow>
            <Chip
              label={t('common.archive.activeFilter')}
              isSelected={!showsArchive}
              onPress={() => setIsArchiveSelected(false)}
            />
            <Chip
              label={t('common.archive.filter')}
              isSelected={showsArchive}
              onPress={() => setIsArchiveSelected(true)}
            />
          </ChipRow>
        )}
      </ListControls>
      <VirtualList
        items={filterBySearch(listedItems, query, (item) =>
          buildSearchText(getSearchValues?.(item) ?? [item.name]),
        )}
        layout={layout}
        renderItem={renderItem}
        emptyState={listedItems.length === 0 ? emptyState : <NoResults onClear={() => setQuery('')} />}
      />
      {listedItems.length > 0 && <AddButton {...addAction} />}
    </>
  );
}
