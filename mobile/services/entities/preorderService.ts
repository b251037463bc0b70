import {
  cancelPreorderCommand,
  createPreorderCommand,
  updatePreorderCommand,
} from '@carreta/domain/commands/sales/preorders';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { createSuccess, type Result } from '@carreta/domain/models/result';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import type { DraftLine } from '@carreta/domain/rules/orderPricing';
import { buildIssuer, buildReceiver } from '@carreta/domain/rules/parties';
import { getCurrentOrigin } from '../queries/documentOrigin';
import { deleteOrderDraft, priceOrderDraft, type OrderDraftError } from './orderDrafts';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

interface PreorderInput {
  customerId: string;
  lines: DraftLine[];
  deliveryDate: BusinessDate;
  /** The pre-order to edit. Its products keep their quoted prices. */
  preorderId?: string;
  note?: string | null;
}

/** Creates or edits a pre-order, deletes its draft and returns its id. issueInvoice converts it. */
export function savePreorder(
  session: Session,
  input: PreorderInput,
): Promise<Result<string, OrderDraftError>> {
  return runTransaction(session, async (transaction) => {
    const { reader, user, company } = transaction;
    const { customerId, preorderId = null, deliveryDate, note = null } = input;
    const customer = await reader.getRow('customers', customerId);
    const lines = await priceOrderDraft(transaction, {
      customer,
      preorderId,
      stock: null,
      lines: input.lines,
    });
    if (!lines.ok) {
      return lines;
    }

    const content = { id: preorderId ?? transaction.createId(), lines: lines.value, deliveryDate, note };
    const summary = { name: customer.name, amountCents: calculateTotals(lines.value).totalCents };
    if (preorderId === null) {
      const number = await takeDocumentNumber(transaction, 'preorder');
      const origin = await getCurrentOrigin(reader, user.id);
      await submitCommand(
        transaction,
        createPreorderCommand,
        {
          ...content,
          number,
          customerId,
          origin,
          issuer: buildIssuer(company),
          receiver: buildReceiver(customer),
        },
        { subject: 'preorder', number, ...summary },
      );
    } else {
      const { number } = await reader.getRow('orders', preorderId);
      await submitCommand(transaction, updatePreorderCommand, content, {
        subject: 'preorder',
        number,
        ...summary,
      });
      // An unfinished conversion holds the quantities from before this edit.
      await deleteOrderDraft(transaction, { kind: 'invoice', customerId, preorderId });
    }
    await deleteOrderDraft(transaction, { kind: 'preorder', customerId, preorderId: input.preorderId });
    return createSuccess(content.id);
  });
}

export function cancelPreorder(session: Session, id: string, reason: string): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { number, customerName } = await transaction.reader.getRow('orders', id);
    await submitCommand(
      transaction,
      cancelPreorderCommand,
      { id, reason },
      { subject: 'void', number, name: customerName },
    );
  });
}
