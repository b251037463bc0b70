import type { TableChanges } from '@carreta/domain/api/sync';
import type { Reader } from '@carreta/domain/database/store';
import { SYNCED_TABLE_NAMES } from '@carreta/domain/database/tables';
import { sql, type SqlBool } from 'kysely';
import { getCallerScope, type RowFilters } from './callerScope';
import type { RowEncoder } from './rowEncoder';
import type { Caller } from '../auth/authentication';
import { createCompanyReader } from '../database/companyScope';
import type { Connection } from '../database/serverDatabase';

/** A sales document stands for its customer or, in a walk-in sale, for its invoice. Other ids stand for themselves. */
async function resolveSubjectId(reader: Reader, id: string): Promise<string> {
  const payment = await reader.findRow('payments', id);
  const documentId = payment?.documentId ?? id;
  const creditNote = await reader.findRow('creditNotes', documentId);
  const order = await reader.findRow('orders', creditNote?.orderId ?? documentId);
  return payment?.customerId ?? order?.customerId ?? order?.id ?? id;
}

function buildSubjectFilters(reader: Reader, subjectId: string): RowFilters {
  const isSubject = sql<SqlBool>`id = ${subjectId}`;
  const isOfRun = sql<SqlBool>`route_run_id = ${subjectId}`;
  const isOfSubject = sql<SqlBool>`(${isSubject} or ${isOfRun} or customer_id = ${subjectId})`;
  const orderIds = reader.selectFrom('orders').select('id').where(isOfSubject);
  const isOfOrder = sql<SqlBool>`order_id in ${orderIds}`;
  const creditNotes = sql<SqlBool>`(${isOfSubject} or order_id = ${subjectId})`;
  const creditNoteIds = reader.selectFrom('creditNotes').select('id').where(creditNotes);

  return {
    allocations: isOfOrder,
    creditNoteLines: sql`credit_note_id in ${creditNoteIds}`,
    creditNotes,
    creditOverrides: isOfOrder,
    expenses: sql`(${isSubject} or ${isOfRun})`,
    fiscalDocuments: sql`(${isOfOrder} or source_id in ${creditNoteIds})`,
    orderLines: isOfOrder,
    orders: isOfSubject,
    payments: sql`(${isOfSubject} or document_id = ${subjectId} or document_id in ${creditNoteIds})`,
    routeRuns: isSubject,
    routeSettlements: isSubject,
    stockCounts: isOfRun,
    visits: isOfRun,
  };
}

export async function readHistory(
  connection: Connection,
  encodeRows: RowEncoder,
  caller: Caller,
  id: string,
): Promise<TableChanges[]> {
  const reader = createCompanyReader(connection, caller.companyId);
  const subjectFilters = buildSubjectFilters(reader, await resolveSubjectId(reader, id));
  const { filters: scopeFilters } = await getCallerScope(reader, caller);

  const { changes } = await encodeRows(connection, caller, {
    tables: SYNCED_TABLE_NAMES.filter((table) => table in subjectFilters),
    buildCondition: (table) => sql`${subjectFilters[table]} and ${scopeFilters[table] ?? sql`true`}`,
  });
  return changes;
}
