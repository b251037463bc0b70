import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createEBillingScenario } from '@carreta/dev/testing/eBilling';
import { test } from '@carreta/dev/testing/fixtures';
import { runJobsWithRetries } from '@carreta/dev/testing/jobs';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { listTablesContaining } from '@carreta/dev/testing/searchTables';
import { anonymizeCustomerEndpoint } from '@carreta/domain/api/privacy';
import { updateCustomer } from '@carreta/mobile/services/entities/customerService';
import { voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { expect } from 'vitest';

function anonymizeCustomer({ admin, customerId }) {
  return admin.api.sendRequest(anonymizeCustomerEndpoint, { customerId, language: 'en' });
}

test("leaves the customer's data in no table outside the signed XML", async ({ server }) => {
  const personalData = {
    name: 'Ermelinda Vindas',
    email: 'ermelinda@carreta.test',
    taxIdNumber: '409870654',
    address: 'Casa lila',
  };
  const scenario = await createEBillingScenario(server, {
    customer: { ...personalData, taxIdType: 'physical' },
  });
  await returnUnits(scenario.seller, await sellUnits(scenario.seller, scenario, 2), 1);
  await synchronizeSessions(scenario.seller);
  await runJobsWithRetries(server);

  await anonymizeCustomer(scenario);

  expect(await listTablesContaining(server.context.database.connection, Object.values(personalData))).toEqual(
    [],
  );
});

test("removes the reason of the customer's voided invoice", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const reason = 'Ermelinda changed her mind';
  await voidInvoice(scenario.admin, await sellUnits(scenario.admin, scenario, 2), reason);
  await synchronizeSessions(scenario.admin);

  await anonymizeCustomer(scenario);

  expect(await listTablesContaining(server.context.database.connection, [reason])).toEqual([]);
});

test('does not let an earlier offline edit bring the data back', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller, customerId } = scenario;
  await updateCustomer(seller, customerId, { phone: '8888 0000' });
  server.clock.advanceTime(60_000);

  await anonymizeCustomer(scenario);

  await synchronizeSessions(seller);
  expect(await seller.reader.getRow('customers', customerId)).toMatchObject({
    name: 'Anonymous customer',
    phone: null,
  });
});

test('refuses a customer with a balance', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 2, 'credit');
  await synchronizeSessions(scenario.seller);

  await expect(anonymizeCustomer(scenario)).rejects.toMatchObject({ code: 'open_balance' });
});
