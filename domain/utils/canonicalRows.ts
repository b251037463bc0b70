import type { TableChanges } from '../api/sync';
import type { SqlValue } from '../database/tables';

/** A text that is equal for equal rows, in whatever order the rows and their columns come. */
export function formatCanonicalRows({ table, columns, rows }: TableChanges): string {
  const sortedColumns = [...columns].sort();
  const indexes = sortedColumns.map((column) => columns.indexOf(column));
  const parsedRows: SqlValue[][] = JSON.parse(rows);
  const lines = parsedRows.map((row) => JSON.stringify(indexes.map((index) => row[index])));
  return [table, sortedColumns.join(), ...lines.sort()].join('\n');
}
