import { cancelFiscalDocumentEndpoint } from '@carreta/domain/api/eBilling';
import {
  applyCreditNoteCommand,
  refundCreditNoteCommand,
} from '@carreta/domain/commands/sales/settleCreditNote';
import { voidCreditNoteCommand } from '@carreta/domain/commands/sales/voidCreditNote';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { findCurrentFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import { listOpenInvoices } from '@carreta/domain/queries/receivables';
import { allocateOldestFirst, calculateApplicableCents } from '@carreta/domain/rules/allocation';
import { canVoidDocument } from '@carreta/domain/rules/reversals';
import { roundCash } from '@carreta/domain/rules/tender';
import { getCurrentOrigin } from '../queries/documentOrigin';
import type { VoidError } from './invoiceService';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand } from '../commands/transaction';
import { catchRefusal } from '../http/catchRefusal';
import type { Session } from '../session/session';

export interface ExcessCreditError {
  code: 'amount_exceeds_credit';
  maximumCents: number;
}

interface CreditApplication {
  creditNoteId: string;
  /** Without it, the credit goes to the customer's balance, oldest invoice first. */
  orderId?: string | null;
  /** Without it, as much as possible is applied. */
  amountCents?: number;
}

/** Returns the applied amount in cents. */
export function applyCreditNote(
  session: Session,
  input: CreditApplication,
): Promise<Result<number, ExcessCreditError>> {
  return runTransaction(session, async (transaction): Promise<Result<number, ExcessCreditError>> => {
    const { reader } = transaction;
    const { id, number, customerId, customerName, remainingCents } = await reader.getRow(
      'creditNotes',
      input.creditNoteId,
    );
    const openInvoices = customerId === null ? [] : await listOpenInvoices(reader, customerId);
    const invoices = openInvoices.filter((invoice) => !input.orderId || invoice.id === input.orderId);
    const maximumCents = calculateApplicableCents(invoices, remainingCents);
    const { amountCents = maximumCents } = input;
    if (maximumCents === 0 || amountCents > maximumCents) {
      return createFailure({ code: 'amount_exceeds_credit', maximumCents });
    }
    await submitCommand(
      transaction,
      applyCreditNoteCommand,
      { id, allocations: allocateOldestFirst(invoices, amountCents) },
      { subject: 'creditNote', number, name: customerName, amountCents },
    );
    return createSuccess(amountCents);
  });
}

/** Pays out amountCents, by default all that is left, in cash. Returns the refund's payment id. */
export function refundCreditNote(
  session: Session,
  input: { creditNoteId: string; amountCents?: number },
): Promise<Result<string, ExcessCreditError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, ExcessCreditError>> => {
    const { reader, user, company } = transaction;
    const { customerName, remainingCents } = await reader.getRow('creditNotes', input.creditNoteId);
    const { creditNoteId, amountCents = remainingCents } = input;
    if (remainingCents === 0 || amountCents > remainingCents) {
      return createFailure({ code: 'amount_exceeds_credit', maximumCents: remainingCents });
    }
    const id = transaction.createId();
    const number = await takeDocumentNumber(transaction, 'payment');
    const roundingCents = roundCash(amountCents, company.cashRoundingCents) - amountCents;
    await submitCommand(
      transaction,
      refundCreditNoteCommand,
      {
        id,
        number,
        creditNoteId,
        origin: await getCurrentOrigin(reader, user.id),
        tender: { method: 'cash', amountCents, reference: null, roundingCents, changeCents: 0 },
      },
      { subject: 'refund', number, name: customerName, amountCents },
    );
    return createSuccess(id);
  });
}

/** A note with a clave needs a connection, because only the server knows whether it was sent. */
export async function voidCreditNote(
  session: Session,
  id: string,
  reason: string,
): Promise<Result<null, VoidError>> {
  if (await findCurrentFiscalDocument(session.reader, id)) {
    const cancellation = await catchRefusal(session.api.sendRequest(cancelFiscalDocumentEndpoint, { id }), [
      'already_sent',
      'not_found',
    ]);
    if (!cancellation.ok) {
      return createFailure({ code: cancellation.error === 'not_found' ? 'not_synced' : cancellation.error });
    }
  }
  return runTransaction(session, async (transaction): Promise<Result<null, VoidError>> => {
    const creditNote = await transaction.reader.getRow('creditNotes', id);
    if (!canVoidDocument(transaction.user, creditNote, transaction.businessDate)) {
      return createFailure({ code: 'void_not_allowed' });
    }
    await submitCommand(
      transaction,
      voidCreditNoteCommand,
      { id, reason },
      {
        subject: 'void',
        number: creditNote.number,
        name: creditNote.customerName,
        amountCents: creditNote.totalCents,
      },
    );
    return createSuccess(null);
  });
}
