import type { ApiConfiguration } from '@carreta/mobile/services/http/apiClient';
import { createCompanyReader } from '@carreta/server/database/companyScope';
import { backUpCompany, backUpPhone } from './backups';
import { attemptSync, type SimulatedPhone } from './simulatedPhone';
import type { SimulationState } from './simulationState';
import { performUserAction, reassignRoute } from './userActions';

const MAX_CLOCK_SKEW_MS = 3 * 86_400_000;

type Fault = (state: SimulationState, phone: SimulatedPhone) => Promise<void>;
type SendRequest = () => ReturnType<ApiConfiguration['fetch']>;

/** Syncs after a user action, and passes the sync's first or second request through the interceptor. */
async function syncWithInterceptor(
  state: SimulationState,
  phone: SimulatedPhone,
  interceptRequest: (sendRequest: SendRequest) => ReturnType<SendRequest>,
): Promise<void> {
  let remainingRequestCount = state.random.getInteger(0, 1);
  phone.faults.fetch = (url, request): ReturnType<SendRequest> => {
    const sendRequest: SendRequest = () => state.server.api.fetch(url, request);
    return remainingRequestCount-- === 0 ? interceptRequest(sendRequest) : sendRequest();
  };
  await performUserAction(state, phone);
  await attemptSync(state.server, phone);
}

function failConnection(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

export const COMMON_FAULTS: Record<string, Fault> = {
  reassignRoute,
  dropRequest: (state, phone) => syncWithInterceptor(state, phone, failConnection),
  dropResponse: (state, phone) =>
    syncWithInterceptor(state, phone, (sendRequest) => sendRequest().then(failConnection)),
  repeatRequest: (state, phone) =>
    syncWithInterceptor(
      state,
      phone,
      async (sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[1],
    ),
  delayRequest: (state, phone) =>
    syncWithInterceptor(state, phone, (sendRequest) => {
      state.delayedRequests.push(sendRequest);
      return failConnection();
    }),
  // The signal then fails, so that a wrong local state is not repaired before it is checked.
  actDuringSync: (state, phone) =>
    syncWithInterceptor(state, phone, async (sendRequest) => {
      const response = await sendRequest();
      await performUserAction(state, phone);
      phone.faults.fetch = failConnection;
      return response;
    }),
  async killApp(state, phone) {
    phone.faults.remainingStatementCount = state.random.getInteger(3, 25);
    await attemptSync(state.server, phone);
  },
  async syncConcurrently({ server, phones }) {
    await Promise.all(phones.map((phone) => attemptSync(server, phone)));
  },
  async skewClock({ random }, phone) {
    phone.faults.clockSkewMs = random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
  },
  async expireToken({ server }, { session }) {
    const lastUsedAt = new Date(0).toISOString();
    await server.context.database.connection
      .updateTable('sessions')
      .set({ lastUsedAt })
      .where('userId', '=', session.userId)
      .execute();
  },
};

/** Takes a backup the first time, and restores it every later time. */
const restoreServer: Fault = async (state) => {
  await state.restoreBackup?.();
  state.restoreBackup ??= await backUpCompany(state.server.context.database.connection, state.companyId);
};

const restorePhone: Fault = async (state, phone) => {
  if (state.restoreBackup) {
    return state.restoreBackup();
  }
  const restoreDatabase = await backUpPhone(phone.session.database);
  const serverReader = createCompanyReader(state.server.context.database.connection, state.companyId);
  state.restoreBackup = async (): Promise<void> => {
    for (const document of state.documents.filter((issued) => issued.phone === phone)) {
      document.mayBeLost = (await serverReader.findRow(document.table, document.id)) === null;
    }
    await restoreDatabase();
  };
};

/** A run uses one of them: a document that both a phone and the server lose cannot be recovered. */
export const RESTORE_FAULTS: Record<string, Fault> = { restoreServer, restorePhone };
