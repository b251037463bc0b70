import Big from 'big.js';
import { z } from 'zod';
import { documentOriginSchema } from '../../models/document';
import { orderLineFieldsSchema, type Order, type OrderLine } from '../../models/order';
import { partySchema } from '../../models/party';
import { documentNumberSchema, idSchema, MAX_LINES_PER_DOCUMENT, noteSchema } from '../../models/primitives';
import { getOrderPricing } from '../../queries/orders';
import { getRequiredValue } from '../../utils/collections';
import { calculateTotals, hasCorrectAmounts } from '../../rules/lineAmounts';
import { checkLineDiscount, convertToDraftLine, getUnitPrice } from '../../rules/orderPricing';
import { findUnjustifiedPromotionLine } from '../../rules/promotionChecks';
import { CommandRejectedError, type CommandContext } from '../command';
import { buildDocumentHeader } from '../documentOrigin';

/** What the payloads of an invoice and a pre-order share. */
export const orderDocumentSchema = z.strictObject({
  id: idSchema,
  number: documentNumberSchema,
  customerId: idSchema.nullable(),
  origin: documentOriginSchema,
  issuer: partySchema,
  receiver: partySchema.nullable(),
  lines: z.array(orderLineFieldsSchema).min(1).max(MAX_LINES_PER_DOCUMENT),
  note: noteSchema.nullable(),
});
type OrderDocument = z.infer<typeof orderDocumentSchema>;

type OrderTerms = Pick<
  Order,
  'kind' | 'status' | 'terms' | 'balanceDueCents' | 'creditDays' | 'dueDate' | 'deliveryDate' | 'preorderId'
>;

export function buildOrderRow(context: CommandContext, document: OrderDocument, terms: OrderTerms): Order {
  const { id, number, customerId, issuer, receiver, note } = document;
  return {
    id,
    number,
    customerId,
    customerName: receiver && (receiver.tradeName ?? receiver.name),
    issuer: JSON.stringify(issuer),
    receiver: receiver && JSON.stringify(receiver),
    exchangeRate: '1',
    ...buildDocumentHeader(context, document.origin),
    ...calculateTotals(document.lines),
    ...terms,
    note,
    voidedAt: null,
    voidReason: null,
  };
}

export function buildOrderLineRows({ id, lines }: Pick<OrderDocument, 'id' | 'lines'>): OrderLine[] {
  return lines.map((line, position) => ({
    ...line,
    id: `${id}:${position}`,
    orderId: id,
    position,
    returnedQuantity: 0,
    creditedCents: 0,
  }));
}

/** Rejects a command that names an order of another kind. */
export async function getOrderOfKind(
  { store }: CommandContext,
  orderId: string,
  kinds: readonly Order['kind'][],
): Promise<Order> {
  const order = await store.getRow('orders', orderId);
  if (!kinds.includes(order.kind)) {
    throw new CommandRejectedError(
      'malformed',
      `order "${orderId}" has kind "${order.kind}", expected ${kinds.join(' or ')}`,
    );
  }
  return order;
}

/**
 * Flags wrong amounts, outdated prices, excessive discounts and unjustified promotions. The lines of
 * preorderId count as quoted.
 */
export async function verifyOrderLines(
  { store, user, businessDate, flagForReview }: CommandContext,
  { id, number, customerId, lines }: Pick<OrderDocument, 'id' | 'number' | 'customerId' | 'lines'>,
  preorderId: string | null,
): Promise<void> {
  const products = await store.getRows(
    'products',
    lines.map((line) => line.productId),
  );
  const customer = customerId === null ? null : await store.getRow('customers', customerId);
  const pricing = await getOrderPricing(store, {
    products,
    customer,
    preorderId,
    stock: null,
    businessDate,
  });
  const reference = { referenceId: id, referenceNumber: number, customerId };

  const miscalculatedLine = lines.find((line) => !hasCorrectAmounts(line));
  if (miscalculatedLine) {
    flagForReview({ kind: 'arithmetic_mismatch', ...reference, productId: miscalculatedLine.productId });
  }

  const staleLine = lines.find((line) => {
    const product = getRequiredValue(products, line.productId);
    return (
      !new Big(line.unitPrice).eq(getUnitPrice(pricing, product)) ||
      !new Big(line.taxPercent).eq(product.taxPercent)
    );
  });
  if (staleLine) {
    flagForReview({ kind: 'stale_price', ...reference, productId: staleLine.productId });
  }

  const discountedLine = lines.find((line) => checkLineDiscount(pricing, user, convertToDraftLine(line)));
  if (discountedLine) {
    flagForReview({ kind: 'discount_limit_exceeded', ...reference, productId: discountedLine.productId });
  }

  const promotedLine = findUnjustifiedPromotionLine(pricing, lines);
  if (promotedLine) {
    flagForReview({ kind: 'unjustified_promotion', ...reference, productId: promotedLine.productId });
  }
}
