import { MAX_QUANTITY } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { findProductByBarcode } from '@carreta/domain/rules/barcode';
import { filterBySearch } from '@carreta/domain/utils/search';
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
import { ListControls, VirtualList } from '../../components/lists/VirtualList';
import { ScanButton, type ScanFeedback } from '../../components/scanner/ScanButton';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useDraftLineCount, type DraftStore } from '../../hooks/orders/useDraftStore';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';

type ProductFilter =
  | { type: 'available' }
  | { type: 'category'; categoryId: string }
  | { type: 'added'; productIds: ReadonlySet<string> };

/** A snapshot, so that a row stepped down to zero does not move the next row under the finger. */
function createAddedFilter(store: DraftStore): ProductFilter {
  return { type: 'added', productIds: new Set(store.getValue().map((line) => line.productId)) };
}

function filterProducts({ products, pricing: { stock } }: OrderEditorData, filter: ProductFilter): Product[] {
  if (filter.type === 'added') {
    return products.filter((product) => filter.productIds.has(product.id));
  }
  const availableProducts = stock ? products.filter((product) => (stock.get(product.id) ?? 0) > 0) : products;
  return filter.type === 'category'
    ? availableProducts.filter((product) => product.categoryId === filter.categoryId)
    : availableProducts;
}

function moveSuggestedFirst({ suggestedLines }: OrderEditorData, products: readonly Product[]): Product[] {
  const suggestedIds = new Set(suggestedLines.map((line) => line.product.id));
  return [
    ...products.filter((product) => suggestedIds.has(product.id)),
    ...products.filter((product) => !suggestedIds.has(product.id)),
  ];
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
  const [filter, setFilter] = useState<ProductFilter>(() =>
    store.getValue().length > 0 ? createAddedFilter(store) : { type: 'available' },
  );
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);
  const categoryIds = new Set(
    filterProducts(data, { type: 'available' }).map((product) => product.categoryId),
  );
  const categoryOptions = useNamedRowOptions('categories').filter((option) => categoryIds.has(option.value));
  const hasPhotos = data.products.some((product) => product.photoId !== null);
  // A search covers the whole catalog, whichever chip was selected.
  const activeFilter = query === '' ? filter : null;
  const listedProducts = activeFilter
    ? filterProducts(data, activeFilter)
    : filterBySearch(data.products, query, (product) => product.searchText);
  const suggestedDraft = convertSuggestionToDraft(data.suggestedLines);

  function selectFilter(newFilter: ProductFilter): void {
    setQuery('');
    setFilter(newFilter);
  }

  function addScannedProduct(barcode: string): ScanFeedback {
    const match = findProductByBarcode(data.products, barcode);
    if (!match) {
      return { tone: 'error', title: t('orders.editor.unknownBarcode'), message: barcode };
    }
    const { id, name } = match.product;
    const quantity = Math.min(MAX_QUANTITY, (store.findLine(id)?.quantity ?? 0) + match.quantity);
    store.updateLine(id, { quantity });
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
      <VirtualList
        items={moveSuggestedFirst(data, listedProducts)}
        header={
          activeFilter?.type === 'available' &&
          suggestedDraft.length > 0 && <SuggestedOrderBanner store={store} lines={suggestedDraft} />
        }
        renderItem={(product) => (
          <ProductRow
            store={store}
            data={data}
            product={product}
            hasPhoto={hasPhotos}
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
