import type { Dialect, Kysely, RawBuilder } from 'kysely';
import type { ServerTables } from './tables';

/** Unscoped access to all companies, or a transaction on it. */
export type Connection = Kysely<ServerTables>;

interface SnapshotOptions {
  /** Without it, PostgreSQL joins a month's documents to their lines by scanning the lines of all years. */
  prefersIndexScans?: boolean;
}

export interface ServerDatabase {
  connection: Connection;
  dialect: Dialect;
  /** An SQL expression for the text of a JSON array of the values. */
  buildJsonArray(values: RawBuilder<unknown>[]): RawBuilder<string>;
  /** Runs read in a transaction in which all queries see the same committed state. */
  readSnapshot<Value>(
    read: (connection: Connection) => Promise<Value>,
    options?: SnapshotOptions,
  ): Promise<Value>;
}
