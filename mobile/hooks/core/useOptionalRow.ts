import type { SyncedTableName, SyncedTables } from '@carreta/domain/database/tables';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from './useLocalQuery';

/** The row that a form edits, or null without an id. */
export function useOptionalRow<Table extends SyncedTableName>(
  table: Table,
  id: string | undefined,
): UseQueryResult<SyncedTables[Table] | null> {
  return useLocalQuery(['row', table, id], async (session) =>
    id === undefined ? null : session.reader.getRow(table, id),
  );
}
