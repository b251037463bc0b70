import type { Reader } from '@carreta/domain/database/store';
import type { SyncedTableName } from '@carreta/domain/database/tables';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RowFilters } from './callerScope';
import type { SnapshotWindow } from './cursor';
import { buildParentCondition } from './rowConditions';

/** The rows that a snapshot takes from the tables that grow with time. It takes other tables whole. */
export function buildHistoryFilters(reader: Reader, window: SnapshotWindow): RowFilters {
  // A row that changes between pages is always sent, because an earlier page may hold its old state.
  const isChanged = sql`version > ${window.startVersion}`;
  const isRecent = sql<SqlBool>`(business_date >= ${window.historyStartDate} or ${isChanged})`;
  const unapprovedRunIds = reader
    .selectFrom('routeRuns')
    .select('id')
    .where('closedAt', 'is', null)
    .unionAll(reader.selectFrom('routeSettlements').select('id').where('approvedAt', 'is', null));
  // Closing or approving a route run needs all of its documents, however old the run is.
  const isRecentOrUnapproved = sql<SqlBool>`(${isRecent} or route_run_id in ${unapprovedRunIds})`;
  const unresolvedSourceIds = reader
    .selectFrom('fiscalDocuments')
    .select('sourceId')
    .where('resolvedAt', 'is', null)
    .unionAll(
      reader
        .selectFrom('reviewItems')
        .select('referenceId as sourceId')
        .where('kind', '=', 'missing_fiscal_document')
        .where('resolvedAt', 'is', null),
    );
  const isRecentOrOpen = sql<SqlBool>`(${isRecentOrUnapproved} or status = 'open' or id in ${unresolvedSourceIds})`;
  const buildOrderCondition = (table: SyncedTableName): RawBuilder<SqlBool> =>
    buildParentCondition(table, 'orderId', 'orders', isRecentOrOpen);
  const creditedOrderIds = reader.selectFrom('creditNotes').select('orderId').where(isRecentOrOpen);

  return {
    allocations: sql`(${isRecent} or ${buildOrderCondition('allocations')})`,
    costChanges: isRecent,
    creditNoteLines: buildParentCondition('creditNoteLines', 'creditNoteId', 'creditNotes', isRecentOrOpen),
    creditNotes: isRecentOrOpen,
    creditOverrides: sql`(${isRecent} or status in ('requested', 'granted'))`,
    expenses: isRecentOrUnapproved,
    fiscalDocuments: sql`(${isChanged} or ${buildOrderCondition('fiscalDocuments')} or order_id in ${creditedOrderIds})`,
    orderLines: sql`(${isChanged} or ${buildOrderCondition('orderLines')})`,
    orders: isRecentOrOpen,
    payments: sql`(${isRecentOrUnapproved} or unallocated_cents > 0 or reversal_date >= ${window.historyStartDate})`,
    reviewItems: sql`(${isRecent} or resolved_at is null)`,
    routeRuns: sql`(${isRecent} or id in ${unapprovedRunIds})`,
    routeSettlements: sql`(${isRecent} or approved_at is null)`,
    stockCounts: isRecentOrUnapproved,
    stockMoveCosts: isRecent,
    stockMoves: isRecent,
    visits: isRecentOrUnapproved,
  };
}
