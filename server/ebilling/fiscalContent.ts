import type { Reader } from '@carreta/domain/database/store';
import { DOCUMENT_TYPE_CODES } from '@carreta/domain/ebilling/clave';
import type { CreditNote } from '@carreta/domain/models/creditNote';
import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import type { Order, OrderLineFields } from '@carreta/domain/models/order';
import { parseParty, type Party } from '@carreta/domain/models/party';
import type { Tender } from '@carreta/domain/models/payment';
import { correctLines, parseCorrection } from '@carreta/domain/ebilling/correction';
import { findCurrentFiscalDocument, listFiscalDocuments } from '@carreta/domain/queries/fiscalDocuments';
import { listCreditNoteLines, listDocumentPayments, listOrderLines } from '@carreta/domain/queries/orders';
import { groupBy, sumBy } from '@carreta/domain/utils/collections';
import { REFERENCE_REASONS, REJECTED_DOCUMENT_TYPE_CODE } from './hacienda/codes';

export interface FiscalReference {
  document: Pick<FiscalDocument, 'clave' | 'issuedAt'>;
  documentTypeCode: string;
  code: string;
  reason: string;
}

/** What a document's XML and PDF state. */
export interface FiscalContent
  extends
    Pick<FiscalDocument, 'type' | 'environment' | 'clave' | 'issuedAt'>,
    Pick<Order, 'terms' | 'creditDays'> {
  issuer: Party;
  receiver: Party | null;
  lines: OrderLineFields[];
  /** One per method. Empty on credit terms. */
  payments: Pick<Tender, 'method' | 'amountCents'>[];
  references: FiscalReference[];
}

/** Cash terms need a method also on a credit note and on an invoice with a total of 0. */
async function listPayments(reader: Reader, document: FiscalDocument): Promise<FiscalContent['payments']> {
  const tenders = await listDocumentPayments(reader, document.orderId);
  if (document.type === 'credit_note' || tenders.length === 0) {
    return [{ method: tenders[0]?.method ?? 'cash', amountCents: document.totalCents }];
  }
  return [...groupBy(tenders, (tender) => tender.method)].map(([method, methodTenders]) => ({
    method,
    amountCents: sumBy(methodTenders, (tender) => tender.amountCents),
  }));
}

async function findReplacementReference(
  reader: Reader,
  document: FiscalDocument,
): Promise<FiscalReference | null> {
  const rejectedDocument = (await listFiscalDocuments(reader, document.sourceId))
    .filter(({ status, environment }) => status === 'rejected' && environment === document.environment)
    .at(-1);
  if (!rejectedDocument) {
    return null;
  }
  return {
    document: rejectedDocument,
    documentTypeCode: REJECTED_DOCUMENT_TYPE_CODE,
    ...REFERENCE_REASONS.replacement,
  };
}

function buildInvoiceReference(creditNote: CreditNote, invoiceDocument: FiscalDocument): FiscalReference {
  const { code, reason } = REFERENCE_REASONS[creditNote.kind];
  return {
    document: invoiceDocument,
    documentTypeCode: DOCUMENT_TYPE_CODES[invoiceDocument.type],
    code,
    reason: creditNote.reason === null ? reason : `${reason}: ${creditNote.reason}`,
  };
}

/** A credit note takes its receiver and CABYS codes from the invoice's accepted document, which Hacienda compares it with. */
export async function getFiscalContent(reader: Reader, document: FiscalDocument): Promise<FiscalContent> {
  const { type, environment, clave, issuedAt, sourceId, orderId } = document;
  const order = await reader.getRow('orders', orderId);
  const creditNote = type === 'credit_note' ? await reader.getRow('creditNotes', sourceId) : null;
  const invoiceDocument = creditNote
    ? await findCurrentFiscalDocument(reader, orderId, environment)
    : document;
  const invoiceCorrection = parseCorrection(invoiceDocument);
  const lines: OrderLineFields[] = await (creditNote ? listCreditNoteLines : listOrderLines)(
    reader,
    sourceId,
  );
  const references = [
    creditNote && invoiceDocument && buildInvoiceReference(creditNote, invoiceDocument),
    await findReplacementReference(reader, document),
  ];
  return {
    type,
    environment,
    clave,
    issuedAt,
    terms: order.terms,
    creditDays: order.creditDays,
    issuer: parseCorrection(document)?.issuer ?? invoiceCorrection?.issuer ?? parseParty(order.issuer),
    receiver: invoiceCorrection?.receiver ?? (order.receiver === null ? null : parseParty(order.receiver)),
    lines: correctLines(lines, invoiceCorrection),
    payments: order.terms === 'cash' ? await listPayments(reader, document) : [],
    references: references.filter((reference) => reference !== null),
  };
}
