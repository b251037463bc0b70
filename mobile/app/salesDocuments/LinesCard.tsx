import type { OrderLineFields, OrderTotals } from '@carreta/domain/models/order';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';

function LineRow({ line, remark }: { line: OrderLineFields; remark?: string | null }): ReactElement {
  const { formatMoney, formatUnitPrice, formatQuantity } = useFormatters();
  const { formatLineDiscounts } = usePromotionFormatters();
  const { formatUnits } = useQuantityFormatters();
  const quantityText =
    line.unit === 'unit' ? formatQuantity(line.quantity) : formatUnits(line.quantity, line.unit);
  const caption = [formatLineDiscounts(line), remark].filter(Boolean).join(' · ');
  return (
    <Column gap="none">
      <AppText variant="bodyMedium">{line.productName}</AppText>
      <Row align="baseline" gap="none" isWrapping>
        <AppText variant="caption" color="onSurfaceVariant">
          {quantityText} × {formatUnitPrice(line.unitPrice)}
        </AppText>
        <AppText variant="bodyMedium" align="right" isNumeric style={styles.amount}>
          {formatMoney(line.netCents)}
        </AppText>
      </Row>
      {caption !== '' && (
        <AppText variant="smallStrong" color="onPrimaryContainer">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

interface LinesCardProps<Line> {
  lines: readonly Line[];
  totals: OrderTotals;
  getRemark?(line: Line): string | null;
}

/** Renders nothing for an opening balance, which has no lines. */
export function LinesCard<Line extends OrderLineFields & { id: string }>({
  lines,
  totals,
  getRemark,
}: LinesCardProps<Line>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const [firstLine] = lines;
  if (!firstLine) {
    return null;
  }
  const hasOneTaxRate = lines.every((line) => line.taxPercent === firstLine.taxPercent);
  return (
    <Card>
      {lines.map((line) => (
        <LineRow key={line.id} line={line} remark={getRemark?.(line)} />
      ))}
      <Divider />
      <DetailRow label={t('orders.subtotal')} value={formatMoney(totals.subtotalCents)} />
      <DetailRow
        label={hasOneTaxRate ? `${t('orders.tax')} ${formatPercent(firstLine.taxPercent)}` : t('orders.tax')}
        value={formatMoney(totals.taxCents)}
      />
      <DetailRow label={t('orders.total')} value={formatMoney(totals.totalCents)} isTotal />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1 },
});
