import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { SearchField } from '../../../components/forms/SearchField';
import { QueryView } from '../../../components/layout/QueryView';
import { Column } from '../../../components/layout/Row';
import { SectionHeader } from '../../../components/layout/Section';
import { NoResults } from '../../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../../components/lists/VirtualList';
import { AppText } from '../../../components/text/AppText';
import { FittedText } from '../../../components/text/FittedText';
import { useProfile } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../../hooks/core/useQuantityFormatters';
import { useProductList } from '../../../hooks/products/useProductList';
import { useLocationStockSummary } from '../../../hooks/stock/useLocationStockSummary';
import type { LocationStockSummary } from '../../../services/queries/stockLocationQueries';
import type { StockedProduct } from '../../../services/queries/stockQueries';
import { ProductRow } from '../../products/ProductRow';
import { ProductScanButton } from '../../products/ProductScanButton';

interface LocationStockProps {
  locationId: string;
  /** A row of action tiles below the summary. */
  actions?: ReactNode;
  emptyState: ReactElement;
}

function StockSummaryCard({ summary }: { summary: LocationStockSummary }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { formatMoney } = useFormatters();
  const unitsText = useQuantityFormatters().formatTotalQuantity(summary.unitTotals);
  const productsText = t('catalog.productCount', { count: summary.productCount });
  return (
    <Card>
      <Column gap="none">
        <AppText variant="caption" color="onSurfaceVariant">
          {isAdmin ? t('stock.valueAtCost') : t('stock.onBoard')}
        </AppText>
        <FittedText>{isAdmin ? formatMoney(summary.valueCents) : productsText}</FittedText>
        <AppText variant="caption" color="onSurfaceVariant">
          {isAdmin ? `${productsText} · ${unitsText}` : unitsText}
        </AppText>
      </Column>
    </Card>
  );
}

function StockList({
  locationId,
  summary,
  actions,
  emptyState,
}: LocationStockProps & { summary: LocationStockSummary }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const list = useProductList({ scope: 'inStock', locationId, query });
  const hasStock = summary.productCount > 0;

  function openProduct({ id: productId }: StockedProduct): void {
    if (isAdmin) {
      navigation.push('ProductDetail', { productId });
    } else {
      navigation.push('StockMoveList', { locationId, productId });
    }
  }

  const header = (
    <>
      {hasStock && <StockSummaryCard summary={summary} />}
      {actions}
      <SectionHeader
        title={t('stock.stock')}
        action={{
          label: t('stock.moves.title'),
          onPress: () => navigation.push('StockMoveList', { locationId }),
        }}
      />
    </>
  );
  return (
    <>
      {hasStock && (
        <ListControls>
          <SearchField
            placeholder={t('catalog.searchPlaceholder')}
            value={query}
            onChange={setQuery}
            accessory={<ProductScanButton locationId={locationId} isTonal onSelect={openProduct} />}
          />
        </ListControls>
      )}
      <PagedList
        list={list}
        header={query === '' && header}
        renderItem={(product) => <ProductRow product={product} onPress={() => openProduct(product)} />}
        emptyState={query === '' ? emptyState : <NoResults onClear={() => setQuery('')} />}
      />
    </>
  );
}

/** The stock of one warehouse or truck. Only an administrator sees its value. */
export function LocationStock(props: LocationStockProps): ReactElement {
  return (
    <QueryView query={useLocationStockSummary(props.locationId)} skeleton="searchDetail">
      {(summary) => <StockList {...props} summary={summary} />}
    </QueryView>
  );
}
