import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsSection, PriceSection } from './detail/ProductFieldSections';
import { CostChangesSection, RecentMovesSection } from './detail/ProductHistorySections';
import { ProductStockSection } from './detail/ProductStockSection';
import { IconButton } from '../../components/buttons/IconButton';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useProductOverview, useUpdateProduct } from '../../hooks/products/useProducts';
import type { ProductOverview } from '../../services/queries/catalogQueries';
import type { ScreenProps } from '../navigation/types';

function ProductDetail({ overview }: { overview: ProductOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateProduct = useUpdateProduct();
  const { product } = overview;

  const actions = (
    <>
      <ArchiveButton
        item={product}
        consequence={t('catalog.archiveConsequence')}
        onChange={(changes) => updateProduct(product.id, changes)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
      />
    </>
  );
  return (
    <Screen title={product.name} subtitle={product.archivedAt && t('common.archive.badge')} actions={actions}>
      <RefreshableContent>
        <ProductStockSection overview={overview} />
        <PriceSection product={product} />
        <RecentMovesSection overview={overview} />
        <CostChangesSection changes={overview.costChanges} />
        <DetailsSection overview={overview} />
      </RefreshableContent>
    </Screen>
  );
}

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('catalog.product')} query={useProductOverview(route.params.productId)}>
      {(overview) => <ProductDetail overview={overview} />}
    </QueryScreen>
  );
}
