import { recordPaymentCommand } from '@carreta/domain/commands/sales/recordPayment';
import { reversePaymentCommand } from '@carreta/domain/commands/sales/reversePayment';
import type { InvoiceAllocation } from '@carreta/domain/models/payment';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { listOpenInvoices } from '@carreta/domain/queries/receivables';
import {
  allocateOldestFirst,
  checkAllocations,
  checkPaymentAmount,
  type AllocationError,
  type ExcessPaymentError,
} from '@carreta/domain/rules/allocation';
import { buildTender, type InsufficientTenderError, type TenderInput } from '@carreta/domain/rules/tender';
import { getCurrentOrigin } from '../queries/documentOrigin';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export interface PaymentInput extends TenderInput {
  customerId: string;
  /** Without them, the amount is applied to the oldest invoices first. */
  allocations?: InvoiceAllocation[];
}

export type PaymentError = ExcessPaymentError | AllocationError | InsufficientTenderError;

/** Returns the payment's id. */
export function recordPayment(session: Session, input: PaymentInput): Promise<Result<string, PaymentError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, PaymentError>> => {
    const { reader, user, company } = transaction;
    const { customerId, amountCents } = input;
    const customer = await reader.getRow('customers', customerId);
    const invoices = await listOpenInvoices(reader, customerId);
    const allocations = input.allocations ?? allocateOldestFirst(invoices, amountCents);
    const error =
      checkPaymentAmount(customer.balanceCents, amountCents) ??
      checkAllocations(invoices, allocations, amountCents);
    if (error) {
      return createFailure(error);
    }
    const tender = buildTender(input, company.cashRoundingCents);
    if (!tender.ok) {
      return tender;
    }

    const id = transaction.createId();
    const number = await takeDocumentNumber(transaction, 'payment');
    await submitCommand(
      transaction,
      recordPaymentCommand,
      {
        id,
        number,
        customerId,
        customerName: customer.name,
        origin: await getCurrentOrigin(reader, user.id),
        tender: tender.value,
        allocations,
      },
      { subject: 'payment', number, name: customer.name, amountCents },
    );
    return createSuccess(id);
  });
}

/** Reopens the invoices that the payment had paid. */
export function reversePayment(session: Session, id: string, reason: string): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { number, customerName, amountCents } = await transaction.reader.getRow('payments', id);
    await submitCommand(
      transaction,
      reversePaymentCommand,
      { id, reason },
      { subject: 'void', number, name: customerName, amountCents },
    );
  });
}
