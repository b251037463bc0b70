import { isLowStock } from '@carreta/domain/rules/lowStock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/cards/Avatar';
import { Badge } from '../../../components/cards/Badge';
import { Banner } from '../../../components/cards/Banner';
import { Card } from '../../../components/cards/Card';
import { Column, Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Photo } from '../../../components/photos/Photo';
import { AppText } from '../../../components/text/AppText';
import { FittedText } from '../../../components/text/FittedText';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../../hooks/core/useQuantityFormatters';
import type { LocationQuantity, ProductOverview } from '../../../services/queries/catalogQueries';
import type { StockedProduct } from '../../../services/queries/stockQueries';

function CompanyStockCard({ product }: { product: StockedProduct }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { formatUnits, formatCases } = useQuantityFormatters();
  const { quantity, minimumQuantity } = product;
  const details = [
    formatCases(quantity, product.caseSize),
    minimumQuantity > 0 && t('catalog.detail.minimum', { quantity: formatQuantity(minimumQuantity) }),
  ].filter(Boolean);
  return (
    <Card>
      <Row gap="lg">
        <Photo photoId={product.photoId} size={72} />
        <Column gap="none" isFlexible>
          <Row>
            <AppText variant="caption" color="onSurfaceVariant" isFlexible>
              {t('catalog.detail.companyStock')}
            </AppText>
            {product.archivedAt === null && isLowStock(product) && (
              <Badge tone="warning" label={t('catalog.lowStockShort')} />
            )}
          </Row>
          <FittedText color={quantity < 0 ? 'error' : 'onSurface'}>
            {formatUnits(quantity, product.unit)}
          </FittedText>
          {details.length > 0 && (
            <AppText variant="caption" color="onSurfaceVariant">
              {details.join('\n')}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function LocationRow({
  location,
  product,
}: {
  location: LocationQuantity;
  product: StockedProduct;
}): ReactElement {
  const navigation = useAppNavigation();
  const { formatQuantity } = useFormatters();
  const { formatCases } = useQuantityFormatters();
  const isTruck = location.type === 'truck';
  return (
    <ListRow
      leading={<Avatar icon={isTruck ? 'truck-outline' : 'warehouse'} />}
      title={location.name}
      subtitle={formatCases(location.quantity, product.caseSize)}
      value={formatQuantity(location.quantity)}
      valueColor={location.quantity < 0 ? 'error' : undefined}
      hasChevron
      onPress={() =>
        isTruck
          ? navigation.push('TruckDetail', { truckId: location.id })
          : navigation.push('WarehouseDetail', { warehouseId: location.id })
      }
    />
  );
}

export function ProductStockSection({
  overview: { product, locations },
}: {
  overview: ProductOverview;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <CompanyStockCard product={product} />
      {locations.length === 0 && product.archivedAt === null && (
        <Banner
          icon="tray-arrow-down"
          title={t('stock.receipt.title')}
          message={t('catalog.detail.noStock')}
          onPress={() => navigation.navigate('StockReceipt', {})}
        />
      )}
      {locations.length > 0 && (
        <Section title={t('catalog.detail.locations')}>
          <RowGroup>
            {locations.map((location) => (
              <LocationRow key={location.id} location={location} product={product} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
