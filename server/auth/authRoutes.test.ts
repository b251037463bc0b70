import { buildNewCompany, createTestCompany, requestCredentials } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createCompanyEndpoint, signInEndpoint, signOutEndpoint } from '@carreta/domain/api/auth';
import { pullEndpoint } from '@carreta/domain/api/sync';
import { getCompany } from '@carreta/domain/queries/company';
import { createApiClient } from '@carreta/mobile/services/http/apiClient';
import { expect } from 'vitest';

function sendAnonymousRequest(server, endpoint, input) {
  return createApiClient(server.api, null).sendRequest(endpoint, input);
}

test("makes a company's first user its administrator", async ({ server }) => {
  const admin = await createTestCompany(server);

  expect((await admin.reader.getRow('users', admin.userId)).role).toBe('admin');
});

test("takes a company's defaults from its country", async ({ server }) => {
  const admin = await createTestCompany(server, { country: 'MX', currency: 'MXN', taxId: 'DLP010101AB1' });

  expect(await getCompany(admin.reader)).toMatchObject({
    timeZone: 'America/Mexico_City',
    defaultTaxPercent: '16',
    cashRoundingCents: 50,
  });
});

test('refuses a company whose tax ID does not fit its type', async ({ server }) => {
  const request = sendAnonymousRequest(server, createCompanyEndpoint, buildNewCompany({ taxId: '123' }));

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test('refuses a second account with the same credentials', async ({ server }) => {
  const { email } = await createTestCompany(server);

  const request = sendAnonymousRequest(server, createCompanyEndpoint, buildNewCompany({ email }));

  await expect(request).rejects.toMatchObject({ code: 'account_exists' });
});

test('does not reveal an existing email when a company is created', async ({ server }) => {
  const { email } = await createTestCompany(server);

  const request = sendAnonymousRequest(
    server,
    createCompanyEndpoint,
    buildNewCompany({ email, password: 'another password' }),
  );

  await expect(request).resolves.toMatchObject({ email });
});

test('ignores the case of the email at sign-in', async ({ server }) => {
  const admin = await createTestCompany(server);

  expect((await requestCredentials(server, admin.email.toUpperCase())).userId).toBe(admin.userId);
});

test('refuses a wrong password', async ({ server }) => {
  const { email } = await createTestCompany(server);

  const request = sendAnonymousRequest(server, signInEndpoint, { email, password: 'wrong password' });

  await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
});

test('stores the password as an Argon2id hash', async ({ server }) => {
  const { userId } = await createTestCompany(server);

  const account = await server.context.database.connection
    .selectFrom('accounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();

  expect(account.passwordHash).toMatch(/^\$argon2id\$/);
});

test('does not store the bearer token', async ({ server }) => {
  const { token } = await requestCredentials(server, (await createTestCompany(server)).email);

  const sessions = await server.context.database.connection.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(sessions)).not.toContain(token);
});

test('refuses a token after sign-out', async ({ server }) => {
  const admin = await createTestCompany(server);

  await admin.api.sendRequest(signOutEndpoint, {});

  await expect(admin.api.sendRequest(pullEndpoint, {})).rejects.toMatchObject({ status: 401 });
});
