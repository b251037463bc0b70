import { createNodeRuntime } from '@carreta/dev/fakes/nodeRuntime';
import { createTestCompany, requestCredentials } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { getCompany } from '@carreta/domain/queries/company';
import { writeCompanyData } from '@carreta/server/database/companyTransaction';
import { ROWS_PER_PAGE } from '@carreta/server/sync/changePage';
import { expect } from 'vitest';
import { synchronizeSession } from './synchronizeSession';
import { runTransaction } from '../commands/transaction';
import { updateSyncState } from '../database/syncState';
import { createApiClient, NetworkError } from '../http/apiClient';
import { findProfile } from '../session/profile';
import { openSession } from '../session/session';

/** Returns a phone that lost its signal after the first of two pages. */
async function interruptFirstSync(server) {
  const admin = await createTestCompany(server);
  const categories = Array.from({ length: ROWS_PER_PAGE }, (_, index) => ({
    id: `c${index}`,
    name: 'Drinks',
    fieldTimestamps: '{}',
  }));
  await writeCompanyData(server.context, (await getCompany(admin.reader)).id, ({ store }) =>
    store.insertRows('categories', categories),
  );
  const credentials = await requestCredentials(server, admin.email);
  const session = await openSession(createNodeRuntime(server), credentials);
  const fetchFirstPage = (url, request) =>
    url.includes('since=') ? Promise.reject(new Error('offline')) : server.api.fetch(url, request);
  const api = createApiClient({ ...server.api, fetch: fetchFirstPage }, credentials.token);
  await expect(synchronizeSession({ ...session, api })).rejects.toThrow(NetworkError);
  return session;
}

test('shows no data of an interrupted first sync', async ({ server }) => {
  const session = await interruptFirstSync(server);

  expect(await findProfile(session)).toBeNull();
});

test('refuses a command during an interrupted first sync', async ({ server }) => {
  const session = await interruptFirstSync(server);

  await expect(runTransaction(session, async () => {})).rejects.toThrow('completed first sync');
});

test('resumes an interrupted first sync', async ({ server }) => {
  const session = await interruptFirstSync(server);

  await synchronizeSession(session);

  expect(await session.reader.selectFrom('categories').select('id').execute()).toHaveLength(ROWS_PER_PAGE);
});

test('drops the rows of an interrupted first sync when a new snapshot starts', async ({ server }) => {
  const session = await interruptFirstSync(server);
  await session.reader.getRow('categories', 'c0');
  await server.context.database.connection.deleteFrom('categories').execute();
  await updateSyncState(session.database, { cursor: null });

  await synchronizeSession(session);

  expect(await session.reader.findRow('categories', 'c0')).toBeNull();
});

test('announces no data change after an empty pull', async ({ server }) => {
  const admin = await createTestCompany(server);
  const changes = [];
  admin.dataChanges.subscribe((change) => changes.push(change));

  await synchronizeSession(admin);

  expect(changes).toEqual(['sync_status']);
});
