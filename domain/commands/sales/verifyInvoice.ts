import Big from 'big.js';
import { calculateFinancedCents, type InvoicePayload } from './invoicePayload';
import { getPriceOverrides } from '../../queries/prices';
import { getRequiredValue } from '../../rules/collections';
import { checkCreditLimit } from '../../rules/credit';
import { hasCorrectAmounts } from '../../rules/lineAmounts';
import { checkDiscountLimit } from '../../rules/orderLines';
import type { CommandContext } from '../command';
import { verifyDocumentOrigin } from '../documentOrigin';

/** The customer already holds the paper, so a broken business rule flags the invoice instead of rejecting it. */
export async function verifyInvoice(context: CommandContext, invoice: InvoicePayload): Promise<void> {
  const { store, user, flagForReview } = context;
  await verifyDocumentOrigin(context, invoice);
  const products = await store.getRows(
    'products',
    invoice.lines.map((line) => line.productId),
  );
  const customer = invoice.customerId === null ? null : await store.getRow('customers', invoice.customerId);
  const priceOverrides = await getPriceOverrides(store, customer?.priceListId ?? null);
  const reference = {
    referenceId: invoice.id,
    referenceNumber: invoice.number,
    customerId: invoice.customerId,
  };

  const miscalculatedLine = invoice.lines.find((line) => !hasCorrectAmounts(line));
  if (miscalculatedLine) {
    flagForReview({ kind: 'arithmetic_mismatch', ...reference, productId: miscalculatedLine.productId });
  }

  const staleLine = invoice.lines.find((line) => {
    const product = getRequiredValue(products, line.productId);
    const currentPrice = priceOverrides.get(product.id) ?? product.price;
    return !new Big(line.unitPrice).eq(currentPrice) || !new Big(line.taxPercent).eq(product.taxPercent);
  });
  if (staleLine) {
    flagForReview({ kind: 'stale_price', ...reference, productId: staleLine.productId });
  }

  const discountedLine = invoice.lines.find((line) => checkDiscountLimit(user, line.discountPercent));
  if (discountedLine) {
    flagForReview({ kind: 'discount_limit_exceeded', ...reference, productId: discountedLine.productId });
  }

  const financedCents = calculateFinancedCents(invoice);
  const creditError =
    customer && invoice.terms === 'credit' ? checkCreditLimit(customer, financedCents) : null;
  if (creditError) {
    flagForReview({
      kind: 'credit_limit_exceeded',
      ...reference,
      amountCents: financedCents - creditError.availableCents,
    });
  }
}
