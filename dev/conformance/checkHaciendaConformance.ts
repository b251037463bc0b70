import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FiscalDocument, FiscalDocumentType } from '@carreta/domain/models/fiscalDocument';
import { getRequiredValue, groupBy } from '@carreta/domain/utils/collections';
import { describeCreditNote } from '@carreta/mobile/services/printing/describeCreditNote';
import { describeOrder } from '@carreta/mobile/services/printing/describeOrder';
import type { DocumentContext } from '@carreta/mobile/services/printing/documentParts';
import { seedVariedDocuments } from './seedVariedDocuments';
import { createFakeJobQueue } from '../fakes/fakeJobQueue';
import { readElement } from '../fakes/hacienda/inspectDocument';
import { createMemoryDatabase } from '../fakes/memoryDatabase';
import { createDevServer } from '../server/devServer';
import { synchronizeSessions } from '../testing/accounts';
import { createEBillingScenario } from '../testing/eBilling';
import { buildSignedXml } from '../testing/fiscalContent';
import type { TestServer } from '../testing/fixtures';
import { runJobsWithRetries } from '../testing/jobs';
import { createDocumentContext } from '../testing/printing';

const MIN_DOCUMENT_COUNT = 200;

const SCHEMA_PATHS: Record<FiscalDocumentType, string> = {
  invoice: '2026/v4.4/FacturaElectronica_V4.4.xsd',
  ticket: '2026/v4.4/TiqueteElectronico_V4.4.xsd',
  credit_note: '2026/v4.4/NotaCreditoElectronica_V4.4.xsd',
};

interface SignedDocument {
  type: FiscalDocumentType;
  xml: string;
}

async function getPrintedTotal(
  context: DocumentContext,
  { sourceType, sourceId }: FiscalDocument,
): Promise<string | undefined> {
  const { totals } = await (sourceType === 'invoice' ? describeOrder : describeCreditNote)(context, sourceId);
  return totals.find((total) => total.isEmphasized)?.value.replaceAll(',', '');
}

/** Returns the XML that the fake Hacienda received, after comparing each total with the phone's print. */
async function collectSentDocuments(server: TestServer): Promise<SignedDocument[]> {
  const scenario = await createEBillingScenario(server);
  const { admin } = scenario;
  await seedVariedDocuments(scenario);
  await synchronizeSessions(admin);
  await runJobsWithRetries(server);
  await synchronizeSessions(admin);

  const context = await createDocumentContext(admin, 'en');
  const signedDocuments: SignedDocument[] = [];
  for (const document of await admin.reader.selectFrom('fiscalDocuments').selectAll().execute()) {
    const { clave, status, haciendaMessage } = document;
    assert.ok(document.resolvedAt, `clave ${clave} has status "${status}": ${haciendaMessage}`);
    const { xml } = getRequiredValue(server.hacienda.documentsByClave, clave);
    assert.equal(readElement(xml, 'TotalComprobante'), await getPrintedTotal(context, document));
    signedDocuments.push({ type: document.type, xml });
  }
  assert.ok(
    signedDocuments.length >= MIN_DOCUMENT_COUNT,
    `expected ${MIN_DOCUMENT_COUNT} documents, received ${signedDocuments.length}`,
  );
  return signedDocuments;
}

/** Throws with the tool's output on a failure, and then keeps the files for inspection. */
function validateDocuments(documents: readonly SignedDocument[], schemaPath: string): void {
  const directory = mkdtempSync(join(tmpdir(), 'carreta-hacienda-'));
  const paths = documents.map(({ xml }, index) => {
    const path = join(directory, `${index}.xml`);
    writeFileSync(path, xml);
    return path;
  });
  execFileSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, ...paths], { stdio: 'pipe' });
  // --insecure skips only the trust chain, which a self-signed test certificate lacks.
  execFileSync('xmlsec1', ['--verify', '--insecure', '--id-attr:Id', 'SignedProperties', ...paths], {
    stdio: 'pipe',
  });
  rmSync(directory, { recursive: true });
}

async function main(): Promise<void> {
  const schemaDirectory = process.env.HACIENDA_XSD_DIRECTORY;
  if (!schemaDirectory || !existsSync(schemaDirectory)) {
    console.log("Skipped: HACIENDA_XSD_DIRECTORY does not name a directory with Hacienda's schemas.");
    return;
  }
  const jobQueue = createFakeJobQueue();
  const server = await createDevServer({ database: createMemoryDatabase(), jobQueue });
  const sentDocuments = await collectSentDocuments({ ...server, jobQueue }).finally(() => server.close());
  const bonusExample: SignedDocument = { type: 'invoice', xml: buildSignedXml() };
  console.log(`${sentDocuments.length} documents total exactly what the phone printed.`);

  for (const [type, documents] of groupBy([...sentDocuments, bonusExample], (document) => document.type)) {
    validateDocuments(documents, join(schemaDirectory, SCHEMA_PATHS[type]));
    console.log(`${documents.length} documents of type "${type}" pass xmllint and xmlsec1.`);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
