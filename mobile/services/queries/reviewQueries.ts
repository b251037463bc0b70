import type { Reader } from '@carreta/domain/database/store';
import type { CreditOverride } from '@carreta/domain/models/creditOverride';
import type { Customer } from '@carreta/domain/models/customer';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { ReviewItem } from '@carreta/domain/models/reviewItem';
import { sql } from 'kysely';
import type { Session } from '../session/session';

export type ReviewStatus = 'open' | 'resolved';

/** A document that has a detail screen. */
export type LinkedDocumentType = 'invoice' | 'preorder' | 'payment' | 'creditNote' | 'expense' | 'settlement';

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
  /** Of the flagged order line, if there is one. */
  soldPrice: Decimal | null;
  discountPercent: Decimal | null;
  promotion: string | null;
  currentPrice: Decimal | null;
  maxDiscountPercent: Decimal;
}

export interface OverrideEntry extends CreditOverride, Pick<Customer, 'balanceCents' | 'creditLimitCents'> {
  type: 'override';
  customerName: string;
  userName: string | null;
  resolverName: string | null;
}

export type ReviewEntry = FlagEntry | OverrideEntry;

function listFlagEntries(reader: Reader, status: ReviewStatus, limit: number): Promise<FlagEntry[]> {
  return reader
    .selectFrom('reviewItems as item')
    .innerJoin('users as author', 'author.id', 'item.userId')
    .leftJoin('users as resolver', 'resolver.id', 'item.resolvedBy')
    .leftJoin('customers', 'customers.id', 'item.customerId')
    .leftJoin('products', 'products.id', 'item.productId')
    .selectAll('item')
    .select((eb) => {
      const line = eb
        .selectFrom('orderLines')
        .whereRef('orderId', '=', 'item.referenceId')
        .whereRef('orderLines.productId', '=', 'item.productId')
        .orderBy('position')
        .limit(1);
      const listPrice = eb
        .selectFrom('priceListItems')
        .select('priceListItems.price')
        .whereRef('priceListItems.priceListId', '=', 'customers.priceListId')
        .whereRef('priceListItems.productId', '=', 'item.productId')
        .where(
          'priceListItems.priceListId',
          'in',
          reader.selectFrom('priceLists').select('id').where('archivedAt', 'is', null),
        );
      return [
        sql.lit<'flag'>('flag').as('type'),
        'author.name as userName',
        'author.maxDiscountPercent',
        'resolver.name as resolverName',
        'customers.name as customerName',
        'products.name as productName',
        eb
          .selectFrom('trucks')
          .select('trucks.name')
          .whereRef('trucks.id', '=', 'item.locationId')
          .as('truckName'),
        eb
          .selectFrom('warehouses')
          .select('warehouses.name')
          .whereRef('warehouses.id', '=', 'item.locationId')
          .as('warehouseName'),
        eb
          .selectFrom('routes')
          .select('routes.name')
          .whereRef('routes.id', '=', 'item.referenceId')
          .as('routeName'),
        line.select('unitPrice').as('soldPrice'),
        line.select('discountPercent').as('discountPercent'),
        line.select('promotion').as('promotion'),
        sql<Decimal | null>`coalesce(${listPrice}, products.price)`.as('currentPrice'),
        sql<LinkedDocumentType | null>`coalesce(
          (select case kind when 'preorder' then 'preorder' else 'invoice' end from orders where id = item.reference_id),
          (select 'payment' from payments where id = item.reference_id),
          (select 'creditNote' from credit_notes where id = item.reference_id),
          (select 'expense' from expenses where id = item.reference_id),
          (select 'settlement' from route_settlements where id = item.reference_id)
        )`.as('documentType'),
      ];
    })
    .where('item.resolvedAt', status === 'open' ? 'is' : 'is not', null)
    .orderBy('item.occurredAt', 'desc')
    .limit(limit)
    .execute();
}

function listOverrideEntries(reader: Reader, status: ReviewStatus, limit: number): Promise<OverrideEntry[]> {
  return reader
    .selectFrom('creditOverrides')
    .innerJoin('customers', 'customers.id', 'creditOverrides.customerId')
    .innerJoin('users as author', 'author.id', 'creditOverrides.requestedBy')
    .leftJoin('users as resolver', 'resolver.id', 'creditOverrides.decidedBy')
    .selectAll('creditOverrides')
    .select([
      sql.lit<'override'>('override').as('type'),
      'customers.name as customerName',
      'customers.balanceCents',
      'customers.creditLimitCents',
      'author.name as userName',
      'resolver.name as resolverName',
    ])
    .where('creditOverrides.status', status === 'open' ? '=' : '!=', 'requested')
    .orderBy('creditOverrides.occurredAt', 'desc')
    .limit(limit)
    .execute();
}

/** Newest first. Open credit requests come before everything else, because a seller is waiting for them. */
export async function listReviewEntries(
  { reader }: Session,
  status: ReviewStatus,
  limit: number,
): Promise<ReviewEntry[]> {
  const entries = [
    ...(await listOverrideEntries(reader, status, limit)),
    ...(await listFlagEntries(reader, status, limit)),
  ];
  if (status === 'resolved') {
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
