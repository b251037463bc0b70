import type { SqliteConnection } from '@carreta/mobile/services/database/sqliteDialect';
import { ApiError, NetworkError, type ApiConfiguration } from '@carreta/mobile/services/http/apiClient';
import { openSession, type Runtime, type Session } from '@carreta/mobile/services/session/session';
import { synchronizeSession } from '@carreta/mobile/services/sync/synchronizeSession';
import { createNodeRuntime, type ServerHandle } from '../fakes/nodeRuntime';
import { requestCredentials } from '../testing/accounts';

class ProcessKilledError extends Error {}

/** The real sync client on a device whose network, clock and process the simulation controls. */
export interface SimulatedPhone {
  session: Session;
  faults: {
    fetch: ApiConfiguration['fetch'];
    clockSkewMs: number;
    /** The process dies at this many SQL statements from now, and its open transaction rolls back. */
    remainingStatementCount: number;
  };
}

function addKillSwitch(connection: SqliteConnection, faults: SimulatedPhone['faults']): SqliteConnection {
  return {
    ...connection,
    getAllAsync: (source, parameters) =>
      faults.remainingStatementCount-- > 0
        ? connection.getAllAsync(source, parameters)
        : Promise.reject(new ProcessKilledError()),
  };
}

export async function createSimulatedPhone(server: ServerHandle, email: string): Promise<SimulatedPhone> {
  const faults = { fetch: server.api.fetch, clockSkewMs: 0, remainingStatementCount: Infinity };
  const nodeRuntime = createNodeRuntime({
    api: { ...server.api, fetch: (url, request) => faults.fetch(url, request) },
    clock: { getTime: () => new Date(server.clock.getTime().getTime() + faults.clockSkewMs) },
  });
  const runtime: Runtime = {
    ...nodeRuntime,
    openDatabase: async (name) => addKillSwitch(await nodeRuntime.openDatabase(name), faults),
  };
  const session = await openSession(runtime, await requestCredentials(server, email));
  await synchronizeSession(session);
  return { session, faults };
}

/** Tolerates the injected faults, and signs in again after a 401 as the user would. */
export async function attemptSync(server: ServerHandle, phone: SimulatedPhone): Promise<void> {
  const [result] = await Promise.allSettled([synchronizeSession(phone.session)]);
  phone.faults.remainingStatementCount = Infinity;
  phone.faults.fetch = server.api.fetch;
  if (
    result.status === 'fulfilled' ||
    result.reason instanceof NetworkError ||
    result.reason instanceof ProcessKilledError
  ) {
    return;
  }
  if (!(result.reason instanceof ApiError && result.reason.status === 401)) {
    throw result.reason;
  }
  phone.session = await openSession(
    phone.session.runtime,
    await requestCredentials(server, phone.session.email),
  );
}
