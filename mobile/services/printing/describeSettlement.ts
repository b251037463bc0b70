import { buildIssuer } from '@carreta/domain/rules/parties';
import { describePayments } from './describeStatement';
import {
  describeAmounts,
  describeGrandTotal,
  describeOrigin,
  describeParty,
  type DocumentContext,
} from './documentParts';
import type { PrintDocument, PrintedTable } from './printDocument';

async function describeStockDifferences(
  { reader, t, formatters: { formatQuantity } }: DocumentContext,
  routeRunId: string,
): Promise<PrintedTable> {
  const counts = await reader
    .selectFrom('stockCounts')
    .innerJoin('products', 'products.id', 'stockCounts.productId')
    .select(['name', 'expectedQuantity', 'countedQuantity'])
    .where('routeRunId', '=', routeRunId)
    .where('phase', '=', 'closing')
    .whereRef('expectedQuantity', '!=', 'countedQuantity')
    .orderBy('searchText')
    .execute();
  return {
    columns: [
      t('printing.stockDifferences'),
      t('printing.expected'),
      t('printing.counted'),
      t('printing.difference'),
    ],
    rows: counts.map(({ name, expectedQuantity, countedQuantity }) => {
      const expected = formatQuantity(expectedQuantity);
      const counted = formatQuantity(countedQuantity);
      return {
        cells: [name, expected, counted, formatQuantity(countedQuantity - expectedQuantity)],
        compactDetail: t('printing.countedOf', { counted, expected }),
      };
    }),
  };
}

export async function describeSettlement(
  context: DocumentContext,
  routeRunId: string,
): Promise<PrintDocument> {
  const { reader, company, t } = context;
  const settlement = await reader.getRow('routeSettlements', routeRunId);
  const truck = await reader.findRow('trucks', settlement.truckId);
  const nonCashPayments = await reader
    .selectFrom('payments')
    .selectAll()
    .where('routeRunId', '=', routeRunId)
    .where('method', '!=', 'cash')
    .where('reversedAt', 'is', null)
    .orderBy('occurredAt')
    .execute();
  const differenceCents = settlement.countedCashCents - settlement.expectedCashCents;
  return {
    title: t('printing.titles.settlement'),
    number: settlement.number,
    marks: [],
    issuer: describeParty(context, buildIssuer(company)),
    receiver: truck && { name: truck.name, details: [truck.plate] },
    facts: await describeOrigin(context, settlement),
    tables: [
      await describeStockDifferences(context, routeRunId),
      describePayments(context, t('printing.nonCashPayments'), nonCashPayments),
    ],
    totals: [
      ...describeAmounts(context, [
        [t('printing.cash.opening'), settlement.openingCashCents],
        [t('printing.cash.sales'), settlement.cashSalesCents],
        [t('printing.cash.collections'), settlement.cashCollectionsCents],
        [t('printing.cash.refunds'), -settlement.cashRefundsCents],
        [t('printing.cash.expenses'), -settlement.cashExpensesCents],
        [t('printing.cash.deposits'), -settlement.depositsCents],
      ]),
      describeGrandTotal(context, t('printing.expected'), settlement.expectedCashCents),
      describeGrandTotal(context, t('printing.counted'), settlement.countedCashCents),
      ...describeAmounts(context, [
        [differenceCents < 0 ? t('printing.cash.short') : t('printing.cash.over'), Math.abs(differenceCents)],
      ]),
    ],
    notes: settlement.note === null ? [] : [settlement.note],
    signatureLabel: t('printing.sellerSignature'),
  };
}
