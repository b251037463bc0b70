import type { Customer } from '@carreta/domain/models/customer';
import type { Order } from '@carreta/domain/models/order';
import type { Product } from '@carreta/domain/models/product';
import { getCompany } from '@carreta/domain/queries/company';
import { getOrderPricing } from '@carreta/domain/queries/orders';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { indexById } from '@carreta/domain/utils/collections';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import type { DraftLine, OrderPricing } from '@carreta/domain/rules/orderPricing';
import { buildSuggestedOrder, type SuggestedLine } from '@carreta/domain/rules/suggestedOrder';
import { getCurrentOrigin } from './documentOrigin';
import { listNamedRows, type NamedRow } from './namedRows';
import { findOrderDraft, type OrderTarget } from '../entities/orderDrafts';
import { listRecentPurchases } from './recentPurchases';
import type { Session } from '../session/session';

export interface OrderCatalog {
  customer: Customer | null;
  /** Every product on sale, by name. */
  products: Product[];
  pricing: OrderPricing;
}

export interface OrderCatalogSource extends Omit<OrderTarget, 'kind'> {
  truckId: string | null;
}

export async function getOrderCatalog(
  { reader, runtime }: Session,
  { customerId, preorderId, truckId }: OrderCatalogSource,
): Promise<OrderCatalog> {
  const customer = customerId === null ? null : await reader.getRow('customers', customerId);
  const products = await reader
    .selectFrom('products')
    .selectAll()
    .where('archivedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  const { timeZone } = await getCompany(reader);
  const pricing = await getOrderPricing(reader, {
    products: indexById(products),
    customer,
    preorderId: preorderId ?? null,
    stock: truckId === null ? null : await getStockByProductId(reader, truckId),
    businessDate: getBusinessDate(runtime.getTime(), timeZone),
  });
  return { customer, products, pricing };
}

interface TruckChoice {
  /** Null when the user has no truck, or has yet to pick one. */
  truckId: string | null;
  /** Empty unless the user is an administrator without a truck of their own, in a company with several. */
  selectableTrucks: NamedRow[];
}

export async function resolveTruck(session: Session, pickedTruckId: string | null): Promise<TruckChoice> {
  const { truckId } = await getCurrentOrigin(session.reader, session.userId);
  const { role } = await session.reader.getRow('users', session.userId);
  if (truckId !== null || role !== 'admin') {
    return { truckId, selectableTrucks: [] };
  }
  const trucks = await listNamedRows(session, 'trucks');
  return trucks.length > 1
    ? { truckId: pickedTruckId, selectableTrucks: trucks }
    : { truckId: trucks[0]?.id ?? null, selectableTrucks: [] };
}

export interface OrderEditorData extends OrderCatalog, TruckChoice {
  target: OrderTarget;
  preorder: Order | null;
  /** The pre-order's lines, or none: what discarding the draft returns to. */
  originalLines: DraftLine[];
  /** The stored draft, or else originalLines. */
  initialLines: DraftLine[];
  /** Empty for a walk-in sale, and when the order starts from a pre-order. */
  suggestedLines: SuggestedLine[];
}

export async function getOrderEditorData(
  session: Session,
  target: OrderTarget,
  pickedTruckId: string | null,
): Promise<OrderEditorData> {
  const { reader } = session;
  const truck =
    target.kind === 'invoice'
      ? await resolveTruck(session, pickedTruckId)
      : { truckId: null, selectableTrucks: [] };
  const catalog = await getOrderCatalog(session, { ...target, truckId: truck.truckId });
  const preorder = target.preorderId ? await reader.getRow('orders', target.preorderId) : null;
  const isOnSale = (line: DraftLine): boolean => catalog.pricing.products.has(line.productId);
  const originalLines = [...catalog.pricing.quotedLines.values()]
    .map(({ productId, quantity, discountPercent }) => ({ productId, quantity, discountPercent }))
    .filter(isOnSale);
  const invoices =
    target.customerId === null || preorder ? [] : await listRecentPurchases(session, target.customerId);
  return {
    ...catalog,
    ...truck,
    target,
    preorder,
    originalLines,
    initialLines: (await findOrderDraft(session, target))?.filter(isOnSale) ?? originalLines,
    suggestedLines: buildSuggestedOrder({ invoices, pricing: catalog.pricing }),
  };
}
