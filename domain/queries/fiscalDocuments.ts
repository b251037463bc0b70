import { getCompany } from './company';
import type { Reader } from '../database/store';
import { isActive } from '../ebilling/status';
import type { CreditNote } from '../models/creditNote';
import type { Environment } from '../models/eBillingSettings';
import type { FiscalDocument, FiscalSource } from '../models/fiscalDocument';
import type { Order } from '../models/order';

export type FiscalSourceRow = (Order | CreditNote) & { orderId: string };

export async function getFiscalSourceRow(
  reader: Reader,
  { sourceType, sourceId }: FiscalSource,
): Promise<FiscalSourceRow> {
  return sourceType === 'invoice'
    ? { ...(await reader.getRow('orders', sourceId)), orderId: sourceId }
    : reader.getRow('creditNotes', sourceId);
}

/** Oldest first. */
export function listFiscalDocuments(reader: Reader, sourceId: string): Promise<FiscalDocument[]> {
  return reader
    .selectFrom('fiscalDocuments')
    .selectAll()
    .where('sourceId', '=', sourceId)
    .orderBy('position')
    .execute();
}

/** The document that gives a source its eStatus, by default in the environment of its latest document. */
export async function findCurrentFiscalDocument(
  reader: Reader,
  sourceId: string,
  environment?: Environment,
): Promise<FiscalDocument | null> {
  const allDocuments = await listFiscalDocuments(reader, sourceId);
  const selectedEnvironment = environment ?? allDocuments.at(-1)?.environment;
  const documents = allDocuments.filter((document) => document.environment === selectedEnvironment);
  return documents.find(isActive) ?? documents.at(-1) ?? null;
}

/** True while e-billing is on, for an invoice that has a fiscal document or was made after the start. */
export async function isElectronicInvoice(reader: Reader, orderId: string): Promise<boolean> {
  const { id: companyId, eBillingEnabledAt } = await getCompany(reader);
  if (eBillingEnabledAt === null) {
    return false;
  }
  const { environment } = await reader.getRow('fiscalSettings', companyId);
  if (await findCurrentFiscalDocument(reader, orderId, environment)) {
    return true;
  }
  const invoice = await reader.findRow('orders', orderId);
  return invoice?.kind === 'invoice' && invoice.occurredAt >= eBillingEnabledAt;
}

/** True for a source that must be reported to Hacienda but has no active document in the company's environment. */
export async function needsFiscalDocument(reader: Reader, source: FiscalSourceRow): Promise<boolean> {
  if (source.status === 'voided' || !(await isElectronicInvoice(reader, source.orderId))) {
    return false;
  }
  const { environment } = await reader
    .selectFrom('fiscalSettings')
    .select('environment')
    .executeTakeFirstOrThrow();
  const document = await findCurrentFiscalDocument(reader, source.id, environment);
  return document === null || !isActive(document);
}
