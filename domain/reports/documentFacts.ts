import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { buildCount, buildEquality } from './factSource';
import type { ReportFilters } from './reportRequest';
import type { Reader } from '../database/store';
import type { SyncedTables, TableQuery } from '../database/tables';

type SalesTable = 'orders' | 'creditNotes' | 'payments';

interface HeaderGroupings<Table extends string> {
  document: `${Table}.id`;
  day: `${Table}.businessDate`;
  seller: `${Table}.sellerId`;
  route: `${Table}.routeId`;
  truck: `${Table}.truckId`;
}

interface DocumentColumns<Table extends string> {
  targetId: `${Table}.id`;
  reference: `${Table}.number`;
  name: `${Table}.customerName`;
  occurredAt: `${Table}.occurredAt`;
}

export function getHeaderGroupings<Table extends SalesTable | 'expenses' | 'routeRuns'>(
  table: Table,
): HeaderGroupings<Table> {
  return {
    document: `${table}.id`,
    day: `${table}.businessDate`,
    seller: `${table}.sellerId`,
    route: `${table}.routeId`,
    truck: `${table}.truckId`,
  };
}

export function getDocumentColumns<Table extends SalesTable>(table: Table): DocumentColumns<Table> {
  return {
    targetId: `${table}.id`,
    reference: `${table}.number`,
    name: `${table}.customerName`,
    occurredAt: `${table}.occurredAt`,
  };
}

export const INVOICE_COLUMNS = {
  groupings: { ...getHeaderGroupings('orders'), customer: 'orders.customerId' },
  documentType: 'invoice',
  document: getDocumentColumns('orders'),
} as const;

export const INVOICE_LINE_COLUMNS = {
  ...INVOICE_COLUMNS,
  groupings: {
    ...INVOICE_COLUMNS.groupings,
    product: 'orderLines.productId',
    taxRate: 'orderLines.taxPercent',
  },
} as const;

export const CREDIT_NOTE_COLUMNS = {
  groupings: { ...getHeaderGroupings('creditNotes'), customer: 'creditNotes.customerId' },
  documentType: 'creditNote',
  document: getDocumentColumns('creditNotes'),
} as const;

export const CREDIT_NOTE_LINE_COLUMNS = {
  ...CREDIT_NOTE_COLUMNS,
  groupings: {
    ...CREDIT_NOTE_COLUMNS.groupings,
    product: 'creditNoteLines.productId',
    taxRate: 'creditNoteLines.taxPercent',
  },
} as const;

/** The orders that are sales: no pre-order, opening balance or voided invoice. */
export function selectInvoices(reader: Reader): TableQuery<'orders'> {
  return reader
    .selectFrom('orders')
    .where('orders.kind', '=', 'invoice')
    .where('orders.status', '!=', 'voided');
}

export function selectCreditNotes(reader: Reader): TableQuery<'creditNotes'> {
  return reader.selectFrom('creditNotes').where('creditNotes.status', '!=', 'voided');
}

export function selectInvoiceLines(
  reader: Reader,
): SelectQueryBuilder<SyncedTables, 'orders' | 'orderLines', object> {
  return selectInvoices(reader).innerJoin('orderLines', 'orderLines.orderId', 'orders.id');
}

export function selectCreditNoteLines(
  reader: Reader,
): SelectQueryBuilder<SyncedTables, 'creditNotes' | 'creditNoteLines', object> {
  return selectCreditNotes(reader).innerJoin(
    'creditNoteLines',
    'creditNoteLines.creditNoteId',
    'creditNotes.id',
  );
}

export function hasLineFilter({ product, taxRate }: ReportFilters): boolean {
  return product !== undefined || taxRate !== undefined;
}

/** Counts each document at its first line, so that groups of lines add up, unless a filter may drop that line. */
export function buildDocumentCount(
  table: 'orders' | 'creditNotes',
  lineTable: 'orderLines' | 'creditNoteLines',
  filters: ReportFilters,
): RawBuilder<number> {
  return hasLineFilter(filters)
    ? sql`count(distinct ${sql.ref(`${table}.id`)})`
    : buildCount(buildEquality(`${lineTable}.position`, 0));
}
