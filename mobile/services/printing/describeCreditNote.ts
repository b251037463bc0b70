import { listCreditNoteLines } from '@carreta/domain/queries/orders';
import { buildIssuer } from '@carreta/domain/rules/parties';
import { addFiscalDetails } from './addFiscalDetails';
import { describeOrderParties } from './describeOrder';
import {
  describeLines,
  describeOrigin,
  describeParty,
  describeTotals,
  type DocumentContext,
} from './documentParts';
import type { PrintDocument } from './printDocument';

export async function describeCreditNote(
  context: DocumentContext,
  creditNoteId: string,
): Promise<PrintDocument> {
  const { reader, company, t } = context;
  const note = await reader.getRow('creditNotes', creditNoteId);
  const lines = await listCreditNoteLines(reader, creditNoteId);
  // The invoice may be older than the phone's history.
  const invoice = await reader.findRow('orders', note.orderId);
  const parties = invoice
    ? describeOrderParties(context, invoice)
    : {
        issuer: describeParty(context, buildIssuer(company)),
        receiver: note.customerName === null ? null : { name: note.customerName, details: [] },
      };
  const labelledLines = lines.map((line) =>
    line.condition === 'damaged'
      ? { ...line, productName: t('printing.damagedProduct', { name: line.productName }) }
      : line,
  );
  return addFiscalDetails(context, creditNoteId, {
    title: t('printing.titles.creditNote'),
    number: note.number,
    marks: note.status === 'voided' ? [t('printing.voidMark')] : [],
    ...parties,
    facts: [
      ...(await describeOrigin(context, note)),
      { label: t('printing.titles.invoice'), value: note.orderNumber },
    ],
    tables: [describeLines(context, labelledLines)],
    totals: describeTotals(context, note, lines),
    notes: note.reason === null ? [] : [note.reason],
    signatureLabel: t('printing.customerSignature'),
  });
}
