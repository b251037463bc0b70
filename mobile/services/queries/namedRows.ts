import type { Session } from '../session/session';

export type NamedTable = 'categories' | 'priceLists' | 'routes' | 'trucks' | 'warehouses';

export interface NamedRow {
  id: string;
  name: string;
}

/** The rows that a picker offers: all but the archived ones, by name. */
export function listNamedRows({ reader }: Session, table: NamedTable): Promise<NamedRow[]> {
  return reader
    .selectFrom(table)
    .select(['id', 'name'])
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
}

export interface AssignableTruck extends NamedRow {
  sellerId: string | null;
}

export function listAssignableTrucks({ reader }: Session): Promise<AssignableTruck[]> {
  return reader
    .selectFrom('trucks')
    .select(['id', 'name', 'sellerId'])
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
}

export function listActiveUsers({ reader }: Session): Promise<NamedRow[]> {
  return reader
    .selectFrom('users')
    .select(['id', 'name'])
    .where('deactivatedAt', 'is', null)
    .orderBy('name')
    .execute();
}
