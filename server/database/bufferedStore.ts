import { createRowGetters, type Reader, type Store } from '@carreta/domain/database/store';
import { SYNCED_TABLE_NAMES, type SyncedTableName, type SyncedTables } from '@carreta/domain/database/tables';
import { indexById } from '@carreta/domain/utils/collections';
import { createCompanyReader } from './companyScope';
import type { CompanyTransaction } from './companyTransaction';
import { interceptQueries } from './interceptQueries';
import type { ServerDatabase } from './serverDatabase';

interface WriteBuffer<Row> {
  rowsById: Map<string, Row>;
  insertedIds: Set<string>;
}

type WriteBuffers<Tables extends SyncedTableName = SyncedTableName> = {
  [Table in Tables]?: WriteBuffer<SyncedTables[Table]>;
};

interface BufferedStore extends Store {
  /** Must precede any use of the transaction's own store or connection. */
  flushWrites(): Promise<void>;
}

function listMentionedTables(sqlText: string): SyncedTableName[] {
  const text = sqlText.replaceAll('_', '');
  return SYNCED_TABLE_NAMES.filter((table) => text.includes(table.toLowerCase()));
}

/**
 * Collects writes until a query reads their table, so that many commands share one statement per table.
 * A failing write therefore throws later than the call that made it.
 */
export function createBufferedStore(
  { dialect }: ServerDatabase,
  { store, connection, companyId }: CompanyTransaction,
): BufferedStore {
  const buffers: WriteBuffers = {};

  function getBuffer<Table extends SyncedTableName>(table: Table): WriteBuffer<SyncedTables[Table]> {
    const tableBuffers: WriteBuffers<Table> = buffers;
    return (tableBuffers[table] ??= { rowsById: new Map(), insertedIds: new Set() });
  }

  async function flushTables(tables: readonly SyncedTableName[]): Promise<void> {
    for (const table of tables) {
      const { rowsById, insertedIds } = getBuffer(table);
      const rows = [...rowsById.values()];
      delete buffers[table];
      await store.insertRows(
        table,
        rows.filter((row) => insertedIds.has(row.id)),
      );
      await store.upsertRows(
        table,
        rows.filter((row) => !insertedIds.has(row.id)),
      );
    }
  }

  const findRows: Reader['findRows'] = async (table, ids) => {
    const { rowsById } = getBuffer(table);
    const storedRows = await store.findRows(
      table,
      ids.filter((id) => !rowsById.has(id)),
    );
    return indexById(
      ids.map((id) => rowsById.get(id) ?? storedRows.get(id)).filter((row) => row !== undefined),
    );
  };
  const rowGetters = createRowGetters(findRows);
  const flushingConnection = interceptQueries(dialect, connection, (sqlText) =>
    flushTables(listMentionedTables(sqlText)),
  );

  return {
    ...rowGetters,
    selectFrom: createCompanyReader(flushingConnection, companyId).selectFrom,
    async listRows(table) {
      await flushTables([table]);
      return store.listRows(table);
    },
    async insertRows(table, rows) {
      const { rowsById, insertedIds } = getBuffer(table);
      for (const row of rows) {
        if (rowsById.has(row.id)) {
          throw new Error(`table "${table}" already has a row with id "${row.id}"`);
        }
        rowsById.set(row.id, row);
        insertedIds.add(row.id);
      }
    },
    async upsertRows(table, rows) {
      rows.forEach((row) => getBuffer(table).rowsById.set(row.id, row));
    },
    async updateRow(table, id, changes) {
      const row = await rowGetters.findRow(table, id);
      const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
      if (row) {
        getBuffer(table).rowsById.set(id, { ...row, ...Object.fromEntries(definedChanges) });
      }
    },
    flushWrites: () => flushTables(SYNCED_TABLE_NAMES),
  };
}
