import { syncedTableNameSchema, type TableChanges } from '@carreta/domain/api/sync';
import { formatCanonicalRows } from '@carreta/domain/utils/canonicalRows';
import { groupBy } from '@carreta/domain/utils/collections';
import type { Session } from '../session/session';

/** More rows than this are not worth holding in memory: the server would split them across pages. */
const MAX_WRITE_COUNT = 10_000;

/**
 * The rows that local commands wrote since the last pull, per table and keyed by their digest. The server
 * usually computes the same rows from the same commands, and then need not send them back.
 */
export async function readLocalWrites({
  database,
  reader,
  runtime,
}: Session): Promise<Map<string, TableChanges>> {
  const writes = await database.selectFrom('unconfirmedRows').selectAll().limit(MAX_WRITE_COUNT).execute();
  const changesByDigest = new Map<string, TableChanges>();
  if (writes.length === MAX_WRITE_COUNT) {
    return changesByDigest;
  }
  for (const [table, tableWrites] of groupBy(writes, (write) => write.tableName)) {
    const ids = tableWrites.map((write) => write.id);
    const rows = [...(await reader.findRows(syncedTableNameSchema.parse(table), ids)).values()];
    const changes = {
      table,
      columns: Object.keys(rows[0] ?? {}),
      rows: JSON.stringify(rows.map(Object.values)),
    };
    changesByDigest.set(await runtime.calculateSha256(formatCanonicalRows(changes)), changes);
  }
  return changesByDigest;
}
