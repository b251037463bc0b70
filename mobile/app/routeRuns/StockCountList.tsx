import type { Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import type { StockCountLine } from '@carreta/domain/models/routeSettlement';
import {
  buildStockCountLine,
  buildStockCountLines,
  calculateCountDifference,
  type CountedQuantities,
} from '@carreta/domain/rules/stockCounts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';
import { QuantitySheet } from '../../components/dialogs/QuantitySheet';
import { SearchField } from '../../components/forms/SearchField';
import { Stepper } from '../../components/forms/Stepper';
import { NoResults } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import { useProductList } from '../../hooks/products/useProductList';

interface CountRowProps {
  product: Product;
  line: StockCountLine;
  onChange(quantity: Quantity): void;
  onEdit(): void;
}

function CountRow({ product, line, onChange, onEdit }: CountRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatProductQuantity } = useQuantityFormatters();
  const { formatQuantity } = useFormatters();
  const difference = calculateCountDifference(line);
  const quantity = formatQuantity(Math.abs(difference));
  const differenceText =
    difference < 0 ? t('routeRuns.count.missing', { quantity }) : t('routeRuns.count.extra', { quantity });
  const expectedText = t('routeRuns.count.expected', {
    quantity: formatProductQuantity(line.expectedQuantity, product),
  });
  return (
    <ListRow
      title={product.name}
      subtitle={difference === 0 ? expectedText : differenceText}
      subtitleColor={difference === 0 ? undefined : 'error'}
      trailing={
        <Stepper
          name={product.name}
          quantity={line.countedQuantity}
          isInvalid={difference !== 0}
          showsZero
          onChange={onChange}
          onEdit={onEdit}
        />
      }
    />
  );
}

interface StockCountListProps {
  /** By product id. */
  expectedStock: ReadonlyMap<string, Quantity>;
  countedQuantities: CountedQuantities;
  /** Lists the expected stock without steppers. */
  isReadOnly?: boolean;
  header: ReactNode;
  onChange(countedQuantities: CountedQuantities): void;
}

/** Counts a truck's stock. The search also finds products that are not expected on the truck. */
export function StockCountList({
  expectedStock,
  countedQuantities,
  isReadOnly,
  header,
  onChange,
}: StockCountListProps): ReactElement {
  const { t } = useTranslation();
  const { formatProductQuantity } = useQuantityFormatters();
  const [query, setQuery] = useState('');
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);
  const isSearching = query !== '' && !isReadOnly;
  const list = useProductList({
    scope: isSearching ? 'active' : 'none',
    locationId: null,
    query: isSearching ? query : '',
    includedIds: buildStockCountLines(expectedStock, countedQuantities).map((line) => line.productId),
  });

  function getLine(product: Product): StockCountLine {
    return buildStockCountLine(product.id, expectedStock.get(product.id) ?? 0, countedQuantities);
  }

  function setQuantity(product: Product, quantity: Quantity): void {
    const quantities = { ...countedQuantities, [product.id]: quantity };
    // A count that matches is dropped, so that it follows the stock level if the seller sells again.
    if (quantity === getLine(product).expectedQuantity) {
      delete quantities[product.id];
    }
    onChange(quantities);
    setEditedProduct(null);
  }

  function renderProduct(product: Product): ReactElement {
    if (isReadOnly) {
      return (
        <ListRow
          title={product.name}
          value={formatProductQuantity(getLine(product).expectedQuantity, product)}
          valueColor="onSurfaceVariant"
        />
      );
    }
    return (
      <CountRow
        product={product}
        line={getLine(product)}
        onChange={(quantity) => setQuantity(product, quantity)}
        onEdit={() => setEditedProduct(product)}
      />
    );
  }

  return (
    <>
      <PagedList
        list={list}
        renderItem={renderProduct}
        header={
          <>
            {header}
            {!isReadOnly && (
              <SearchField
                placeholder={t('routeRuns.count.searchPlaceholder')}
                value={query}
                onChange={setQuery}
              />
            )}
          </>
        }
        emptyState={
          isSearching ? (
            <NoResults onClear={() => setQuery('')} />
          ) : (
            <Banner
              tone="neutral"
              icon="truck-outline"
              title={t('routeRuns.count.emptyTitle')}
              message={t('routeRuns.count.emptyMessage')}
            />
          )
        }
      />
      {editedProduct && (
        <QuantitySheet
          product={editedProduct}
          quantity={getLine(editedProduct).countedQuantity}
          subtitle={t('routeRuns.count.expected', {
            quantity: formatProductQuantity(getLine(editedProduct).expectedQuantity, editedProduct),
          })}
          onSubmit={(quantity) => setQuantity(editedProduct, quantity)}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </>
  );
}
