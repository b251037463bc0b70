import type { Reader } from '@carreta/domain/database/store';
import type { CreditOverride } from '@carreta/domain/models/creditOverride';
import type { Customer } from '@carreta/domain/models/customer';
import type { OrderLine } from '@carreta/domain/models/order';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { ReviewItem } from '@carreta/domain/models/reviewItem';
import { getPriceOverrides } from '@carreta/domain/queries/prices';
import { findName } from './assignmentNames';
import type { Session } from '../session/session';

export type ReviewStatus = 'open' | 'resolved';

/** A document that has a detail screen. */
export type LinkedDocumentType = 'invoice' | 'preorder' | 'payment' | 'creditNote' | 'expense' | 'settlement';

/** A flagged order line beside the price and discount limit that apply now. */
interface LinePricing extends Pick<OrderLine, 'unitPrice' | 'discountPercent'> {
  currentPrice: Decimal;
  maxDiscountPercent: Decimal;
}

export interface FlagEntry extends ReviewItem {
  type: 'flag';
  userName: string | null;
  resolverName: string | null;
  customerName: string | null;
  productName: string | null;
  truckName: string | null;
  warehouseName: string | null;
  routeName: string | null;
  /** Null when referenceId is not a document on this phone. */
  documentType: LinkedDocumentType | null;
  pricing: LinePricing | null;
}

export interface OverrideEntry extends CreditOverride {
  type: 'override';
  customer: Customer;
  userName: string | null;
  resolverName: string | null;
}

export type ReviewEntry = FlagEntry | OverrideEntry;

const DOCUMENT_TABLES = [
  ['payments', 'payment'],
  ['creditNotes', 'creditNote'],
  ['expenses', 'expense'],
  ['routeSettlements', 'settlement'],
] as const;

async function findDocumentType(reader: Reader, id: string): Promise<LinkedDocumentType | null> {
  const order = await reader.findRow('orders', id);
  if (order) {
    return order.kind === 'preorder' ? 'preorder' : 'invoice';
  }
  for (const [table, type] of DOCUMENT_TABLES) {
    if (await reader.findRow(table, id)) {
      return type;
    }
  }
  return null;
}

async function findLinePricing(reader: Reader, item: ReviewItem): Promise<LinePricing | null> {
  const line = await reader
    .selectFrom('orderLines')
    .select(['productId', 'unitPrice', 'discountPercent'])
    .where('orderId', '=', item.referenceId)
    .where('productId', '=', item.productId)
    .executeTakeFirst();
  if (!line) {
    return null;
  }
  const customer = item.customerId === null ? null : await reader.findRow('customers', item.customerId);
  const priceOverrides = await getPriceOverrides(reader, customer?.priceListId ?? null);
  const product = await reader.getRow('products', line.productId);
  const { maxDiscountPercent } = await reader.getRow('users', item.userId);
  return { ...line, currentPrice: priceOverrides.get(product.id) ?? product.price, maxDiscountPercent };
}

async function buildFlagEntry(reader: Reader, item: ReviewItem): Promise<FlagEntry> {
  return {
    ...item,
    type: 'flag',
    userName: await findName(reader, 'users', item.userId),
    resolverName: await findName(reader, 'users', item.resolvedBy),
    customerName: await findName(reader, 'customers', item.customerId),
    productName: await findName(reader, 'products', item.productId),
    truckName: await findName(reader, 'trucks', item.locationId),
    warehouseName: await findName(reader, 'warehouses', item.locationId),
    routeName: await findName(reader, 'routes', item.referenceId),
    documentType: await findDocumentType(reader, item.referenceId),
    pricing: await findLinePricing(reader, item),
  };
}

async function buildOverrideEntry(reader: Reader, override: CreditOverride): Promise<OverrideEntry> {
  return {
    ...override,
    type: 'override',
    customer: await reader.getRow('customers', override.customerId),
    userName: await findName(reader, 'users', override.requestedBy),
    resolverName: await findName(reader, 'users', override.decidedBy),
  };
}

/** Newest first. Open credit requests come before everything else, because a seller is waiting for them. */
export async function listReviewEntries(
  { reader }: Session,
  status: ReviewStatus,
  limit: number,
): Promise<ReviewEntry[]> {
  const isOpen = status === 'open';
  const overrides = await reader
    .selectFrom('creditOverrides')
    .selectAll()
    .where('status', isOpen ? '=' : '!=', 'requested')
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  const items = await reader
    .selectFrom('reviewItems')
    .selectAll()
    .where('resolvedAt', isOpen ? 'is' : 'is not', null)
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  const entries = await Promise.all([
    ...overrides.map((override) => buildOverrideEntry(reader, override)),
    ...items.map((item) => buildFlagEntry(reader, item)),
  ]);
  if (!isOpen) {
    entries.sort((first, second) => second.occurredAt.localeCompare(first.occurredAt));
  }
  return entries.slice(0, limit);
}

export interface ReviewCounts {
  /** Flagged commands and credit override requests. */
  openReviewCount: number;
  unapprovedSettlementCount: number;
}

export async function countOpenReviews({ reader }: Session): Promise<ReviewCounts> {
  const items = await reader.selectFrom('reviewItems').select('id').where('resolvedAt', 'is', null).execute();
  const requests = await reader
    .selectFrom('creditOverrides')
    .select('id')
    .where('status', '=', 'requested')
    .execute();
  const settlements = await reader
    .selectFrom('routeSettlements')
    .select('id')
    .where('approvedAt', 'is', null)
    .execute();
  return { openReviewCount: items.length + requests.length, unapprovedSettlementCount: settlements.length };
}
