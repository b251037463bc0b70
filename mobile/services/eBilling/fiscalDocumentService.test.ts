import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import {
  createBillableScenario,
  createEBillingScenario,
  enableEBilling,
  getFiscalDocument,
  setHaciendaMode,
  transmitFiscalDocument,
  UNREGISTERED_TAX_ID,
} from '@carreta/dev/testing/eBilling';
import { test, type TestServer } from '@carreta/dev/testing/fixtures';
import { runJobsWithRetries } from '@carreta/dev/testing/jobs';
import { getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { getBalanceCents, listReviewKinds, returnUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { issueFiscalDocument } from './fiscalDocumentService';
import { getEBillingAlerts } from './fiscalQueries';
import { voidCreditNote } from '../entities/creditNoteService';
import { updateCustomer } from '../entities/customerService';
import { voidInvoice } from '../entities/invoiceService';
import { cancelInvoiceByCreditNote } from '../entities/returnService';
import { downloadHistory } from '../sync/downloadHistory';

/** A credit sale of 2 units for 2,260 that Hacienda has answered. */
async function createAnsweredSale(server: TestServer, taxIdNumber = '401230456') {
  const scenario = await createEBillingScenario(server, { customer: { taxIdNumber } });
  const orderId = await sellUnits(scenario.seller, scenario, 2, 'credit');
  return { ...scenario, orderId, document: await transmitFiscalDocument(scenario.seller, orderId) };
}

async function replaceDocument(sale: Awaited<ReturnType<typeof createAnsweredSale>>) {
  await updateCustomer(sale.seller, sale.customerId, { taxIdNumber: '401230456' });
  unwrapResult(await issueFiscalDocument(sale.seller, sale.document));
  return transmitFiscalDocument(sale.seller, sale.orderId);
}

async function createSaleOnOutdatedPhone(server: TestServer) {
  const scenario = await createBillableScenario(server);
  await enableEBilling(scenario.admin);
  server.clock.advanceTime(60_000);
  const orderId = await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller, scenario.admin);
  return { ...scenario, orderId };
}

test('a replacement with a corrected ID is accepted', async ({ server }) => {
  const sale = await createAnsweredSale(server, UNREGISTERED_TAX_ID);

  expect((await replaceDocument(sale)).status).toBe('accepted');
  expect((await getEBillingAlerts(sale.seller)).rejected).toEqual([]);
});

test('a replacement references the rejected document', async ({ server }) => {
  const sale = await createAnsweredSale(server, UNREGISTERED_TAX_ID);

  const { clave } = await replaceDocument(sale);

  expect(server.hacienda.documentsByClave.get(clave)?.xml).toMatch(
    new RegExp(`<TipoDocIR>10</TipoDocIR><Numero>${sale.document.clave}</Numero>.*<Codigo>16</Codigo>`),
  );
});

test('a replacement moves neither stock nor balance', async ({ server }) => {
  const sale = await createAnsweredSale(server, UNREGISTERED_TAX_ID);

  await replaceDocument(sale);

  expect(await getStockUnits(sale.seller, sale.truckId, sale.productId)).toBe(18);
  expect(await getBalanceCents(sale.seller, sale)).toBe(2260_00);
});

test('refuses to replace an accepted document', async ({ server }) => {
  const { seller, document } = await createAnsweredSale(server);

  expect(await issueFiscalDocument(seller, document)).toMatchObject({
    error: { code: 'fiscal_document_not_needed' },
  });
});

test('a new phone can replace a rejection that is older than its history', async ({ server }) => {
  const scenario = await createEBillingScenario(server, { customer: { taxIdNumber: UNREGISTERED_TAX_ID } });
  await transmitFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 1));
  server.clock.advanceTime(50 * 86_400_000);

  const phone = await signInOnNewDevice(server, scenario.seller.email);

  const { rejected } = await getEBillingAlerts(phone);
  expect(await issueFiscalDocument(phone, rejected[0])).toMatchObject({ ok: true });
});

