import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createEBillingScenario } from '@carreta/dev/testing/eBilling';
import { test } from '@carreta/dev/testing/fixtures';
import { importFile, previewFile } from '@carreta/dev/testing/imports';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { findProjectionMismatches } from '@carreta/dev/testing/projections';
import { buildTestRequest, runOnBothDatabases } from '@carreta/dev/testing/reports';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import {
  collectCents,
  getBalanceCents,
  getDueCents,
  listReviewKinds,
} from '@carreta/dev/testing/salesActions';
import { runReportEndpoint } from '@carreta/domain/api/reports';
import { voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { saveImport } from '@carreta/mobile/services/imports/saveImport';
import { describeStatement } from '@carreta/mobile/services/printing/describeStatement';
import { expect } from 'vitest';

function buildFile({ name = 'Pulpería La Esquina', reference = '00481', amount = '300' } = {}) {
  return `Cliente;Factura;Fecha;Saldo\n${name};${reference};20/11/2026;${amount}`;
}

async function importBalance(admin, content = buildFile()) {
  return (await importFile(admin, 'balances', content)).rows[0].action.balance.id;
}

test("ages from its date plus the customer's credit days", async ({ server }) => {
  const { admin } = await createRouteScenario(server);
  await importBalance(admin);

  const { rows } = await runOnBothDatabases(admin, 'receivables');

  expect(rows[0].figures).toMatchObject({ overdueUpTo60Cents: 300_00, overdueDayCount: 45 });
});

test("takes the seller's collection before a later invoice does", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  await sellUnits(seller, scenario, 2, 'credit');
  const balanceId = await importBalance(admin);
  await synchronizeSessions(seller);

  await collectCents(seller, scenario, 100_00);
  await synchronizeSessions(seller, admin);

  expect(await getDueCents(admin, balanceId)).toBe(200_00);
  expect(await findProjectionMismatches(admin.reader)).toEqual([]);
});

test.for(['sales', 'margin', 'collections'])('leaves the %s report unchanged', async (kind, { server }) => {
  const { admin } = await createRouteScenario(server);
  const request = buildTestRequest(kind, { startDate: '2026-11-15' });
  const expected = await admin.api.sendRequest(runReportEndpoint, request);

  await importBalance(admin);

  expect(await admin.api.sendRequest(runReportEndpoint, request)).toEqual(expected);
});

test('appears on the statement', async ({ server }) => {
  const { admin, customerId } = await createRouteScenario(server);
  await importBalance(admin);

  const statement = await describeStatement(await createDocumentContext(admin, 'en'), customerId);

  expect(statement.tables[1].rows[0].cells).toEqual([
    'SI01-000001',
    '20 Nov 2026',
    '28 Nov 2026',
    '300.00',
    '300.00',
  ]);
});

test('creates no electronic receipt', async ({ server }) => {
  const { admin, customerId } = await createEBillingScenario(server);

  await importBalance(admin, buildFile({ name: (await admin.reader.getRow('customers', customerId)).name }));

  expect(await admin.reader.selectFrom('fiscalDocuments').select('id').execute()).toEqual([]);
  expect(await listReviewKinds(admin)).toEqual([]);
});

test("is not imported again after it was paid off beyond the phone's history", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const balanceId = await importBalance(scenario.admin);
  await collectCents(scenario.admin, scenario, 300_00);
  await synchronizeSessions(scenario.admin);
  server.clock.setTime('2027-12-01T15:00:00Z');
  const newPhone = await signInOnNewDevice(server, scenario.admin.email);

  await importFile(newPhone, 'balances', buildFile({ reference: '481' }));

  expect(await newPhone.reader.findRow('orders', balanceId)).toBeNull();
  expect(await getBalanceCents(newPhone, scenario)).toBe(0);
});

test('counts once when two phones import it at the same time', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const otherPhone = await signInOnNewDevice(server, scenario.admin.email);
  const review = await previewFile(otherPhone, 'balances', buildFile());
  await importBalance(scenario.admin);

  await saveImport(otherPhone, review);
  await synchronizeSessions(otherPhone);

  expect(await getBalanceCents(otherPhone, scenario)).toBe(300_00);
});

test.for([{ amount: '350' }, { reference: '' }])(
  'refuses the same debt with %o',
  async (changes, { server }) => {
    const { admin } = await createRouteScenario(server);
    await importBalance(admin);

    const { errors } = await previewFile(admin, 'balances', buildFile(changes));

    expect(errors).toMatchObject([{ code: 'balance_exists', conflict: 'SI01-000001' }]);
  },
);

test('can be replaced after it is voided', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await voidInvoice(scenario.admin, await importBalance(scenario.admin), 'Wrong amount');

  await importBalance(scenario.admin, buildFile({ amount: '350' }));

  expect(await getBalanceCents(scenario.admin, scenario)).toBe(350_00);
});
