import { z } from 'zod';
import type { CommandContext } from './command';
import type { SyncedTableName, SyncedTables } from '../database/tables';
import type { EditableRow } from '../models/primitives';

const fieldTimestampsSchema = z.record(z.string(), z.string());

/**
 * Merges an edit into a row field by field: a field changes unless a later edit already set it.
 * Returns the merged row for the caller to store.
 */
export function mergeFieldChanges<Row extends EditableRow>(
  row: Row,
  changes: Partial<NoInfer<Row>>,
  editedAt: string,
): Row {
  const timestamps = fieldTimestampsSchema.parse(JSON.parse(row.fieldTimestamps));
  const newerChanges = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && editedAt >= (timestamps[field] ?? ''),
  );
  for (const [field] of newerChanges) {
    timestamps[field] = editedAt;
  }
  return { ...row, ...Object.fromEntries(newerChanges), fieldTimestamps: JSON.stringify(timestamps) };
}

type EditableTableName = {
  [Table in SyncedTableName]: SyncedTables[Table] extends EditableRow ? Table : never;
}[SyncedTableName];

export async function applyFieldChanges<Table extends EditableTableName>(
  context: Pick<CommandContext, 'store' | 'editedAt'>,
  table: Table,
  { id, changes }: { id: string; changes: Partial<SyncedTables[Table]> },
): Promise<void> {
  const row = await context.store.getRow(table, id);
  await context.store.upsertRows(table, [mergeFieldChanges(row, changes, context.editedAt)]);
}

/** The fields that an edit changed. Only these are sent, so that concurrent edits of other fields survive. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in edited) {
    if (edited[field] !== original[field]) {
      changes[field] = edited[field];
    }
  }
  return changes;
}
