import { readElement } from '@carreta/dev/fakes/hacienda/inspectDocument';
import { backUpCompany } from '@carreta/dev/simulation/backups';
import { addTestUser, synchronizeSessions } from '@carreta/dev/testing/accounts';
import {
  createEBillingScenario,
  getFiscalDocument,
  setHaciendaMode,
  transmitFiscalDocument,
  type EBillingScenario,
} from '@carreta/dev/testing/eBilling';
import { test, type TestServer } from '@carreta/dev/testing/fixtures';
import { runJobsWithRetries } from '@carreta/dev/testing/jobs';
import { buildPromotionFields, returnFreeUnit } from '@carreta/dev/testing/promotions';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { fiscalStatusEndpoint, sendFiscalDocumentEndpoint } from '@carreta/domain/api/eBilling';
import { getCompany } from '@carreta/domain/queries/company';
import { issueFiscalDocument } from '@carreta/mobile/services/eBilling/fiscalDocumentService';
import { createPromotion } from '@carreta/mobile/services/entities/promotionService';
import { expect } from 'vitest';

async function createSale(server: TestServer) {
  const scenario = await createEBillingScenario(server);
  return { ...scenario, orderId: await sellUnits(scenario.seller, scenario, 2) };
}

/** Pushes the seller's commands, lets the jobs run, and pulls their results. */
async function processDocuments(server: TestServer, { seller }: EBillingScenario) {
  await synchronizeSessions(seller);
  await runJobsWithRetries(server);
  await synchronizeSessions(seller);
}

function listAcceptedDocuments({ hacienda }: TestServer, { issuerId }: EBillingScenario) {
  return [...hacienda.documentsByClave.values()].filter(
    (document) => document.issuerId === issuerId && !document.rejection,
  );
}

test('sends a pushed invoice without a further request', async ({ server }) => {
  const sale = await createSale(server);

  await processDocuments(server, sale);

  expect(await getFiscalDocument(sale.seller, sale.orderId)).toMatchObject({
    status: 'accepted',
    haciendaMessage: null,
  });
});

test("reports a rejection with Hacienda's text", async ({ server }) => {
  const sale = await createSale(server);
  await setHaciendaMode(sale, 'rechazado');

  await processDocuments(server, sale);

  expect(await sale.seller.api.sendRequest(fiscalStatusEndpoint, { id: sale.orderId })).toMatchObject({
    eStatus: 'rejected',
    reason: 'receiver_id',
    haciendaMessage: expect.stringContaining('identificación del receptor'),
  });
});

test("hides a document's status from another seller", async ({ server }) => {
  const sale = await createSale(server);
  await synchronizeSessions(sale.seller);
  const otherSeller = await addTestUser(server, sale.admin);

  await expect(otherSeller.api.sendRequest(fiscalStatusEndpoint, { id: sale.orderId })).rejects.toMatchObject(
    { status: 404 },
  );
});

test.for([
  ['unreachable', { status: 'queued', reason: 'unreachable' }],
  ['rate_limited', { status: 'queued', reason: 'unreachable' }],
  ['delay', { status: 'sent', reason: null }],
] as const)('keeps a document pending in mode %s', async ([mode, expected], { server }) => {
  const sale = await createSale(server);
  await setHaciendaMode(sale, mode);

  await processDocuments(server, sale);

  expect(await getFiscalDocument(sale.seller, sale.orderId)).toMatchObject(expected);
});

test.for(['unreachable', 'rate_limited', 'delay', 'lost_response'] as const)(
  'delivers a document once after mode %s',
  async (mode, { server }) => {
    const sale = await createSale(server);
    await setHaciendaMode(sale, mode);
    await processDocuments(server, sale);

    await setHaciendaMode(sale, 'accept');
    await processDocuments(server, sale);

    expect((await getFiscalDocument(sale.seller, sale.orderId)).status).toBe('accepted');
    expect(listAcceptedDocuments(server, sale)).toHaveLength(1);
  },
);

test('treats the duplicate clave of a simultaneous attempt as sent', async ({ server }) => {
  const sale = await createSale(server);
  await setHaciendaMode(sale, 'delay');
  await synchronizeSessions(sale.seller);
  const sendDocument = () => sale.seller.api.sendRequest(sendFiscalDocumentEndpoint, { id: sale.orderId });

  const responses = await Promise.all([sendDocument(), sendDocument()]);

  expect(responses).toMatchObject([{ eStatus: 'sent' }, { eStatus: 'sent' }]);
});

