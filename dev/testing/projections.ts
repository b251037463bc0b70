import type { Reader } from '@carreta/domain/database/store';
import type { Allocation } from '@carreta/domain/models/payment';
import { getStockLevelId } from '@carreta/domain/models/stock';
import { groupBy, sumBy } from '@carreta/domain/utils/collections';

interface ProjectionValue {
  projection: string;
  id: string;
  stored: number;
  recomputed: number;
}

/** Returns a function that sums the rows with a given key. */
function createSumByKey<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string | null,
  getValue: (row: Row) => number,
): (key: string) => number {
  const groups = groupBy(rows, getKey);
  return (key) => sumBy(groups.get(key) ?? [], getValue);
}

function getAmountCents(row: Pick<Allocation, 'amountCents'>): number {
  return row.amountCents;
}

async function recomputeStockLevels(reader: Reader): Promise<ProjectionValue[]> {
  const levels = await reader.selectFrom('stockLevels').selectAll().execute();
  const moves = await reader.selectFrom('stockMoves').selectAll().execute();
  const changes = moves.flatMap(({ fromLocationId, toLocationId, productId, quantity }) => [
    ...(fromLocationId ? [{ id: getStockLevelId(fromLocationId, productId), quantity: -quantity }] : []),
    ...(toLocationId ? [{ id: getStockLevelId(toLocationId, productId), quantity }] : []),
  ]);
  const sumLevels = createSumByKey(
    levels,
    (level) => level.id,
    (level) => level.quantity,
  );
  const sumChanges = createSumByKey(
    changes,
    (change) => change.id,
    (change) => change.quantity,
  );
  const ids = new Set([...levels, ...changes].map((row) => row.id));
  return [...ids].map((id) => ({
    projection: 'stockLevels.quantity',
    id,
    stored: sumLevels(id),
    recomputed: sumChanges(id),
  }));
}

async function recomputeReturns(reader: Reader): Promise<ProjectionValue[]> {
  const orderLines = await reader.selectFrom('orderLines').selectAll().execute();
  const activeNoteIds = reader.selectFrom('creditNotes').select('id').where('status', '!=', 'voided');
  const returnedLines = await reader
    .selectFrom('creditNoteLines')
    .selectAll()
    .where('creditNoteId', 'in', activeNoteIds)
    .execute();
  const returnsByLineId = groupBy(returnedLines, (line) => line.orderLineId);
  return orderLines.flatMap(({ id, returnedQuantity, creditedCents }) => {
    const returns = returnsByLineId.get(id) ?? [];
    return [
      {
        projection: 'orderLines.returnedQuantity',
        id,
        stored: returnedQuantity,
        recomputed: sumBy(returns, (line) => line.quantity),
      },
      {
        projection: 'orderLines.creditedCents',
        id,
        stored: creditedCents,
        recomputed: sumBy(returns, (line) => line.totalCents),
      },
    ];
  });
}

async function recomputeReceivables(reader: Reader): Promise<ProjectionValue[]> {
  const customers = await reader.selectFrom('customers').selectAll().execute();
  const orders = await reader.selectFrom('orders').selectAll().execute();
  const payments = await reader.selectFrom('payments').selectAll().execute();
  const creditNotes = await reader.selectFrom('creditNotes').selectAll().execute();
  const allocations = await reader.selectFrom('allocations').selectAll().execute();
  const refunds = payments.filter((payment) => payment.kind === 'refund' && payment.reversedAt === null);
  const sumByOrder = createSumByKey(allocations, (allocation) => allocation.orderId, getAmountCents);
  const sumBySource = createSumByKey(allocations, (allocation) => allocation.sourceId, getAmountCents);
  const sumRefunds = createSumByKey(refunds, (refund) => refund.documentId, getAmountCents);

  const values: ProjectionValue[] = [];
  const balances = new Map<string | null, number>();
  for (const { id, customerId, terms, status, totalCents, balanceDueCents } of orders) {
    const recomputed = (terms === 'credit' && status !== 'voided' ? totalCents : 0) - sumByOrder(id);
    values.push({ projection: 'orders.balanceDueCents', id, stored: balanceDueCents, recomputed });
    balances.set(customerId, (balances.get(customerId) ?? 0) + recomputed);
  }
  for (const { id, customerId, kind, reversedAt, amountCents, unallocatedCents } of payments) {
    const recomputed = kind === 'collection' && reversedAt === null ? amountCents - sumBySource(id) : 0;
    values.push({ projection: 'payments.unallocatedCents', id, stored: unallocatedCents, recomputed });
    balances.set(customerId, (balances.get(customerId) ?? 0) - recomputed);
  }
  for (const { id, status, totalCents, remainingCents } of creditNotes) {
    const recomputed = status === 'voided' ? 0 : Math.max(0, totalCents - sumBySource(id) - sumRefunds(id));
    values.push({ projection: 'creditNotes.remainingCents', id, stored: remainingCents, recomputed });
  }
  for (const { id, balanceCents } of customers) {
    values.push({
      projection: 'customers.balanceCents',
      id,
      stored: balanceCents,
      recomputed: balances.get(id) ?? 0,
    });
  }
  return values;
}

/**
 * Recomputes every projection from the documents and returns those whose stored value differs.
 * The reader must hold the whole history: the server's, or an administrator's that has followed it.
 */
export async function findProjectionMismatches(reader: Reader): Promise<ProjectionValue[]> {
  const values = [
    ...(await recomputeStockLevels(reader)),
    ...(await recomputeReturns(reader)),
    ...(await recomputeReceivables(reader)),
  ];
  return values.filter((value) => value.stored !== value.recomputed);
}
