import type { Payment } from '@carreta/domain/models/payment';
import type { Product } from '@carreta/domain/models/product';
import { getRequiredValue, groupBy, indexById } from '@carreta/domain/utils/collections';
import type { StockDifference } from '@carreta/domain/rules/stockCounts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import type { RunSummary } from '../../services/queries/settlementQueries';

const COMPLETED_STATUSES = ['visited', 'no_sale', 'skipped'] as const;

export function StopTotalsCard({ summary }: { summary: RunSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const stopsByStatus = groupBy(summary.stops, (stop) => stop.status);
  return (
    <Card>
      <Row>
        {COMPLETED_STATUSES.map((status) => (
          <Column key={status} gap="none" align="center" isFlexible accessible>
            <AppText variant="headline" isNumeric>
              {formatNumber(stopsByStatus.get(status)?.length ?? 0)}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`settlements.stopTotals.${status}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <Divider />
      <DetailRow label={t('routeRuns.sold')} value={formatMoney(summary.soldCents)} isTotal />
    </Card>
  );
}

export function NonCashPaymentsSection({ payments }: { payments: readonly Payment[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title={t('settlements.nonCashPayments')}>
      <RowGroup>
        {payments.map(({ id, kind, method, reference, customerName, amountCents }) => (
          <ListRow
            key={id}
            title={customerName ?? t('common.walkInCustomer')}
            subtitle={`${t(`common.paymentMethods.${method}`)} · ${reference ?? t('settlements.noReference')}`}
            value={formatMoney(kind === 'refund' ? -amountCents : amountCents)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface StockResultSectionProps {
  differences: readonly StockDifference[];
  products: readonly Pick<Product, 'id' | 'name' | 'unit' | 'caseSize'>[];
  /** Null when the stock stays on the truck. */
  warehouseName: string | null;
}

export function StockResultSection({
  differences,
  products,
  warehouseName,
}: StockResultSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantityChange } = useQuantityFormatters();
  const productsById = indexById(products);
  return (
    <Section title={t('settlements.form.steps.stock')}>
      <RowGroup>
        <ListRow
          icon={warehouseName === null ? 'truck-outline' : 'warehouse'}
          title={
            warehouseName === null
              ? t('settlements.stock.kept')
              : t('settlements.stock.unloadedTo', { name: warehouseName })
          }
          subtitle={
            differences.length === 0
              ? t('settlements.stock.noDifferences')
              : t('settlements.stock.differenceCount', { count: differences.length })
          }
        />
        {differences.map(({ productId, quantity }) => (
          <ListRow
            key={productId}
            title={getRequiredValue(productsById, productId).name}
            subtitle={quantity < 0 ? t('settlements.stock.missing') : t('settlements.stock.extra')}
            value={formatQuantityChange(quantity)}
            valueColor={quantity < 0 ? 'error' : 'warning'}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
