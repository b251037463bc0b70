import {
  findCertificateWarning,
  isOverdue,
  isPending,
  type CertificateWarning,
} from '@carreta/domain/ebilling/status';
import { findCustomerIssue, findLineIssue, type FiscalIssue } from '@carreta/domain/ebilling/validation';
import type { EBillingSettings } from '@carreta/domain/models/eBillingSettings';
import type { FiscalDocument, FiscalSource } from '@carreta/domain/models/fiscalDocument';
import { getCompany } from '@carreta/domain/queries/company';
import {
  findCurrentFiscalDocument,
  getFiscalSourceRow,
  listFiscalDocuments,
  needsFiscalDocument,
  type FiscalSourceRow,
} from '@carreta/domain/queries/fiscalDocuments';
import type { Session } from '../session/session';

export async function findEBillingSettings({ reader }: Session): Promise<EBillingSettings | null> {
  return (await reader.selectFrom('fiscalSettings').selectAll().executeTakeFirst()) ?? null;
}

export interface FiscalState {
  source: FiscalSourceRow;
  document: FiscalDocument | null;
  /** The rejected documents that came before it. */
  replacedDocuments: FiscalDocument[];
  needsDocument: boolean;
}

export async function getFiscalState({ reader }: Session, reference: FiscalSource): Promise<FiscalState> {
  const source = await getFiscalSourceRow(reader, reference);
  const document = await findCurrentFiscalDocument(reader, source.id);
  const documents = await listFiscalDocuments(reader, source.id);
  return {
    source,
    document,
    replacedDocuments: documents.filter(({ id, status }) => status === 'rejected' && id !== document?.id),
    needsDocument: await needsFiscalDocument(reader, source),
  };
}

export interface EBillingAlerts {
  /** Documents that need a replacement: rejected, or cancelled while their source stands. */
  rejected: FiscalDocument[];
  /** Still unsent after one business day. */
  overdue: FiscalDocument[];
  /** Not yet overdue, but the latest attempt to send them failed. */
  delayed: FiscalDocument[];
  pendingCount: number;
  certificateWarning: CertificateWarning | null;
  /** Active products that cannot be invoiced for lack of a CABYS code. 0 while e-billing is off. */
  missingCabysCount: number;
}

async function countProductsWithoutCabys({ reader }: Session): Promise<number> {
  const { productCount } = await reader
    .selectFrom('products')
    .select(({ fn }) => fn.countAll<number>().as('productCount'))
    .where('archivedAt', 'is', null)
    .where('cabys', 'is', null)
    .executeTakeFirstOrThrow();
  return productCount;
}

export async function getEBillingAlerts(session: Session): Promise<EBillingAlerts> {
  const { reader, runtime } = session;
  const now = runtime.getTime();
  const { eBillingEnabledAt } = await getCompany(reader);
  const settings = eBillingEnabledAt === null ? null : await findEBillingSettings(session);
  const documents = await reader
    .selectFrom('fiscalDocuments')
    .selectAll()
    .where('resolvedAt', 'is', null)
    .orderBy('issuedAt')
    .execute();
  return {
    // A replacement can be issued only in the active environment.
    rejected: documents.filter(
      (document) => !isPending(document) && document.environment === settings?.environment,
    ),
    overdue: documents.filter((document) => isOverdue(document, now)),
    delayed: documents.filter(
      (document) => document.status === 'queued' && document.reason !== null && !isOverdue(document, now),
    ),
    pendingCount: documents.filter(isPending).length,
    certificateWarning: settings && findCertificateWarning(settings.certificateExpiresAt, now),
    missingCabysCount: settings ? await countProductsWithoutCabys(session) : 0,
  };
}

export type FiscalDocumentFilter = 'all' | 'rejected' | 'pending' | 'accepted';

/** Newest first. The filter "rejected" leaves out the documents that were replaced. */
export function searchFiscalDocuments(
  { reader }: Session,
  filter: FiscalDocumentFilter,
  limit: number,
): Promise<FiscalDocument[]> {
  const all = reader.selectFrom('fiscalDocuments').selectAll().orderBy('issuedAt', 'desc').limit(limit);
  const queries = {
    all,
    rejected: all.where('resolvedAt', 'is', null).where('status', 'in', ['rejected', 'cancelled']),
    pending: all.where('status', 'in', ['queued', 'sent']),
    accepted: all.where('status', '=', 'accepted'),
  };
  return queries[filter].execute();
}

/** The active products and customers that cannot be invoiced electronically. */
export async function listReadinessIssues({ reader }: Session): Promise<FiscalIssue[]> {
  const products = await reader
    .selectFrom('products')
    .select([
      'id as productId',
      'name as productName',
      'price as unitPrice',
      'cabys',
      'taxPercent',
      'taxRateCode',
      'factoryTaxCode',
    ])
    .where('archivedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  const customers = await reader
    .selectFrom('customers')
    .selectAll()
    .where('archivedAt', 'is', null)
    .where('taxIdNumber', 'is not', null)
    .orderBy('searchText')
    .execute();
  return [...products.map(findLineIssue), ...customers.map((customer) => findCustomerIssue(customer))].filter(
    (issue) => issue !== null,
  );
}
