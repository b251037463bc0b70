import type { SyncedTableName } from '@carreta/domain/database/tables';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Session } from '../../services/session/session';
import { downloadHistory, downloadIfMissing } from '../../services/sync/downloadHistory';
import { useLocalQuery } from '../core/useLocalQuery';
import { useServerQuery } from '../core/useServerQuery';

/** A local query of one document that first downloads it if it is older than the phone's history. */
export function useDocumentQuery<Data>(
  table: SyncedTableName,
  id: string,
  loadData: (session: Session, id: string) => Promise<Data>,
): UseQueryResult<Data> {
  return useLocalQuery(['document', table, id], async (session) => {
    await downloadIfMissing(session, table, id);
    return loadData(session, id);
  });
}

/** Downloads the customer's older documents in the background. Returns whether the phone now has them all. */
export function useCompleteHistory(customerId: string | null): boolean {
  const query = useServerQuery(['history', customerId], async (session) => {
    if (customerId === null) {
      return false;
    }
    await downloadHistory(session, customerId);
    session.dataChanges.emit('sync');
    return true;
  });
  return query.data ?? false;
}
