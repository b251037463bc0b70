import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import {
  buildEBillingSetup,
  createBillableScenario,
  createEBillingScenario,
  enableEBilling,
  getFiscalDocument,
} from '@carreta/dev/testing/eBilling';
import { test } from '@carreta/dev/testing/fixtures';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { buildInvoiceInput, sellUnits, type RouteScenario } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { getConsecutivo } from '@carreta/domain/ebilling/clave';
import { findCurrentFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import { expect } from 'vitest';
import { updateCustomer } from '../entities/customerService';
import { issueInvoice } from '../entities/invoiceService';
import { describeOrder } from '../printing/describeOrder';

async function issueConsecutivo(scenario: RouteScenario, session = scenario.seller) {
  return getConsecutivo((await getFiscalDocument(session, await sellUnits(session, scenario, 1))).clave);
}

test('creates no document while e-billing is off', async ({ server }) => {
  const scenario = await createBillableScenario(server);

  const orderId = await sellUnits(scenario.seller, scenario, 1);

  expect(await findCurrentFiscalDocument(scenario.seller.reader, orderId)).toBeNull();
});

test("numbers facturas on each device's own terminal", async ({ server }) => {
  const scenario = await createEBillingScenario(server);

  expect(await issueConsecutivo(scenario)).toBe('00100002010000000001');
  expect(await issueConsecutivo(scenario)).toBe('00100002010000000002');
  expect(await issueConsecutivo(scenario, scenario.admin)).toBe('00100001010000000001');
});

test('numbers the tiquete of a walk-in sale in its own sequence', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  await issueConsecutivo(scenario);

  const orderId = unwrapResult(
    await issueInvoice(scenario.seller, { ...buildInvoiceInput(scenario, 1), customerId: null }),
  );

  expect(getConsecutivo((await getFiscalDocument(scenario.seller, orderId)).clave)).toBe(
    '00100002040000000001',
  );
});

test('keeps a sequence per environment', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  await issueConsecutivo(scenario);
  const setup = buildEBillingSetup(scenario.issuerId);

  await enableEBilling(scenario.admin, { ...setup, settings: { ...setup.settings, environment: 'sandbox' } });
  await synchronizeSessions(scenario.seller);

  expect(await issueConsecutivo(scenario)).toBe('00100002010000000001');
});

test.for([
  [0, '1'],
  [5, '3'],
] as const)(
  'a sale %i minutes after the last sync has situation %s',
  async ([minutes, expected], { server }) => {
    const scenario = await createEBillingScenario(server);
    server.clock.advanceTime(minutes * 60_000);

    const { clave } = await getFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 1));

    expect(clave.charAt(41)).toBe(expected);
  },
);

test('refuses a product without CABYS by its name', async ({ server }) => {
  const scenario = await createEBillingScenario(server, { product: { cabys: null } });

  expect(await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 1))).toMatchObject({
    error: { code: 'invalid_fiscal_data', issues: [{ code: 'missing_cabys', name: 'Agua Volcán 600 ml' }] },
  });
});

test('takes no number for a sale to an invalid ID', async ({ server }) => {
  const scenario = await createEBillingScenario(server, { customer: { taxIdNumber: '123' } });
  await issueInvoice(scenario.seller, buildInvoiceInput(scenario, 1));

  await updateCustomer(scenario.seller, scenario.customerId, { taxIdNumber: '401230456' });

  expect(await issueConsecutivo(scenario)).toBe('00100002010000000001');
});

test('creates no document for a return on an invoice from before e-billing', async ({ server }) => {
  const scenario = await createBillableScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 2);
  server.clock.advanceTime(60_000);
  await enableEBilling(scenario.admin);
  await synchronizeSessions(scenario.seller);

  const creditNoteId = await returnUnits(scenario.seller, orderId, 1);

  expect(await findCurrentFiscalDocument(scenario.seller.reader, creditNoteId)).toBeNull();
});

test('prints the clave before any sync', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 1);

  const { title, facts } = await describeOrder(await createDocumentContext(scenario.seller, 'es'), orderId);

  expect(title).toBe('Factura electrónica');
  expect(facts.map((fact) => fact.value).join('')).toContain(
    (await getFiscalDocument(scenario.seller, orderId)).clave,
  );
});
