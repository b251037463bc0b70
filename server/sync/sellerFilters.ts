import type { SyncedTableName } from '@carreta/domain/database/tables';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { buildIdList, buildParentCondition } from './rowConditions';

interface SellerAssignments {
  sellerId: string;
  routeIds: string[];
  truckIds: string[];
  customerIds: string[];
}

/** Columns that are left out of the rows sent to a seller. */
export const SELLER_HIDDEN_COLUMNS: Partial<Record<SyncedTableName, string[]>> = {
  users: ['email'],
  warehouses: ['address'],
};

/** The rows of each table that a seller's phone receives. */
export function buildSellerFilters(
  assignments: SellerAssignments,
): Record<SyncedTableName, RawBuilder<SqlBool>> {
  const { sellerId } = assignments;
  const allRows = sql<SqlBool>`true`;
  const noRows = sql<SqlBool>`false`;
  const routeIds = buildIdList(assignments.routeIds);
  const truckIds = buildIdList(assignments.truckIds);
  const customerIds = buildIdList(assignments.customerIds);
  const ownRows = sql<SqlBool>`seller_id = ${sellerId}`;
  const documents = sql<SqlBool>`(${ownRows} or customer_id in ${customerIds})`;
  const isOfVisibleOrder = buildParentCondition('allocations', 'orderId', 'orders', documents);
  const isOfOwnPayment = buildParentCondition('allocations', 'sourceId', 'payments', ownRows);

  return {
    allocations: sql`(${isOfVisibleOrder} or ${isOfOwnPayment})`,
    categories: allRows,
    companies: allRows,
    costChanges: noRows,
    creditNoteLines: buildParentCondition('creditNoteLines', 'creditNoteId', 'creditNotes', documents),
    creditNotes: documents,
    creditOverrides: sql`customer_id in ${customerIds}`,
    customers: sql`id in ${customerIds}`,
    expenses: ownRows,
    fiscalDocuments: documents,
    fiscalSettings: allRows,
    orderLines: buildParentCondition('orderLines', 'orderId', 'orders', documents),
    orders: documents,
    payments: documents,
    priceListItems: allRows,
    priceLists: allRows,
    productCosts: noRows,
    products: allRows,
    promotions: allRows,
    reviewItems: noRows,
    routeRuns: ownRows,
    routes: sql`id in ${routeIds}`,
    routeSettlements: ownRows,
    routeStops: sql`route_id in ${routeIds}`,
    stockCounts: sql`(${ownRows} or truck_id in ${truckIds})`,
    stockLevels: sql`location_id in ${truckIds}`,
    stockMoveCosts: noRows,
    stockMoves: sql`(user_id = ${sellerId} or from_location_id in ${truckIds} or to_location_id in ${truckIds})`,
    trucks: sql`id in ${truckIds}`,
    users: allRows,
    visits: ownRows,
    warehouses: allRows,
  };
}
