import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import type { Connection } from './serverDatabase';

/** Returns a view of connection that awaits beforeQuery ahead of each query, which a Kysely plugin cannot do. */
export function interceptQueries(
  dialect: Dialect,
  connection: Connection,
  beforeQuery: (sqlText: string) => Promise<void>,
): Connection {
  class InterceptingDriver extends DummyDriver {
    override async acquireConnection(): Promise<DatabaseConnection> {
      return {
        async executeQuery<Row>(query: CompiledQuery) {
          await beforeQuery(query.sql);
          return connection.withoutPlugins().executeQuery<Row>(query);
        },
        streamQuery() {
          throw new Error('an intercepted connection does not support streaming');
        },
      };
    }
  }

  return new Kysely({
    dialect: {
      createAdapter: () => dialect.createAdapter(),
      createDriver: () => new InterceptingDriver(),
      createIntrospector: (database) => dialect.createIntrospector(database),
      createQueryCompiler: () => dialect.createQueryCompiler(),
    },
    plugins: [new CamelCasePlugin()],
  });
}
