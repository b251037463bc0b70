import type { Reader } from '@carreta/domain/database/store';
import type { SyncedTableName } from '@carreta/domain/database/tables';
import {
  selectSellerCustomerIds,
  selectSellerRouteIds,
  selectSellerTruckIds,
} from '@carreta/domain/queries/sellerScope';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Columns that are left out of the rows sent to a seller. */
export const SELLER_HIDDEN_COLUMNS: Partial<Record<SyncedTableName, string[]>> = {
  users: ['email'],
  warehouses: ['address'],
};

/** The rows of each table that a seller's phone receives. */
export function buildSellerFilters(
  reader: Reader,
  sellerId: string,
): Record<SyncedTableName, RawBuilder<SqlBool>> {
  const allRows = sql<SqlBool>`true`;
  const noRows = sql<SqlBool>`false`;
  const routeIds = selectSellerRouteIds(reader, sellerId);
  const truckIds = selectSellerTruckIds(reader, sellerId);
  const customerIds = selectSellerCustomerIds(reader, sellerId);
  const ownRows = sql<SqlBool>`seller_id = ${sellerId}`;
  const documents = sql<SqlBool>`(${ownRows} or customer_id in ${customerIds})`;
  const orderIds = reader.selectFrom('orders').select('id').where(documents);
  const paymentIds = reader.selectFrom('payments').select('id').where(ownRows);
  const creditNoteIds = reader.selectFrom('creditNotes').select('id').where(documents);

  return {
    allocations: sql`(order_id in ${orderIds} or source_id in ${paymentIds})`,
    categories: allRows,
    companies: allRows,
    costChanges: noRows,
    creditNoteLines: sql`credit_note_id in ${creditNoteIds}`,
    creditNotes: documents,
    creditOverrides: sql`customer_id in ${customerIds}`,
    customers: sql`id in ${customerIds}`,
    expenses: ownRows,
    fiscalDocuments: documents,
    fiscalSettings: allRows,
    orderLines: sql`order_id in ${orderIds}`,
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
