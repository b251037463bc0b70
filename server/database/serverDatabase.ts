import type { Kysely } from 'kysely';
import type { ServerTables } from './tables';

/** Unscoped access to all companies, or a transaction on it. */
export type Connection = Kysely<ServerTables>;

export interface ServerDatabase {
  connection: Connection;
  /** Runs read in a transaction in which all queries see the same committed state. */
  readSnapshot<Value>(read: (connection: Connection) => Promise<Value>): Promise<Value>;
}
