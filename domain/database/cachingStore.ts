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

/** Reads each row at most once between updates. It is valid within a transaction that excludes other writers. */
export function createCachingStore(store: Store): CachingStore {
  let cache: RowCache = {};
  const fullyCachedTables = new Set<SyncedTableName>();

  function getCachedRows<Table extends SyncedTableName>(table: Table): Map<string, SyncedTables[Table]> {
    const tableCache: RowCache<Table> = cache;
    return (tableCache[table] ??= new Map());
  }

  function cacheRows<Table extends SyncedTableName>(table: Table, rows: Iterable<SyncedTables[Table]>): void {
    for (const row of rows) {
      getCachedRows(table).set(row.id, row);
    }
  }

  const findRows: Reader['findRows'] = async (table, ids) => {
    const cachedRows = getCachedRows(table);
    const missingIds = ids.filter((id) => !cachedRows.has(id));
    cacheRows(table, (await store.findRows(table, missingIds)).values());
    return indexById(ids.map((id) => cachedRows.get(id)).filter((row) => row !== undefined));
  };

  return {
    ...store,
    ...createRowGetters(findRows),
    async listRows(table) {
      if (!fullyCachedTables.has(table)) {
        cacheRows(table, await store.listRows(table));
        fullyCachedTables.add(table);
      }
      return [...getCachedRows(table).values()];
    },
    async insertRows(table, rows) {
      await store.insertRows(table, rows);
      cacheRows(table, rows);
    },
    async upsertRows(table, rows) {
      await store.upsertRows(table, rows);
      cacheRows(table, rows);
    },
    async updateRow(table, id, changes) {
      await store.updateRow(table, id, changes);
      getCachedRows(table).delete(id);
      fullyCachedTables.delete(table);
    },
    clearCache() {
      cache = {};
      fullyCachedTables.clear();
    },
  };
}
