import type { ImportKind } from '@carreta/domain/models/import';
import type { Session } from '../session/session';

export type Prerequisite = 'customers' | 'products' | 'warehouses';

const PREREQUISITES: Record<ImportKind, Prerequisite[]> = {
  customers: [],
  products: [],
  stock: ['products', 'warehouses'],
  balances: ['customers'],
};

/** The first table that the rows of this kind refer to and that has no active row. */
export async function findMissingPrerequisite(
  { reader }: Session,
  kind: ImportKind,
): Promise<Prerequisite | null> {
  for (const table of PREREQUISITES[kind]) {
    const row = await reader
      .selectFrom(table)
      .select('id')
      .where('archivedAt', 'is', null)
      .limit(1)
      .executeTakeFirst();
    if (!row) {
      return table;
    }
  }
  return null;
}
