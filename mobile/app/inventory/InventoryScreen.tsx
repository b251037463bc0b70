import { isLowStock } from '@carreta/domain/rules/lowStock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/buttons/ActionTile';
import { AddButton } from '../../components/buttons/AddButton';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/buttons/FilterChip';
import { MenuButton } from '../../components/buttons/MenuButton';
import { SearchField } from '../../components/forms/SearchField';
import { QueryView } from '../../components/layout/QueryView';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/Section';
import { NoResults } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useProductCount, useProductList, useProductStatusCounts } from '../../hooks/products/useProductList';
import type { ProductFilter, ProductStatusCounts } from '../../services/queries/productListQueries';
import type { StockedProduct } from '../../services/queries/stockQueries';
import { ProductEmptyState } from '../products/ProductEmptyState';
import { ProductRow } from '../products/ProductRow';
import { ProductScanButton } from '../products/ProductScanButton';

const PRODUCT_STATUSES = ['active', 'lowStock', 'archived'] as const;

const EMPTY_PRODUCT_FILTER: Required<Omit<ProductFilter, 'includedIds' | 'sortFirst'>> = {
  scope: 'active',
  locationId: null,
  query: '',
  categoryId: null,
};

function StockShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row>
      <ActionTile
        icon="tray-arrow-down"
        label={t('stock.actions.receive')}
        onPress={() => navigation.navigate('StockReceipt', {})}
      />
      <ActionTile
        icon="truck-plus-outline"
        label={t('stock.actions.load')}
        onPress={() => navigation.navigate('StockTransfer', {})}
      />
      <ActionTile
        icon="warehouse"
        label={t('stock.warehouses.title')}
        onPress={() => navigation.navigate('WarehouseList')}
      />
    </Row>
  );
}

function InventoryMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuButton
      actions={[
        {
          icon: 'warehouse',
          label: t('stock.warehouses.title'),
          onPress: () => navigation.navigate('WarehouseList'),
        },
        {
          icon: 'swap-horizontal',
          label: t('stock.moves.title'),
          onPress: () => navigation.navigate('StockMoveList', {}),
        },
        {
          icon: 'shape-outline',
          label: t('catalog.categories.title'),
          onPress: () => navigation.navigate('CategoryList'),
        },
        {
          icon: 'tag-multiple-outline',
          label: t('catalog.priceLists.title'),
          onPress: () => navigation.navigate('PriceListList'),
        },
      ]}
    />
  );
}

function ProductList({ counts }: { counts: ProductStatusCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categoryOptions = useNamedRowOptions('categories');
  const [filter, setFilter] = useState(EMPTY_PRODUCT_FILTER);
  const { data: productCount = counts.active } = useProductCount(filter);
  const list = useProductList(filter);
  const statuses = PRODUCT_STATUSES.filter(
    (status) => status !== 'archived' || filter.scope === status || counts[status] > 0,
  );
  const openProduct = ({ id }: StockedProduct): void =>
    navigation.navigate('ProductDetail', { productId: id });

  const header = (
    <>
      {filter.query === '' && <StockShortcuts />}
      <SectionHeader
        title={t('catalog.productCount', { count: productCount })}
        action={{ label: t('stock.moves.title'), onPress: () => navigation.navigate('StockMoveList', {}) }}
      />
    </>
  );
  return (
    <>
      <ListControls>
        <SearchField
          placeholder={t('catalog.searchPlaceholder')}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
          accessory={<ProductScanButton locationId={null} isTonal onSelect={openProduct} />}
        />
        <ChipRow>
          {statuses.map((status) => (
            <Chip
              key={status}
              label={t(`catalog.filters.${status}`, { total: counts[status] })}
              isSelected={filter.scope === status}
              onPress={() => setFilter({ ...filter, scope: status })}
            />
          ))}
          {categoryOptions.length > 0 && (
            <FilterChip
              label={t('catalog.fields.category')}
              options={categoryOptions}
              value={filter.categoryId}
              onChange={(categoryId) => setFilter({ ...filter, categoryId })}
            />
          )}
        </ChipRow>
      </ListControls>
      <PagedList
        list={list}
        header={productCount > 0 && header}
        renderItem={(product) => (
          <ProductRow
            product={product}
            showsLowStockBadge={product.archivedAt === null && isLowStock(product)}
            onPress={() => openProduct(product)}
          />
        )}
        emptyState={<NoResults onClear={() => setFilter(EMPTY_PRODUCT_FILTER)} />}
      />
      <AddButton label={t('catalog.add')} onPress={() => navigation.navigate('ProductForm', {})} />
    </>
  );
}

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.tabs.Inventory')} actions={<InventoryMenu />}>
      <QueryView query={useProductStatusCounts()} skeleton="searchRows">
        {(counts) =>
          counts.active + counts.archived === 0 ? <ProductEmptyState /> : <ProductList counts={counts} />
        }
      </QueryView>
    </Screen>
  );
}
