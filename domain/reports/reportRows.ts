import { sumFigures, type Figures, type Measure } from './figures';
import type { ReportRow } from './report';
import { NULL_ROW_ID, type Grouping } from './reportRequest';
import type { Reader } from '../database/store';
import { groupBy, indexById } from '../utils/collections';

type RowLabel = Pick<ReportRow, 'id' | 'name' | 'product'>;

/** One row per id, with the sum of each measure. */
export function sumIntoRows<Item extends Figures>(
  items: readonly Item[],
  getRowId: (item: Item) => string | null,
  measures: readonly Measure[],
): ReportRow[] {
  return [...groupBy(items, getRowId)].map(([id, group]) => ({
    id: id ?? NULL_ROW_ID,
    name: null,
    figures: sumFigures(group, measures),
  }));
}

/** By code point, so that the phone and the server agree whatever their collations. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Descending by each measure in turn, then by name. */
export function sortRows(rows: readonly ReportRow[], ...measures: Measure[]): ReportRow[] {
  return [...rows].sort((first, second) => {
    for (const measure of measures) {
      const difference = (second.figures[measure] ?? 0) - (first.figures[measure] ?? 0);
      if (difference !== 0) {
        return difference;
      }
    }
    return compareText(first.name ?? first.id, second.name ?? second.id);
  });
}

function listNames(
  reader: Reader,
  table: 'customers' | 'routes' | 'trucks' | 'users' | 'warehouses',
): Promise<RowLabel[]> {
  return reader.selectFrom(table).select(['id', 'name']).execute();
}

/** A seller's phone keeps their invoices to a reassigned customer, but not the customer. */
async function listCustomerNames(reader: Reader, rows: readonly ReportRow[]): Promise<RowLabel[]> {
  const customers = await listNames(reader, 'customers');
  const knownIds = new Set([NULL_ROW_ID, ...customers.map((customer) => customer.id)]);
  const missingIds = rows.map((row) => row.id).filter((id) => !knownIds.has(id));
  if (missingIds.length === 0) {
    return customers;
  }
  const formerCustomers = await reader
    .selectFrom('orders')
    .select((eb) => [eb.ref('customerId').$notNull().as('id'), eb.fn.max('customerName').as('name')])
    .where('customerId', 'in', missingIds)
    .groupBy('customerId')
    .execute();
  return [...customers, ...formerCustomers];
}

async function listRowLabels(
  reader: Reader,
  grouping: Grouping,
  rows: readonly ReportRow[],
): Promise<RowLabel[]> {
  switch (grouping) {
    case 'seller':
      return listNames(reader, 'users');
    case 'route':
      return listNames(reader, 'routes');
    case 'truck':
      return listNames(reader, 'trucks');
    case 'location':
      return [...(await listNames(reader, 'warehouses')), ...(await listNames(reader, 'trucks'))];
    case 'customer':
      return listCustomerNames(reader, rows);
    case 'product': {
      const products = await reader.selectFrom('products').select(['id', 'name', 'sku', 'unit']).execute();
      return products.map(({ id, name, ...product }) => ({ id, name, product }));
    }
    default:
      return [];
  }
}

export async function addRowNames(
  reader: Reader,
  grouping: Grouping,
  rows: readonly ReportRow[],
): Promise<ReportRow[]> {
  const labels = indexById(await listRowLabels(reader, grouping, rows));
  return rows.map((row) => ({ ...row, ...labels.get(row.id) }));
}
