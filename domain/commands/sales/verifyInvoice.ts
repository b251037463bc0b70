import { findUsableOverride } from './creditOverrides';
import { calculateFinancedCents, type InvoicePayload } from './invoicePayload';
import { getOrderOfKind, verifyOrderLines } from './orderDocument';
import { calculateCreditExcessCents } from '../../rules/credit';
import { CommandRejectedError, type CommandContext } from '../command';
import { verifyDocumentOrigin } from '../documentOrigin';

async function verifyCredit(
  context: CommandContext,
  invoice: InvoicePayload,
  customerId: string,
): Promise<void> {
  const customer = await context.store.getRow('customers', customerId);
  const excessCents = calculateCreditExcessCents(customer, calculateFinancedCents(invoice));
  const override = await findUsableOverride(context, invoice);
  if (excessCents > (override?.amountCents ?? 0)) {
    context.flagForReview({
      kind: 'credit_limit_exceeded',
      referenceId: invoice.id,
      referenceNumber: invoice.number,
      customerId,
      amountCents: excessCents,
    });
  }
}

async function verifyConversion(
  context: CommandContext,
  invoice: InvoicePayload,
  preorderId: string,
): Promise<void> {
  const preorder = await getOrderOfKind(context, preorderId, ['preorder']);
  if (preorder.customerId !== invoice.customerId) {
    throw new CommandRejectedError(
      'malformed',
      `pre-order "${preorderId}" does not belong to customer "${invoice.customerId}"`,
    );
  }
  if (preorder.status !== 'open') {
    context.flagForReview({
      kind: 'closed_preorder',
      referenceId: invoice.id,
      referenceNumber: invoice.number,
      customerId: invoice.customerId,
    });
  }
}

/** The customer already holds the paper, so a broken business rule flags the invoice instead of rejecting it. */
export async function verifyInvoice(context: CommandContext, invoice: InvoicePayload): Promise<void> {
  await verifyDocumentOrigin(context, invoice);
  if (invoice.preorderId !== null) {
    await verifyConversion(context, invoice, invoice.preorderId);
  }
  await verifyOrderLines(context, invoice, invoice.preorderId);
  if (invoice.terms === 'credit' && invoice.customerId !== null) {
    await verifyCredit(context, invoice, invoice.customerId);
  }
}
