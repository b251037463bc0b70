import { createTestEmail, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createEBillingScenario, getFiscalDocument, setHaciendaMode } from '@carreta/dev/testing/eBilling';
import { test, type TestServer } from '@carreta/dev/testing/fixtures';
import { runJobsWithRetries } from '@carreta/dev/testing/jobs';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { createArchiveFile } from '@carreta/mobile/services/eBilling/archiveExport';
import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';

async function createProcessedSale(server: TestServer, mode: 'accept' | 'rechazado' = 'accept') {
  const email = createTestEmail();
  const scenario = await createEBillingScenario(server, { customer: { email } });
  await setHaciendaMode(scenario, mode);
  const { clave } = await getFiscalDocument(scenario.seller, await sellUnits(scenario.seller, scenario, 2));
  await synchronizeSessions(scenario.seller);
  await runJobsWithRetries(server);
  return { ...scenario, clave, mails: server.inbox.filter((mail) => mail.to === email) };
}

test('mails the three files of an accepted receipt to the customer once', async ({ server }) => {
  const { clave, mails } = await createProcessedSale(server);

  expect(mails.flatMap((mail) => mail.attachments.map((file) => file.filename))).toEqual([
    `${clave}.xml`,
    `${clave}_respuesta.xml`,
    `${clave}.pdf`,
  ]);
});

test('mails no rejected receipt', async ({ server }) => {
  expect((await createProcessedSale(server, 'rechazado')).mails).toEqual([]);
});

test('exports the bytes that Hacienda received', async ({ server }) => {
  const { admin, clave } = await createProcessedSale(server);
  const chunks: Buffer[] = [];

  const file = await createArchiveFile(admin, '2027-01');
  await file?.writeContent((chunk) => chunks.push(Buffer.from(chunk)));

  const files = unzipSync(Buffer.concat(chunks));
  expect(Object.keys(files)).toEqual([`production/${clave}.xml`, `production/${clave}_respuesta.xml`]);
  expect(strFromU8(files[`production/${clave}.xml`])).toBe(server.hacienda.documentsByClave.get(clave)?.xml);
});

test('exports no file for a month without receipts', async ({ server }) => {
  expect(await createArchiveFile((await createProcessedSale(server)).admin, '2026-12')).toBeNull();
});

test('refuses the export to a seller', async ({ server }) => {
  await expect(
    createArchiveFile((await createProcessedSale(server)).seller, '2027-01'),
  ).rejects.toMatchObject({ status: 403 });
});
