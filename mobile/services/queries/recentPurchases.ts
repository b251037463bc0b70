import { DISCOUNT_CODES } from '@carreta/domain/models/order';
import type { ProductQuantity } from '@carreta/domain/rules/stockCheck';
import { SUGGESTED_ORDER_INVOICE_COUNT } from '@carreta/domain/rules/suggestedOrder';
import type { Session } from '../session/session';

/** The paid quantities on each of the customer's latest invoices that were not voided or cancelled, newest first. */
export async function listRecentPurchases(
  { reader }: Session,
  customerId: string,
): Promise<ProductQuantity[][]> {
  const cancelledOrderIds = reader
    .selectFrom('creditNotes')
    .select('orderId')
    .where((eb) => eb.and({ customerId, kind: 'cancellation' }))
    .where('status', '!=', 'voided');
  const invoices = await reader
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ customerId, kind: 'invoice' }))
    .where('status', '!=', 'voided')
    .where('id', 'not in', cancelledOrderIds)
    .orderBy('occurredAt', 'desc')
    .orderBy('number', 'desc')
    .limit(SUGGESTED_ORDER_INVOICE_COUNT)
    .execute();
  const orderIds = invoices.map((invoice) => invoice.id);
  const purchases = await reader
    .selectFrom('orderLines')
    .select((eb) => ['orderId', 'productId', eb.fn.sum<number>('quantity').as('quantity')])
    .where('orderId', 'in', orderIds)
    .where((eb) => eb('discountCode', 'is', null).or('discountCode', '!=', DISCOUNT_CODES.bonus))
    .groupBy(['orderId', 'productId'])
    .orderBy((eb) => eb.fn.min('position'))
    .execute();
  return orderIds.map((orderId) => purchases.filter((purchase) => purchase.orderId === orderId));
}
