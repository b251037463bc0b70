import { issueCreditNoteCommand } from '@carreta/domain/commands/sales/issueCreditNote';
import { listFiscalIssues, type FiscalValidationError } from '@carreta/domain/ebilling/validation';
import type { CreditNote } from '@carreta/domain/models/creditNote';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { isElectronicInvoice } from '@carreta/domain/queries/fiscalDocuments';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import {
  getReturnableQuantity,
  priceReturnLines,
  type ExcessReturnError,
  type ReturnLineInput,
} from '@carreta/domain/rules/returns';
import { canVoidDocument } from '@carreta/domain/rules/reversals';
import { getCurrentOrigin } from '../queries/documentOrigin';
import type { VoidError } from './invoiceService';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand, type Transaction } from '../commands/transaction';
import { takeFiscalIdentity } from '../eBilling/fiscalIdentity';
import type { Session } from '../session/session';

interface ReturnInput {
  orderId: string;
  /** Lines with a quantity of 0 are ignored. */
  lines: ReturnLineInput[];
  reason?: string | null;
}

export type ReturnError = ExcessReturnError | FiscalValidationError | { code: 'nothing_to_return' };

async function issueCreditNote(
  transaction: Transaction,
  kind: CreditNote['kind'],
  { orderId, lines: inputLines, reason = null }: ReturnInput,
): Promise<Result<string, ReturnError>> {
  const { reader, user, company } = transaction;
  const invoice = await reader.getRow('orders', orderId);
  const returnedLines = inputLines.filter((line) => line.quantity > 0);
  if (
    invoice.kind !== 'invoice' ||
    invoice.status === 'voided' ||
    invoice.truckId === null ||
    returnedLines.length === 0
  ) {
    return createFailure({ code: 'nothing_to_return' });
  }
  const lines = priceReturnLines(await listOrderLines(reader, orderId), returnedLines);
  if (!lines.ok) {
    return lines;
  }
  const isElectronic = await isElectronicInvoice(reader, orderId);
  // The note repeats the invoice's receiver and products, so only the issuer needs checking.
  const issues = isElectronic ? listFiscalIssues({ company, customer: null, lines: [] }) : [];
  if (issues.length > 0) {
    return createFailure({ code: 'invalid_fiscal_data', issues });
  }

  // Returned goods enter the truck of whoever takes them back. Cancelled goods never left the invoice's truck.
  const origin = await getCurrentOrigin(reader, user.id);
  const truckId = kind === 'return' ? (origin.truckId ?? invoice.truckId) : invoice.truckId;
  const id = transaction.createId();
  const number = await takeDocumentNumber(transaction, 'creditNote');
  const fiscalIdentity = isElectronic ? await takeFiscalIdentity(transaction, 'credit_note') : undefined;
  await submitCommand(
    transaction,
    issueCreditNoteCommand,
    { id, number, kind, orderId, origin: { ...origin, truckId }, lines: lines.value, reason, fiscalIdentity },
    {
      subject: 'creditNote',
      number,
      name: invoice.customerName,
      amountCents: calculateTotals(lines.value).totalCents,
    },
  );
  return createSuccess(id);
}

/** Returns the id of the new, open credit note. */
export function recordReturn(session: Session, input: ReturnInput): Promise<Result<string, ReturnError>> {
  return runTransaction(session, (transaction) => issueCreditNote(transaction, 'return', input));
}

/**
 * Reverses all that is left of an invoice with a credit note, and returns the note's id. The note settles
 * the invoice's amount due; what the customer has already paid stays open on it, to refund or apply.
 */
export function cancelInvoiceByCreditNote(
  session: Session,
  orderId: string,
  reason: string,
): Promise<Result<string, ReturnError | VoidError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, ReturnError | VoidError>> => {
    const { reader, user, businessDate } = transaction;
    if (!canVoidDocument(user, await reader.getRow('orders', orderId), businessDate)) {
      return createFailure({ code: 'void_not_allowed' });
    }
    const lines = (await listOrderLines(reader, orderId)).map((line): ReturnLineInput => ({
      orderLineId: line.id,
      condition: 'resaleable',
      quantity: getReturnableQuantity(line),
    }));
    return issueCreditNote(transaction, 'cancellation', { orderId, lines, reason });
  });
}
