import type { Store } from '@carreta/domain/database/store';
import type { UnconfirmedRow } from '../database/tables';

/** Returns a store that also appends each row that it writes to writtenRows. */
export function trackWrites(store: Store, writtenRows: UnconfirmedRow[]): Store {
  return {
    ...store,
    insertRows(tableName, rows) {
      writtenRows.push(...rows.map(({ id }) => ({ tableName, id })));
      return store.insertRows(tableName, rows);
    },
    upsertRows(tableName, rows) {
      writtenRows.push(...rows.map(({ id }) => ({ tableName, id })));
      return store.upsertRows(tableName, rows);
    },
    updateRow(tableName, id, changes) {
      writtenRows.push({ tableName, id });
      return store.updateRow(tableName, id, changes);
    },
  };
}
