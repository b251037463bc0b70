import type { Reader } from '@carreta/domain/database/store';
import { SYNCED_TABLE_NAMES } from '@carreta/domain/database/tables';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RowFilters } from './callerScope';
import type { SnapshotWindow } from './cursor';
import { buildParentCondition } from './rowConditions';

/** A row that changes between pages counts as recent, because an earlier page may hold its old state. */
function buildRecentCondition({ historyStartDate, startVersion }: SnapshotWindow): RawBuilder<SqlBool> {
  return sql`(business_date >= ${historyStartDate} or version > ${startVersion})`;
}

/** The rows that a snapshot takes however old they are. It has an entry for each table that grows with time. */
export function buildRetainedRowFilters(reader: Reader, window: SnapshotWindow): RowFilters {
  const unapprovedRunIds = reader
    .selectFrom('routeRuns')
    .select('id')
    .where('closedAt', 'is', null)
    .unionAll(reader.selectFrom('routeSettlements').select('id').where('approvedAt', 'is', null));
  // Closing or approving a route run needs all of its documents.
  const isOfUnapprovedRun = sql<SqlBool>`route_run_id in ${unapprovedRunIds}`;
  const unresolvedSourceIds = reader
    .selectFrom('fiscalDocuments')
    .select('sourceId as id')
    .where('resolvedAt', 'is', null);
  const unreportedSourceIds = reader
    .selectFrom('reviewItems')
    .select('referenceId as id')
    .where('kind', '=', 'missing_fiscal_document')
    .where('resolvedAt', 'is', null);

  // Unlike an OR of conditions, a union lets the database use an index for each.
  function selectRetainedIds(table: 'orders' | 'creditNotes'): RawBuilder<unknown> {
    const documentIds = reader.selectFrom(table).select('id');
    return sql`${documentIds
      .where('status', '=', 'open')
      .unionAll([documentIds.where(isOfUnapprovedRun), unresolvedSourceIds, unreportedSourceIds])}`;
  }
  const orderIds = selectRetainedIds('orders');
  const creditNoteIds = selectRetainedIds('creditNotes');
  const paymentIds = reader
    .selectFrom('payments')
    .select('id')
    .where('unallocatedCents', '>', sql.lit(0))
    .unionAll(reader.selectFrom('payments').select('id').where(isOfUnapprovedRun));
  const creditedOrderIds = reader.selectFrom('creditNotes').select('orderId as id');
  const fiscalOrderIds = reader
    .selectFrom('orders')
    .select('id')
    .where(sql<SqlBool>`id in ${orderIds}`)
    .unionAll(creditedOrderIds.where(buildRecentCondition(window)))
    .unionAll(creditedOrderIds.where(sql<SqlBool>`id in ${creditNoteIds}`));

  return {
    allocations: sql`order_id in ${orderIds}`,
    costChanges: sql`false`,
    creditNoteLines: sql`credit_note_id in ${creditNoteIds}`,
    creditNotes: sql`id in ${creditNoteIds}`,
    creditOverrides: sql`status in ('requested', 'granted')`,
    expenses: isOfUnapprovedRun,
    fiscalDocuments: sql`order_id in ${fiscalOrderIds}`,
    orderLines: sql`order_id in ${orderIds}`,
    orders: sql`id in ${orderIds}`,
    payments: sql`id in ${paymentIds}`,
    reviewItems: sql`resolved_at is null`,
    routeRuns: sql`id in ${unapprovedRunIds}`,
    routeSettlements: sql`approved_at is null`,
    stockCounts: isOfUnapprovedRun,
    stockMoveCosts: sql`false`,
    stockMoves: sql`false`,
    visits: isOfUnapprovedRun,
  };
}

/** The rows that a snapshot takes: the recent ones and the retained ones. It takes other tables whole. */
export function buildHistoryFilters(reader: Reader, window: SnapshotWindow): RowFilters {
  const isRecent = buildRecentCondition(window);
  const isChanged = sql`version > ${window.startVersion}`;
  const recentRowFilters: RowFilters = {
    allocations: sql`${isRecent} or ${buildParentCondition('allocations', 'orderId', 'orders', isRecent)}`,
    creditNoteLines: buildParentCondition('creditNoteLines', 'creditNoteId', 'creditNotes', isRecent),
    fiscalDocuments: sql`${isChanged} or ${buildParentCondition('fiscalDocuments', 'orderId', 'orders', isRecent)}`,
    orderLines: sql`${isChanged} or ${buildParentCondition('orderLines', 'orderId', 'orders', isRecent)}`,
    payments: sql`${isRecent} or reversal_date >= ${window.historyStartDate}`,
  };

  const retainedRowFilters = buildRetainedRowFilters(reader, window);
  const filters: RowFilters = {};
  for (const table of SYNCED_TABLE_NAMES.filter((name) => name in retainedRowFilters)) {
    filters[table] = sql`(${recentRowFilters[table] ?? isRecent} or ${retainedRowFilters[table]})`;
  }
  return filters;
}
