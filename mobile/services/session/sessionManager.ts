import { credentialsSchema, signOutEndpoint, type Credentials } from '@carreta/domain/api/auth';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { closeSession, deleteLocalData, openSession, type Runtime, type Session } from './session';
import { createObservable, type Observable } from '../../utils/emitter';
import type { LocationService } from '../device/locationService';
import { countCommands } from '../sync/outbox';
import {
  createSyncScheduler,
  type AccessFailure,
  type SyncActivity,
  type SyncScheduler,
} from '../sync/syncScheduler';
import { createRouteTracker, type RouteTracker } from '../tracking/routeTracker';

const CREDENTIALS_KEY = 'carreta.credentials';
const INSTALLATION_SECRET_KEY = 'carreta.installationSecret';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ActiveSession {
  session: Session;
  syncScheduler: SyncScheduler;
  routeTracker: RouteTracker;
}

export type SignOutReason = 'requested' | 'account_deleted' | AccessFailure;

export type AuthState =
  | { status: 'loading' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | ({ status: 'signed_in' } & ActiveSession);

export interface PendingChangesError {
  code: 'pending_changes';
  pendingCount: number;
}

/** Owns the app's only open session, so that screens and background tasks share one database and sync lock. */
export interface SessionManager {
  authState: Observable<AuthState>;
  /** Opens the session of the stored credentials, once. */
  restoreSession(): Promise<void>;
  startSession(credentials: Credentials): Promise<void>;
  /** Created at its first use, and kept through sign-outs. */
  getInstallationSecret(): Promise<string>;
  signOut(): Promise<Result<null, PendingChangesError>>;
  /** Erases the phone's data after the server has deleted the account. */
  eraseDeletedAccount(): Promise<void>;
}

export function createSessionManager(
  runtime: Runtime,
  secureStorage: KeyValueStorage,
  location: LocationService,
): SessionManager {
  const authState = createObservable<AuthState>({ status: 'loading' });
  let restoration: Promise<void> | null = null;

  /** The database stays while the user can sign in again, which then continues its numbering. */
  async function endSession(
    { session, syncScheduler, routeTracker }: ActiveSession,
    reason: SignOutReason,
  ): Promise<void> {
    syncScheduler.stop();
    authState.setValue({ status: 'loading' });
    // Signing out works without signal. The token is then forgotten here and expires on the server.
    void Promise.allSettled([session.api.sendRequest(signOutEndpoint, {})]);
    try {
      await routeTracker.stop();
      await secureStorage.removeItem(CREDENTIALS_KEY);
      await closeSession(session);
      if (reason !== 'requested' && reason !== 'unauthorized') {
        await deleteLocalData(session);
      }
    } finally {
      authState.setValue({ status: 'signed_out', reason });
    }
  }

  async function handleSyncActivity(
    active: ActiveSession,
    { isRunning, failure }: SyncActivity,
  ): Promise<void> {
    if (isRunning) {
      return;
    }
    // A revoked phone erases its data only after the server has stored every command.
    const canEraseData =
      failure === 'access_revoked' && (await countCommands(active.session.database, 'pending')) === 0;
    if (failure === 'unauthorized' || failure === 'company_closed' || canEraseData) {
      await endSession(active, failure);
    }
  }

  async function activateSession(credentials: Credentials): Promise<void> {
    const session = await openSession(runtime, credentials);
    const syncScheduler = createSyncScheduler(session);
    const active = {
      session,
      syncScheduler,
      routeTracker: createRouteTracker(session, syncScheduler, location),
    };
    syncScheduler.activity.subscribe((activity) => void handleSyncActivity(active, activity));
    authState.setValue({ status: 'signed_in', ...active });
    void syncScheduler.requestSync();
  }

  async function restoreStoredSession(): Promise<void> {
    try {
      const json = await secureStorage.getItem(CREDENTIALS_KEY);
      if (json === null) {
        authState.setValue({ status: 'signed_out', reason: null });
      } else {
        await activateSession(credentialsSchema.parse(JSON.parse(json)));
      }
    } catch (error) {
      restoration = null;
      throw error;
    }
  }

  return {
    authState,
    restoreSession: () => (restoration ??= restoreStoredSession()),

    async startSession(credentials) {
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      await activateSession(credentials);
    },

    async getInstallationSecret() {
      const secret = (await secureStorage.getItem(INSTALLATION_SECRET_KEY)) ?? runtime.createId();
      await secureStorage.setItem(INSTALLATION_SECRET_KEY, secret);
      return secret;
    },

    async eraseDeletedAccount() {
      const state = authState.getValue();
      if (state.status === 'signed_in') {
        await endSession(state, 'account_deleted');
      }
    },

    async signOut() {
      const state = authState.getValue();
      if (state.status !== 'signed_in') {
        return createSuccess(null);
      }
      const pendingCount = await countCommands(state.session.database, 'pending');
      if (pendingCount > 0) {
        return createFailure({ code: 'pending_changes', pendingCount });
      }
      await endSession(state, 'requested');
      return createSuccess(null);
    },
  };
}
