import { getConsecutivo } from '@carreta/domain/ebilling/clave';
import { parseCorrection } from '@carreta/domain/ebilling/correction';
import { formatLocation } from '@carreta/domain/models/eBillingSettings';
import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import { findCurrentFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import { describeParty, type DocumentContext } from './documentParts';
import type { LabelledValue, PrintDocument } from './printDocument';

/** 58 mm paper has 32 columns, so the 50 characters of a clave take two lines. */
const CLAVE_LINE_LENGTH = 25;

function describeClave(label: string, clave: string): LabelledValue[] {
  return [
    { label, value: clave.slice(0, CLAVE_LINE_LENGTH) },
    { label: '', value: clave.slice(CLAVE_LINE_LENGTH) },
  ];
}

function describeIdentity({ t, formatters }: DocumentContext, document: FiscalDocument): LabelledValue[] {
  const { clave, businessDate, issuedAt } = document;
  const identity = [
    { label: t('eBilling.receipt.consecutivo'), value: getConsecutivo(clave) },
    ...describeClave(t('eBilling.receipt.clave'), clave),
  ];
  const issueTime = {
    label: t('eBilling.print.issuedAt'),
    value: `${formatters.formatFullDate(businessDate)} ${formatters.formatTime(issuedAt)}`,
  };
  // Only a document that was issued after its sale has a date of its own.
  return document.correction === null ? identity : [...identity, issueTime];
}

/** Turns the print of an invoice or credit note into the printed form of its electronic receipt, if it has one. */
export async function addFiscalDetails(
  context: DocumentContext,
  sourceId: string,
  printed: PrintDocument,
): Promise<PrintDocument> {
  const { reader, company, t } = context;
  const document = await findCurrentFiscalDocument(reader, sourceId);
  if (!document || document.status === 'cancelled') {
    return printed;
  }
  const invoiceDocument = await findCurrentFiscalDocument(reader, document.orderId, document.environment);
  const invoiceCorrection = parseCorrection(invoiceDocument);
  const correctedIssuer = (parseCorrection(document) ?? invoiceCorrection)?.issuer;
  const issuer = correctedIssuer ? describeParty(context, correctedIssuer) : printed.issuer;
  const location = formatLocation(await reader.getRow('fiscalSettings', company.id));
  const marks = [
    document.environment === 'sandbox' ? t('eBilling.print.sandboxMark') : null,
    document.status === 'rejected' ? t('eBilling.print.rejectedMark') : null,
  ];
  const reference =
    document.type === 'credit_note' && invoiceDocument
      ? describeClave(t('eBilling.print.reference'), invoiceDocument.clave)
      : [];
  return {
    ...printed,
    title: t(`eBilling.types.${document.type}`),
    marks: [...printed.marks, ...marks.filter((mark) => mark !== null)],
    issuer: {
      ...issuer,
      details: [
        ...issuer.details,
        location,
        t('eBilling.activity', { code: (correctedIssuer ?? company).activityCode }),
      ],
    },
    receiver: invoiceCorrection?.receiver
      ? describeParty(context, invoiceCorrection.receiver)
      : printed.receiver,
    facts: [...describeIdentity(context, document), ...printed.facts, ...reference],
    notes: [...printed.notes, t('eBilling.print.authorization')],
  };
}
