import type { Customer } from '@carreta/domain/models/customer';
import type { OrderLineFields } from '@carreta/domain/models/order';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { getOrderPricing } from '@carreta/domain/queries/orders';
import type { DiscountLimitError } from '@carreta/domain/rules/orderLines';
import {
  checkLineDiscount,
  checkOrderSize,
  draftLineSchema,
  priceOrderLines,
  type DraftLine,
  type OrderPricing,
  type OrderSizeError,
} from '@carreta/domain/rules/orderPricing';
import { z } from 'zod';
import type { Transaction } from '../commands/transaction';
import { deleteDraft, findDraft, saveDraft } from '../database/drafts';
import type { Session } from '../session/session';

/** What an order editor works on. Each target has one draft. */
export interface OrderTarget {
  kind: 'invoice' | 'preorder';
  /** Null for a walk-in sale. */
  customerId: string | null;
  /** The pre-order that is being edited or converted. */
  preorderId?: string;
}

const orderDraftSchema = z.object({ lines: z.array(draftLineSchema) });

function getDraftKey({ kind, customerId, preorderId }: OrderTarget): string {
  return `order:${kind}:${customerId ?? 'walk-in'}:${preorderId ?? 'new'}`;
}

export async function findOrderDraft(
  { database }: Session,
  target: OrderTarget,
): Promise<DraftLine[] | null> {
  return (await findDraft(database, getDraftKey(target), orderDraftSchema))?.lines ?? null;
}

export function deleteOrderDraft({ database }: Session | Transaction, target: OrderTarget): Promise<void> {
  return deleteDraft(database, getDraftKey(target));
}

export function saveOrderDraft(
  session: Session,
  target: OrderTarget,
  lines: readonly DraftLine[],
): Promise<void> {
  return lines.length === 0
    ? deleteOrderDraft(session, target)
    : saveDraft(session.database, getDraftKey(target), { lines });
}

export type OrderDraftError =
  | OrderSizeError
  | DiscountLimitError
  | { code: 'product_archived'; productName: string }
  | { code: 'preorder_closed' };

interface OrderDraft extends Pick<OrderPricing, 'stock'> {
  customer: Customer | null;
  preorderId: string | null;
  lines: readonly DraftLine[];
}

/** Prices a draft for saving, with the checks that invoices and pre-orders share. */
export async function priceOrderDraft(
  { reader, user, businessDate }: Transaction,
  { customer, preorderId, stock, lines }: OrderDraft,
): Promise<Result<OrderLineFields[], OrderDraftError>> {
  if (preorderId !== null && (await reader.getRow('orders', preorderId)).status !== 'open') {
    return createFailure({ code: 'preorder_closed' });
  }
  const products = await reader.getRows(
    'products',
    lines.map((line) => line.productId),
  );
  const archivedProduct = [...products.values()].find((product) => product.archivedAt !== null);
  if (archivedProduct) {
    return createFailure({ code: 'product_archived', productName: archivedProduct.name });
  }
  const pricing = await getOrderPricing(reader, { products, customer, preorderId, stock, businessDate });
  const pricedLines = priceOrderLines(pricing, lines);
  const discountError = lines.map((line) => checkLineDiscount(pricing, user, line)).find(Boolean);
  const error = checkOrderSize(pricedLines) ?? discountError;
  return error ? createFailure(error) : createSuccess(pricedLines);
}
