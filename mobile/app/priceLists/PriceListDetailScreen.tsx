import type { PriceList } from '@carreta/domain/models/priceList';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceOverrideSheet } from './PriceOverrideSheet';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { NameSheet } from '../../components/dialogs/NameSheet';
import { SearchField } from '../../components/forms/SearchField';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { NoResults } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import {
  usePriceListContent,
  usePriceListProducts,
  usePriceLists,
  useUpdatePriceList,
} from '../../hooks/priceLists/usePriceLists';
import type { PriceListContent, PriceListProduct } from '../../services/queries/priceListQueries';
import type { ScreenProps } from '../navigation/types';
import { ProductEmptyState } from '../products/ProductEmptyState';

const NO_FILTER = { query: '', showsOverridesOnly: false };

function PriceRow({ product, onPress }: { product: PriceListProduct; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  const { name, price, overridePrice } = product;
  return (
    <ListRow
      title={name}
      subtitle={
        overridePrice === null
          ? t('catalog.priceLists.usesBasePrice')
          : t('catalog.priceLists.replacedPrice', { amount: formatUnitPrice(price) })
      }
      subtitleColor={overridePrice === null ? undefined : 'onPrimaryContainer'}
      value={formatUnitPrice(overridePrice ?? price)}
      valueColor={overridePrice === null ? 'onSurfaceVariant' : 'onPrimaryContainer'}
      hasChevron
      onPress={onPress}
    />
  );
}

function ProductPrices({ priceList, productCount, overrideCount }: PriceListContent): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [editedProduct, setEditedProduct] = useState<PriceListProduct | null>(null);
  const list = usePriceListProducts({ ...filter, priceListId: priceList.id });
  return (
    <>
      <ListControls>
        <SearchField
          placeholder={t('catalog.searchPlaceholder')}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
        />
        <ChipRow>
          <Chip
            label={t('catalog.filters.active', { total: productCount })}
            isSelected={!filter.showsOverridesOnly}
            onPress={() => setFilter({ ...filter, showsOverridesOnly: false })}
          />
          <Chip
            label={t('catalog.priceLists.overrideFilter', { total: overrideCount })}
            isSelected={filter.showsOverridesOnly}
            onPress={() => setFilter({ ...filter, showsOverridesOnly: true })}
          />
        </ChipRow>
      </ListControls>
      <PagedList
        list={list}
        renderItem={(product) => <PriceRow product={product} onPress={() => setEditedProduct(product)} />}
        emptyState={<NoResults onClear={() => setFilter(NO_FILTER)} />}
      />
      {editedProduct && (
        <PriceOverrideSheet
          priceListId={priceList.id}
          product={editedProduct}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </>
  );
}

function PriceListActions({ priceList }: { priceList: PriceList }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const updatePriceList = useUpdatePriceList();
  const { data: priceLists = [] } = usePriceLists();
  const [isRenaming, setIsRenaming] = useState(false);

  async function renamePriceList(name: string): Promise<void> {
    await updatePriceList(priceList.id, { name });
    showSuccess(t('catalog.priceLists.saved'));
  }

  return (
    <>
      <ArchiveButton
        item={priceList}
        consequence={t('catalog.priceLists.archiveConsequence')}
        onChange={(changes) => updatePriceList(priceList.id, changes)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('catalog.priceLists.rename')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NameSheet
          title={t('catalog.priceLists.rename')}
          currentName={priceList.name}
          existingItems={priceLists}
          submitLabel={t('catalog.priceLists.submit')}
          onSubmit={renamePriceList}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function PriceListDetailScreen({ route }: ScreenProps<'PriceListDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('catalog.priceLists.priceList')}
      query={usePriceListContent(route.params.priceListId)}
      skeleton="searchRows"
    >
      {({ priceList, ...counts }) => (
        <Screen
          title={priceList.name}
          subtitle={
            priceList.archivedAt ? t('common.archive.badge') : t('catalog.priceLists.pricesBeforeTax')
          }
          actions={<PriceListActions priceList={priceList} />}
        >
          {counts.productCount === 0 ? (
            <ProductEmptyState />
          ) : (
            <ProductPrices priceList={priceList} {...counts} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
