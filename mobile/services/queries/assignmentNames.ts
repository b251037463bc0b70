import type { Reader } from '@carreta/domain/database/store';

interface Assignment {
  routeId?: string | null;
  truckId: string | null;
  sellerId?: string | null;
}

/** A name is null without an id, or when the row is outside the user's scope. */
export interface AssignmentNames {
  routeName: string | null;
  truckName: string | null;
  sellerName: string | null;
}

type TableWithName = 'customers' | 'products' | 'routes' | 'trucks' | 'users' | 'warehouses';

export async function findName(
  reader: Reader,
  table: TableWithName,
  id: string | null,
): Promise<string | null> {
  const row = id === null ? null : await reader.findRow(table, id);
  return row?.name ?? null;
}

type NameLookup = (id: string | null | undefined) => string | null;

async function loadNameLookup(
  reader: Reader,
  table: TableWithName,
  ids: readonly (string | null | undefined)[],
): Promise<NameLookup> {
  const rows = await reader.findRows(
    table,
    ids.filter((id) => typeof id === 'string'),
  );
  return (id) => (id ? (rows.get(id)?.name ?? null) : null);
}

async function loadAssignmentLookup(
  reader: Reader,
  rows: readonly Assignment[],
): Promise<(row: Assignment) => AssignmentNames> {
  const getRouteName = await loadNameLookup(
    reader,
    'routes',
    rows.map((row) => row.routeId),
  );
  const getTruckName = await loadNameLookup(
    reader,
    'trucks',
    rows.map((row) => row.truckId),
  );
  const getSellerName = await loadNameLookup(
    reader,
    'users',
    rows.map((row) => row.sellerId),
  );
  return (row) => ({
    routeName: getRouteName(row.routeId),
    truckName: getTruckName(row.truckId),
    sellerName: getSellerName(row.sellerId),
  });
}

export async function getAssignmentNames(reader: Reader, row: Assignment): Promise<AssignmentNames> {
  const getNames = await loadAssignmentLookup(reader, [row]);
  return getNames(row);
}

export async function addAssignmentNames<Item extends Assignment>(
  reader: Reader,
  rows: readonly Item[],
): Promise<(Item & AssignmentNames)[]> {
  const getNames = await loadAssignmentLookup(reader, rows);
  return rows.map((row) => ({ ...row, ...getNames(row) }));
}
