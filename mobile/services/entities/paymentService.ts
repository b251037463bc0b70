import { recordPaymentCommand } from '@carreta/domain/commands/sales/recordPayment';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { listOpenInvoices } from '@carreta/domain/queries/receivables';
import {
  allocateOldestFirst,
  checkPaymentAmount,
  type ExcessPaymentError,
} from '@carreta/domain/rules/allocation';
import { buildTender, type InsufficientTenderError, type TenderInput } from '@carreta/domain/rules/tender';
import { getCurrentOrigin } from './documentOrigin';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export interface PaymentInput extends TenderInput {
  customerId: string;
}

export type PaymentError = ExcessPaymentError | InsufficientTenderError;

/** Returns the payment's id. */
export function recordPayment(session: Session, input: PaymentInput): Promise<Result<string, PaymentError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, PaymentError>> => {
    const { reader, user, company } = transaction;
    const { customerId, amountCents } = input;
    const customer = await reader.getRow('customers', customerId);
    const excessError = checkPaymentAmount(customer.balanceCents, amountCents);
    if (excessError) {
      return createFailure(excessError);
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
        allocations: allocateOldestFirst(await listOpenInvoices(reader, customerId), amountCents),
      },
      { subject: 'payment', number, name: customer.name, amountCents },
    );
    return createSuccess(id);
  });
}
