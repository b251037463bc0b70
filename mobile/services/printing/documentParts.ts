import type { Reader } from '@carreta/domain/database/store';
import type { Company } from '@carreta/domain/models/company';
import type { OrderLineFields, OrderTotals } from '@carreta/domain/models/order';
import type { Party } from '@carreta/domain/models/party';
import type { Tender } from '@carreta/domain/models/payment';
import type { BusinessDate, Instant } from '@carreta/domain/models/primitives';
import { parseLinePromotion } from '@carreta/domain/models/promotion';
import { groupBy, sumBy } from '@carreta/domain/utils/collections';
import { roundToCents } from '@carreta/domain/rules/money';
import type { TFunction } from 'i18next';
import type { LabelledValue, PrintDocument, PrintedParty, PrintedTable } from './printDocument';
import type { Formatters } from '../../utils/formatters';
import { createPromotionFormatters } from '../../utils/promotionFormatters';

export interface DocumentContext {
  reader: Reader;
  company: Company;
  today: BusinessDate;
  t: TFunction;
  formatters: Formatters;
}

export function describeParty({ t }: DocumentContext, party: Party): PrintedParty {
  const details = [
    party.tradeName === party.name ? null : party.tradeName,
    party.taxIdNumber && `${t('common.fields.taxId')} ${party.taxIdNumber}`,
    party.address,
    party.phone,
    party.email,
  ];
  return { name: party.name, details: details.filter((detail) => detail !== null) };
}

export async function describeOrigin(
  { reader, t, formatters }: DocumentContext,
  document: { sellerId: string; occurredAt: Instant; businessDate: BusinessDate },
): Promise<LabelledValue[]> {
  const seller = await reader.getRow('users', document.sellerId);
  return [
    {
      label: t('printing.date'),
      value: `${formatters.formatFullDate(document.businessDate)} ${formatters.formatTime(document.occurredAt)}`,
    },
    { label: t('common.fields.seller'), value: seller.name },
  ];
}

export function describeLines(
  { t, formatters }: DocumentContext,
  lines: readonly OrderLineFields[],
): PrintedTable {
  const { formatAmount, formatPercent, formatQuantity } = formatters;
  const { formatLineName } = createPromotionFormatters(t, formatters);
  return {
    columns: (['product', 'quantity', 'price', 'discount', 'tax', 'amount'] as const).map((name) =>
      t(`printing.columns.${name}`),
    ),
    rows: lines.map((line) => {
      const quantity = `${formatQuantity(line.quantity)} ${t(`printing.units.${line.unit}`)}`;
      const price = formatAmount(roundToCents(line.unitPrice));
      const discount = line.discountCents > 0 ? `−${formatPercent(line.discountPercent)}` : '';
      return {
        cells: [
          formatLineName(line),
          quantity,
          price,
          discount,
          formatPercent(line.taxPercent),
          formatAmount(line.netCents),
        ],
        compactDetail: `${quantity} × ${price} ${discount}`.trim(),
      };
    }),
  };
}

/** One note for each offer that lines received. */
export function describePromotions(
  { t, formatters }: DocumentContext,
  lines: readonly OrderLineFields[],
): string[] {
  const { formatOffer } = createPromotionFormatters(t, formatters);
  const notes = lines.flatMap((line) => {
    const promotion = parseLinePromotion(line);
    return promotion ? [`${promotion.name}: ${formatOffer(promotion.offer, line.quantity)}`] : [];
  });
  return [...new Set(notes)];
}

/** Thermal code pages have no ₡, so documents name the currency by its code. */
export function describeGrandTotal(
  { company, formatters }: DocumentContext,
  label: string,
  cents: number,
): PrintDocument['totals'][number] {
  return { label: `${label} ${company.currency}`, value: formatters.formatAmount(cents), isEmphasized: true };
}

export function describeTotals(
  context: DocumentContext,
  totals: OrderTotals,
  lines: readonly OrderLineFields[],
): PrintDocument['totals'] {
  const { t, formatters } = context;
  const taxedLines = lines.filter((line) => line.taxCents > 0);
  const taxes = [...groupBy(taxedLines, (line) => Number(line.taxPercent))].map(([percent, rateLines]) => ({
    label: `${t('printing.columns.tax')} ${formatters.formatPercent(percent)}`,
    value: formatters.formatAmount(sumBy(rateLines, (line) => line.taxCents)),
  }));
  return [
    { label: t('printing.subtotal'), value: formatters.formatAmount(totals.subtotalCents) },
    ...taxes,
    describeGrandTotal(context, t('printing.total'), totals.totalCents),
  ];
}

/** Leaves out the amounts that are zero. */
export function describeAmounts(
  { formatters }: DocumentContext,
  amounts: [label: string, cents: number][],
): LabelledValue[] {
  return amounts
    .filter(([, cents]) => cents !== 0)
    .map(([label, cents]) => ({ label, value: formatters.formatAmount(cents) }));
}

export function describeTender(context: DocumentContext, tender: Tender): LabelledValue[] {
  const { t } = context;
  const label = [t(`common.paymentMethods.${tender.method}`), tender.reference].filter(Boolean).join(' ');
  return describeAmounts(context, [
    [t('printing.rounding'), tender.roundingCents],
    [label, tender.amountCents + tender.roundingCents + tender.changeCents],
    [t('printing.change'), tender.changeCents],
  ]);
}
