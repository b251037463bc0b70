import type { SelectQueryBuilder } from 'kysely';
import type { Category } from '../models/category';
import type { Company } from '../models/company';
import type { CostChange, ProductCost, StockMoveCost } from '../models/cost';
import type { CreditNote, CreditNoteLine } from '../models/creditNote';
import type { CreditOverride } from '../models/creditOverride';
import type { Customer } from '../models/customer';
import type { EBillingSettings } from '../models/eBillingSettings';
import type { Expense } from '../models/expense';
import type { FiscalDocument } from '../models/fiscalDocument';
import type { Order, OrderLine } from '../models/order';
import type { Allocation, Payment } from '../models/payment';
import type { PriceList, PriceListItem } from '../models/priceList';
import type { Product } from '../models/product';
import type { PromotionRow } from '../models/promotion';
import type { ReviewItem } from '../models/reviewItem';
import type { Route, RouteStop } from '../models/route';
import type { RouteRun } from '../models/routeRun';
import type { RouteSettlement, StockCount } from '../models/routeSettlement';
import type { StockLevel, StockMove } from '../models/stock';
import type { Truck } from '../models/truck';
import type { User } from '../models/user';
import type { Visit } from '../models/visit';
import type { Warehouse } from '../models/warehouse';

/** SQLite drivers do not bind booleans, so no column holds one. */
export type SqlValue = string | number | null;

/** The tables that exist on the server and on every phone. */
export interface SyncedTables {
  allocations: Allocation;
  categories: Category;
  companies: Company;
  costChanges: CostChange;
  creditNoteLines: CreditNoteLine;
  creditNotes: CreditNote;
  creditOverrides: CreditOverride;
  customers: Customer;
  expenses: Expense;
  fiscalDocuments: FiscalDocument;
  fiscalSettings: EBillingSettings;
  orderLines: OrderLine;
  orders: Order;
  payments: Payment;
  priceListItems: PriceListItem;
  priceLists: PriceList;
  productCosts: ProductCost;
  products: Product;
  promotions: PromotionRow;
  reviewItems: ReviewItem;
  routeRuns: RouteRun;
  routes: Route;
  routeSettlements: RouteSettlement;
  routeStops: RouteStop;
  stockCounts: StockCount;
  stockLevels: StockLevel;
  stockMoveCosts: StockMoveCost;
  stockMoves: StockMove;
  trucks: Truck;
  users: User;
  visits: Visit;
  warehouses: Warehouse;
}

export type SyncedTableName = keyof SyncedTables;

/** A query on one table that has selected the given columns so far. */
export type TableQuery<Table extends SyncedTableName, Selection = object> = SelectQueryBuilder<
  SyncedTables,
  Table,
  Selection
>;

export const SYNCED_TABLE_NAMES = [
  'allocations',
  'categories',
  'companies',
  'costChanges',
  'creditNoteLines',
  'creditNotes',
  'creditOverrides',
  'customers',
  'expenses',
  'fiscalDocuments',
  'fiscalSettings',
  'orderLines',
  'orders',
  'payments',
  'priceListItems',
  'priceLists',
  'productCosts',
  'products',
  'promotions',
  'reviewItems',
  'routeRuns',
  'routes',
  'routeSettlements',
  'routeStops',
  'stockCounts',
  'stockLevels',
  'stockMoveCosts',
  'stockMoves',
  'trucks',
  'users',
  'visits',
  'warehouses',
] as const satisfies readonly SyncedTableName[];
