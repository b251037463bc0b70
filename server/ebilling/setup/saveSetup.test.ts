import { createTestCredentials } from '@carreta/dev/fakes/hacienda/testCredentials';
import { addTestUser, createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import {
  buildEBillingSetup,
  createEBillingScenario,
  createIssuerId,
  enableEBilling,
  setHaciendaMode,
} from '@carreta/dev/testing/eBilling';
import { test } from '@carreta/dev/testing/fixtures';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { getCompany } from '@carreta/domain/queries/company';
import { expect } from 'vitest';

const ISSUER_ID = '3101123456';
const setup = buildEBillingSetup(ISSUER_ID);

test('turns e-billing on', async ({ server }) => {
  const admin = await createTestCompany(server);

  await enableEBilling(admin, setup);

  await synchronizeSessions(admin);
  expect((await getCompany(admin.reader)).eBillingEnabledAt).toMatch(/^2027-01-12T15/);
});

test.for([
  ['wrong_pin', { pin: '0000' }],
  ['invalid_certificate', { certificateBase64: 'bm90IGEga2V5' }],
  ['wrong_certificate_owner', createTestCredentials('401230456')],
  ['certificate_expired', createTestCredentials(ISSUER_ID, new Date('2027-01-01'))],
  ['sign_in_failed', { password: 'incorrect' }],
  ['credentials_required', { pin: undefined }],
] as const)('refuses a setup with %s', async ([code, credentials], { server }) => {
  const admin = await createTestCompany(server);

  const request = enableEBilling(admin, { ...setup, credentials: { ...setup.credentials, ...credentials } });

  await expect(request).rejects.toMatchObject({ code });
});

test("accepts an individual's certificate, whose subject pads the ID with a zero", async ({ server }) => {
  const admin = await createTestCompany(server);
  const { issuer, ...rest } = buildEBillingSetup('401230456');

  expect(await enableEBilling(admin, { ...rest, issuer: { ...issuer, taxIdType: 'physical' } })).toBe(
    '401230456',
  );
});

test('refuses a setup that cannot be checked with Hacienda', async ({ server }) => {
  const admin = await createTestCompany(server);
  const issuerId = createIssuerId();
  await setHaciendaMode({ admin, issuerId }, 'unreachable');

  await expect(enableEBilling(admin, buildEBillingSetup(issuerId))).rejects.toMatchObject({
    code: 'hacienda_unreachable',
  });
});

test.for([
  { country: 'PA', currency: 'USD' },
  { country: 'CR', currency: 'USD' },
] as const)('refuses a company in $country that bills in $currency', async (region, { server }) => {
  await expect(enableEBilling(await createTestCompany(server, region), setup)).rejects.toMatchObject({
    status: 403,
  });
});

test('refuses a seller', async ({ server }) => {
  const seller = await addTestUser(server, await createTestCompany(server));

  await expect(enableEBilling(seller, setup)).rejects.toMatchObject({ status: 403 });
});

test('stores the secrets encrypted', async ({ server }) => {
  await enableEBilling(await createTestCompany(server), setup);

  const { ciphertext } = await server.context.database.connection
    .selectFrom('fiscalCredentials')
    .selectAll()
    .executeTakeFirstOrThrow();

  expect(Buffer.from(ciphertext, 'base64').toString()).not.toContain('hacienda.test');
});

test('keeps the stored secrets when a later setup omits them', async ({ server }) => {
  const admin = await createTestCompany(server);
  await enableEBilling(admin, setup);

  expect(await enableEBilling(admin, { ...setup, credentials: {} })).toBe(ISSUER_ID);
});

test('refuses a first terminal that has issued documents', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  const settings = { ...setup.settings, firstTerminalNumber: 2 };

  const request = enableEBilling(scenario.admin, { ...buildEBillingSetup(scenario.issuerId), settings });

  await expect(request).rejects.toMatchObject({ code: 'terminal_in_use' });
});