test('renews an expired access token with the refresh token', async ({ server }) => {
  const sale = await createSale(server);
  await transmitFiscalDocument(sale.seller, sale.orderId);
  server.clock.advanceTime(10 * 60_000);

  await transmitFiscalDocument(sale.seller, await sellUnits(sale.seller, sale, 1));

  expect(server.hacienda.grants.at(-1)).toMatchObject({
    issuerId: sale.issuerId,
    grantType: 'refresh_token',
  });
});

test('signs in again when Hacienda has revoked the tokens', async ({ server }) => {
  const sale = await createSale(server);
  await transmitFiscalDocument(sale.seller, sale.orderId);
  server.hacienda.grants.length = 0;

  const document = await transmitFiscalDocument(sale.seller, await sellUnits(sale.seller, sale, 1));

  expect(document.status).toBe('accepted');
});

test('holds a credit note until its invoice is accepted', async ({ server }) => {
  const sale = await createSale(server);
  await setHaciendaMode(sale, 'delay');
  const creditNoteId = await returnUnits(sale.seller, sale.orderId, 1);

  await processDocuments(server, sale);

  expect(await getFiscalDocument(sale.seller, creditNoteId)).toMatchObject({
    status: 'queued',
    reason: 'awaiting_invoice',
  });
});

test('a held credit note references the document that replaced a rejected invoice', async ({ server }) => {
  const sale = await createSale(server);
  await setHaciendaMode(sale, 'rechazado');
  await returnUnits(sale.seller, sale.orderId, 1);
  await processDocuments(server, sale);
  await setHaciendaMode(sale, 'accept');

  await issueFiscalDocument(sale.seller, { sourceType: 'invoice', sourceId: sale.orderId });
  await processDocuments(server, sale);

  const [replacement, creditNote] = listAcceptedDocuments(server, sale);
  expect(readElement(creditNote.xml, 'InformacionReferencia')).toContain(
    `<TipoDocIR>01</TipoDocIR><Numero>${replacement.clave}</Numero>`,
  );
});

test('sends one replacement when two phones retry the same rejection', async ({ server }) => {
  const sale = await createSale(server);
  await setHaciendaMode(sale, 'rechazado');
  await processDocuments(server, sale);
  await synchronizeSessions(sale.admin);
  await setHaciendaMode(sale, 'accept');

  await issueFiscalDocument(sale.seller, { sourceType: 'invoice', sourceId: sale.orderId });
  await issueFiscalDocument(sale.admin, { sourceType: 'invoice', sourceId: sale.orderId });
  await synchronizeSessions(sale.admin);
  await processDocuments(server, sale);

  expect(listAcceptedDocuments(server, sale)).toHaveLength(1);
});

test('reports the repeated consecutivo of a restored phone for a retry', async ({ server }) => {
  const sale = await createSale(server);
  await processDocuments(server, sale);
  await sale.seller.database.deleteFrom('counters').where('name', 'like', 'fiscal:%').execute();

  const orderId = await sellUnits(sale.seller, sale, 1);
  await processDocuments(server, sale);

  expect(await getFiscalDocument(sale.seller, orderId)).toMatchObject({
    status: 'rejected',
    reason: 'duplicate_number',
    resolvedAt: null,
  });
});

test('a server restore neither loses nor doubles a replaced receipt', async ({ server }) => {
  const sale = await createSale(server);
  const { id: companyId } = await getCompany(sale.admin.reader);
  const restoreServer = await backUpCompany(server.context.database.connection, companyId);
  await setHaciendaMode(sale, 'rechazado');
  await processDocuments(server, sale);
  await setHaciendaMode(sale, 'accept');
  await issueFiscalDocument(sale.seller, { sourceType: 'invoice', sourceId: sale.orderId });
  await processDocuments(server, sale);

  await restoreServer();
  await processDocuments(server, sale);

  expect(await sale.admin.api.sendRequest(fiscalStatusEndpoint, { id: sale.orderId })).toMatchObject({
    eStatus: 'accepted',
  });
  expect(listAcceptedDocuments(server, sale)).toHaveLength(1);
});

test.for(['cash', 'credit'] as const)(
  'sends a credit note of 0 for the free goods of a %s invoice',
  async (terms, { server }) => {
    const scenario = await createEBillingScenario(server);
    const { admin, seller } = scenario;
    await createPromotion(admin, buildPromotionFields(scenario.productId));
    await synchronizeSessions(admin, seller);
    const creditNoteId = await returnFreeUnit(seller, await sellUnits(seller, scenario, 2, terms));

    await processDocuments(server, scenario);

    expect(await getFiscalDocument(seller, creditNoteId)).toMatchObject({
      status: 'accepted',
      totalCents: 0,
    });
  },
);
