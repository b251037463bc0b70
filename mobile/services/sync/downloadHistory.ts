import { historyEndpoint } from '@carreta/domain/api/sync';
import type { SyncedTableName } from '@carreta/domain/database/tables';
import { addMissingRows } from './publishChanges';
import type { Session } from '../session/session';

/** Adds the older documents of a customer, document or route run to the phone. Pulls keep them current. */
export async function downloadHistory({ api, database }: Session, id: string): Promise<void> {
  const changes = await api.sendRequest(historyEndpoint, { id });
  await database.transaction().execute((transaction) => addMissingRows(transaction, changes));
}

export async function downloadIfMissing(session: Session, table: SyncedTableName, id: string): Promise<void> {
  if (!(await session.reader.findRow(table, id))) {
    await downloadHistory(session, id);
  }
}
