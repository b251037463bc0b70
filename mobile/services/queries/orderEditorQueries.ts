import type { Customer } from '@carreta/domain/models/customer';
import type { Order } from '@carreta/domain/models/order';
import { getCompany } from '@carreta/domain/queries/company';
import { getOrderPricing, listOrderLines } from '@carreta/domain/queries/orders';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { isOnSale, type DraftLine, type OrderPricing } from '@carreta/domain/rules/orderPricing';
import { buildSuggestedOrder, type SuggestedLine } from '@carreta/domain/rules/suggestedOrder';
import { getCurrentOrigin } from './documentOrigin';
import { listNamedRows, type NamedRow } from './namedRows';
import { findOrderDraft, type OrderTarget } from '../entities/orderDrafts';
import { selectProducts, type ProductFilter } from './productListQueries';
import { listRecentPurchases } from './recentPurchases';
import type { Session } from '../session/session';

export interface OrderCatalog {
  customer: Customer | null;
  pricing: OrderPricing;
}

export interface OrderCatalogSource extends Omit<OrderTarget, 'kind'> {
  truckId: string | null;
  /** The pricing holds only their products. */
  lines: readonly { productId: string }[];
}

export async function getOrderCatalog(
  { reader, runtime }: Session,
  { customerId, preorderId, truckId, lines }: OrderCatalogSource,
): Promise<OrderCatalog> {
  const customer = customerId === null ? null : await reader.getRow('customers', customerId);
  const productIds = lines.map((line) => line.productId);
  const { timeZone } = await getCompany(reader);
  const pricing = await getOrderPricing(reader, {
    products: await reader.findRows('products', productIds),
    customer,
    preorderId: preorderId ?? null,
    stock: truckId === null ? null : await getStockByProductId(reader, truckId),
    businessDate: getBusinessDate(runtime.getTime(), timeZone),
  });
  return { customer, pricing };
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

interface CatalogSummary {
  hasProducts: boolean;
  hasPhotos: boolean;
  /** The products on the truck or, without a truck, every product on sale. */
  availableFilter: ProductFilter;
  /** Of the available products, with null for those without a category. */
  availableCategoryIds: (string | null)[];
}

async function getCatalogSummary({ reader }: Session, truckId: string | null): Promise<CatalogSummary> {
  const { productCount, photoCount } = await selectProducts(reader, { scope: 'active', locationId: null })
    .select(({ fn }) => [
      fn.countAll<number>().as('productCount'),
      fn.count<number>('photoId').as('photoCount'),
    ])
    .executeTakeFirstOrThrow();
  const availableFilter: ProductFilter = {
    scope: truckId === null ? 'active' : 'activeAndAvailable',
    locationId: truckId,
  };
  const categories = await selectProducts(reader, availableFilter).select('categoryId').distinct().execute();
  return {
    hasProducts: productCount > 0,
    hasPhotos: photoCount > 0,
    availableFilter,
    availableCategoryIds: categories.map(({ categoryId }) => categoryId),
  };
}

export interface OrderEditorData extends OrderCatalog, CatalogSummary, TruckChoice {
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
  const preorder = target.preorderId ? await reader.getRow('orders', target.preorderId) : null;
  const preorderLines = preorder ? await listOrderLines(reader, preorder.id) : [];
  const draftLines = await findOrderDraft(session, target);
  const invoices =
    target.customerId === null || preorder ? [] : await listRecentPurchases(session, target.customerId);
  const catalog = await getOrderCatalog(session, {
    ...target,
    truckId: truck.truckId,
    lines: [...preorderLines, ...(draftLines ?? []), ...invoices.flat()],
  });
  const isLineOnSale = (line: DraftLine): boolean => isOnSale(catalog.pricing, line.productId);
  const originalLines = [...catalog.pricing.quotedLines.values()]
    .map(({ productId, quantity, discountPercent }) => ({ productId, quantity, discountPercent }))
    .filter(isLineOnSale);
  return {
    ...catalog,
    ...truck,
    ...(await getCatalogSummary(session, truck.truckId)),
    target,
    preorder,
    originalLines,
    initialLines: draftLines?.filter(isLineOnSale) ?? originalLines,
    suggestedLines: buildSuggestedOrder({ invoices, pricing: catalog.pricing }),
  };
}
