import { listRunStockCounts } from '@carreta/domain/queries/routeRuns';
import { getRequiredValue } from '@carreta/domain/utils/collections';
import { buildIssuer } from '@carreta/domain/rules/parties';
import { calculateCashDifference } from '@carreta/domain/rules/routeCash';
import { sumCountDifferences } from '@carreta/domain/rules/stockCounts';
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
  const differences = sumCountDifferences(await listRunStockCounts(reader, routeRunId));
  const products = await reader.getRows(
    'products',
    differences.map((difference) => difference.productId),
  );
  return {
    columns: [t('printing.stockDifferences'), t('printing.columns.quantity')],
    rows: differences.map(({ productId, quantity }) => ({
      cells: [getRequiredValue(products, productId).name, formatQuantity(quantity)],
      compactDetail: quantity < 0 ? t('printing.cash.short') : t('printing.cash.over'),
    })),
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
  const differenceCents = calculateCashDifference(settlement);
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