test('flags an invoice from a phone that had not learned that e-billing is on', async ({ server }) => {
  const { admin } = await createSaleOnOutdatedPhone(server);

  expect(await listReviewKinds(admin)).toEqual(['missing_fiscal_document']);
});

test('issuing the missing document resolves its review item', async ({ server }) => {
  const { admin, orderId } = await createSaleOnOutdatedPhone(server);

  await issueFiscalDocument(admin, { sourceType: 'invoice', sourceId: orderId });

  expect((await transmitFiscalDocument(admin, orderId)).status).toBe('accepted');
  expect(
    await admin.reader.selectFrom('reviewItems').select('id').where('resolvedAt', 'is', null).execute(),
  ).toEqual([]);
});

test('refuses to void an accepted invoice', async ({ server }) => {
  const { seller, orderId } = await createAnsweredSale(server);

  expect(await voidInvoice(seller, orderId, 'Error')).toMatchObject({
    error: { code: 'has_fiscal_document' },
  });
});

test('the server refuses the void of a phone that missed an accepted replacement', async ({ server }) => {
  const sale = await createAnsweredSale(server, UNREGISTERED_TAX_ID);
  await synchronizeSessions(sale.admin);
  await replaceDocument(sale);

  unwrapResult(await voidInvoice(sale.admin, sale.orderId, 'Error'));
  await synchronizeSessions(sale.admin);

  expect((await sale.admin.reader.getRow('orders', sale.orderId)).status).toBe('open');
});

test('voiding a rejected invoice clears its alert', async ({ server }) => {
  const { seller, orderId } = await createAnsweredSale(server, UNREGISTERED_TAX_ID);

  unwrapResult(await voidInvoice(seller, orderId, 'Error'));
  await synchronizeSessions(seller);

  expect((await getEBillingAlerts(seller)).rejected).toEqual([]);
});

test('cancels an accepted invoice with reference code 01', async ({ server }) => {
  const { seller, orderId } = await createAnsweredSale(server);

  const { clave } = await transmitFiscalDocument(
    seller,
    unwrapResult(await cancelInvoiceByCreditNote(seller, orderId, 'Error')),
  );

  expect(server.hacienda.documentsByClave.get(clave)).toMatchObject({
    rejection: null,
    xml: expect.stringContaining('<Codigo>01</Codigo><Razon>Anula documento de referencia: Error</Razon>'),
  });
});

test('refuses to void a credit note that was sent', async ({ server }) => {
  const { seller, orderId } = await createAnsweredSale(server);
  const creditNoteId = await returnUnits(seller, orderId, 1);
  await transmitFiscalDocument(seller, creditNoteId);

  expect(await voidCreditNote(seller, creditNoteId, 'Error')).toMatchObject({
    error: { code: 'already_sent' },
  });
});

test('never sends a credit note that was voided while it was held', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  const { seller } = scenario;
  await setHaciendaMode(scenario, 'delay');
  const creditNoteId = await returnUnits(seller, await sellUnits(seller, scenario, 2), 1);
  await transmitFiscalDocument(seller, creditNoteId);

  unwrapResult(await voidCreditNote(seller, creditNoteId, 'Error'));
  await setHaciendaMode(scenario, 'accept');
  await runJobsWithRetries(server);

  expect(server.hacienda.documentsByClave.has((await getFiscalDocument(seller, creditNoteId)).clave)).toBe(
    false,
  );
});

test('an invoice from the downloaded history comes with its receipt', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  const { sourceId } = await transmitFiscalDocument(
    scenario.seller,
    await sellUnits(scenario.seller, scenario, 1),
  );
  server.clock.advanceTime(50 * 86_400_000);
  const phone = await signInOnNewDevice(server, scenario.seller.email);

  await downloadHistory(phone, sourceId);

  expect((await getFiscalDocument(phone, sourceId)).status).toBe('accepted');
});

test('raises an alert for a receipt that is unsent after one business day', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  await sellUnits(scenario.seller, scenario, 1);

  server.clock.advanceTime(25 * 3_600_000);

  expect((await getEBillingAlerts(scenario.seller)).overdue).toHaveLength(1);
});
