import { createRowGetters, type Reader, type Store } from './store';
import type { SyncedTableName, SyncedTables } from './tables';
import { indexById } from '../utils/collections';

type RowCache<Tables extends SyncedTableName = SyncedTableName> = {
  [Table in Tables]?: Map<string, SyncedTables[Table]>;
};

export interface CachingStore extends Store {
  /** Must follow a rollback to a savepoint. */
  clearCache(): void;
}

/** Reads each row by id at most once between writes. It is valid within a transaction that excludes other writers. */
export function createCachingStore(store: Store): CachingStore {
  let cache: RowCache = {};

  function getCachedRows<Table extends SyncedTableName>(table: Table): Map<string, SyncedTables[Table]> {
    const tableCache: RowCache<Table> = cache;
    return (tableCache[table] ??= new Map());
  }

  const findRows: Reader['findRows'] = async (table, ids) => {
    const cachedRows = getCachedRows(table);
    const missingIds = ids.filter((id) => !cachedRows.has(id));
    for (const [id, row] of await store.findRows(table, missingIds)) {
      cachedRows.set(id, row);
    }
    return indexById(ids.map((id) => cachedRows.get(id)).filter((row) => row !== undefined));
  };

  return {
    ...store,
    ...createRowGetters(findRows),
    async upsertRows(table, rows) {
      await store.upsertRows(table, rows);
      rows.forEach((row) => getCachedRows(table).set(row.id, row));
    },
    async updateRow(table, id, changes) {
      await store.updateRow(table, id, changes);
      getCachedRows(table).delete(id);
    },
    clearCache() {
      cache = {};
    },
  };
}
