import { randomUUID } from 'node:crypto';
import {
  createCompanyEndpoint,
  signInEndpoint,
  type Credentials,
  type NewCompany,
} from '@carreta/domain/api/auth';
import { createInviteEndpoint, redeemInviteEndpoint } from '@carreta/domain/api/team';
import type { Role } from '@carreta/domain/models/user';
import { createApiClient } from '@carreta/mobile/services/http/apiClient';
import { openSession, type Session } from '@carreta/mobile/services/session/session';
import { synchronizeSession } from '@carreta/mobile/services/sync/synchronizeSession';
import { createNodeRuntime, type ServerHandle } from '../fakes/nodeRuntime';

// Each function here returns a synced phone without screens. It syncs again only through synchronizeSession.

export const TEST_PASSWORD = 'carreta-demo';

export function createTestEmail(): string {
  return `${randomUUID().slice(0, 8)}@carreta.test`;
}

export function buildNewCompany(overrides: Partial<NewCompany> = {}): NewCompany {
  return {
    name: 'Distribuidora La Prueba',
    country: 'CR',
    currency: 'CRC',
    taxIdType: 'legal',
    taxId: '3101123456',
    userName: 'Ana Rojas',
    email: createTestEmail(),
    password: TEST_PASSWORD,
    ...overrides,
  };
}

async function openSyncedSession(server: ServerHandle, credentials: Credentials): Promise<Session> {
  const session = await openSession(createNodeRuntime(server), credentials);
  await synchronizeSession(session);
  return session;
}

export function requestCredentials(server: ServerHandle, email: string): Promise<Credentials> {
  return createApiClient(server.api, null).sendRequest(signInEndpoint, { email, password: TEST_PASSWORD });
}

/** Returns the session of the company's administrator. */
export async function createTestCompany(
  server: ServerHandle,
  overrides: Partial<NewCompany> = {},
): Promise<Session> {
  const credentials = await createApiClient(server.api, null).sendRequest(
    createCompanyEndpoint,
    buildNewCompany(overrides),
  );
  return openSyncedSession(server, credentials);
}

export async function signInOnNewDevice(server: ServerHandle, email: string): Promise<Session> {
  return openSyncedSession(server, await requestCredentials(server, email));
}

/** Adds a seller unless the overrides name another role. */
export async function addTestUser(
  server: ServerHandle,
  admin: Session,
  overrides: { name?: string; email?: string; role?: Role } = {},
): Promise<Session> {
  const { name = 'Luis Mora', email = createTestEmail(), role = 'seller' } = overrides;
  const { code } = await admin.api.sendRequest(createInviteEndpoint, { email, role, language: 'es' });
  const credentials = await admin.api.sendRequest(redeemInviteEndpoint, {
    code,
    email,
    name,
    password: TEST_PASSWORD,
  });
  await synchronizeSession(admin);
  return openSyncedSession(server, credentials);
}

/** Syncs the sessions one after another. */
export async function synchronizeSessions(...sessions: Session[]): Promise<void> {
  for (const session of sessions) {
    await synchronizeSession(session);
  }
}
