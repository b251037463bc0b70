import { MAX_QUANTITY } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { convertSuggestionToDraft } from '@carreta/domain/rules/suggestedOrder';
import { getAvailableQuantity } from '@carreta/domain/rules/orderPricing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineSheet } from './LineSheet';
import { ProductRow } from './ProductRow';
import { SuggestedOrderBanner } from './SuggestedOrderBanner';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { ScanButton, type ScanFeedback } from '../../components/scanner/ScanButton';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useDraftLineCount, type DraftStore } from '../../hooks/orders/useDraftStore';
import { useFindScannedProduct, useProductList } from '../../hooks/products/useProductList';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import type { ProductFilter } from '../../services/queries/productListQueries';

type ChipFilter =
  { type: 'available' } | { type: 'category'; categoryId: string } | { type: 'added'; productIds: string[] };

/** A snapshot, so that a row stepped down to zero does not move the next row under the finger. */
function createAddedFilter(store: DraftStore): ChipFilter {
  return { type: 'added', productIds: store.getValue().map((line) => line.productId) };
}

/** A search covers the whole catalog, whichever chip was selected. */
function buildProductFilter(data: OrderEditorData, filter: ChipFilter, query: string): ProductFilter {
  const sortFirst = data.suggestedLines.map((line) => line.product.id);
  const availableFilter = { ...data.availableFilter, sortFirst };
  if (query !== '') {
    return { ...availableFilter, scope: 'active', query };
  }
  switch (filter.type) {
    case 'available':
      return availableFilter;
    case 'category':
      return { ...availableFilter, categoryId: filter.categoryId };
    case 'added':
      return { ...availableFilter, scope: 'none', includedIds: filter.productIds };
  }
}

function AddedChip({
  store,
  ...props
}: {
  store: DraftStore;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t('orders.editor.added', { total: useDraftLineCount(store) })} {...props} />;
}

export function ProductPicker({ store, data }: { store: DraftStore; data: OrderEditorData }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ChipFilter>(() =>
    store.getValue().length > 0 ? createAddedFilter(store) : { type: 'available' },
  );
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);
  const categoryOptions = useNamedRowOptions('categories').filter((option) =>
    data.availableCategoryIds.includes(option.value),
  );
  const list = useProductList(buildProductFilter(data, filter, query));
  const findScannedProduct = useFindScannedProduct();
  const activeFilter = query === '' ? filter : null;
  const suggestedDraft = convertSuggestionToDraft(data.suggestedLines);

  function selectFilter(newFilter: ChipFilter): void {
    setQuery('');
    setFilter(newFilter);
  }

  async function addScannedProduct(barcode: string): Promise<ScanFeedback> {
    const match = await findScannedProduct({ scope: 'active', locationId: data.truckId }, barcode);
    if (!match) {
      return { tone: 'error', title: t('orders.editor.unknownBarcode'), message: barcode };
    }
    const { id, name } = match.product;
    const quantity = Math.min(MAX_QUANTITY, (store.findLine(id)?.quantity ?? 0) + match.quantity);
    store.updateLine(match.product, { quantity });
    selectFilter(createAddedFilter(store));

    const message = t('orders.editor.inOrder', { quantity: formatQuantity(quantity) });
    const availableQuantity = getAvailableQuantity(data.pricing, id);
    return quantity <= availableQuantity
      ? { tone: 'success', title: name, message }
      : {
          tone: 'error',
          title: name,
          message: `${message} · ${t('orders.editor.available', { quantity: formatQuantity(availableQuantity) })}`,
        };
  }

  return (
    <>
      <ListControls>
        <SearchField
          placeholder={t('orders.editor.searchPlaceholder')}
          value={query}
          onChange={setQuery}
          accessory={<ScanButton isTonal onScan={addScannedProduct} />}
        />
        <ChipRow>
          <Chip
            label={data.pricing.stock ? t('orders.editor.onTruck') : t('common.all')}
            isSelected={activeFilter?.type === 'available'}
            onPress={() => selectFilter({ type: 'available' })}
          />
          <AddedChip
            store={store}
            isSelected={activeFilter?.type === 'added'}
            onPress={() => selectFilter(createAddedFilter(store))}
          />
          {categoryOptions.map(({ value: categoryId, label }) => (
            <Chip
              key={categoryId}
              label={label}
              isSelected={activeFilter?.type === 'category' && activeFilter.categoryId === categoryId}
              onPress={() => selectFilter({ type: 'category', categoryId })}
            />
          ))}
        </ChipRow>
      </ListControls>
      <PagedList
        list={list}
        header={
          activeFilter?.type === 'available' &&
          suggestedDraft.length > 0 && <SuggestedOrderBanner store={store} lines={suggestedDraft} />
        }
        renderItem={(product) => (
          <ProductRow
            store={store}
            data={data}
            product={product}
            hasPhoto={data.hasPhotos}
            onEdit={setEditedProduct}
          />
        )}
        emptyState={
          activeFilter?.type === 'added' ? (
            <EmptyState
              icon="basket-outline"
              title={t('orders.editor.nothingAddedTitle')}
              message={t('orders.editor.nothingAddedMessage')}
            />
          ) : (
            <NoResults onClear={() => selectFilter({ type: 'available' })} />
          )
        }
      />
      {editedProduct && (
        <LineSheet store={store} data={data} product={editedProduct} onClose={() => setEditedProduct(null)} />
      )}
    </>
  );
}
