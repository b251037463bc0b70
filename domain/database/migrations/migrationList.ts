import type { Kysely } from 'kysely';
import { createAccountTables } from './001-accounts';
import { createCatalogTables } from './002-catalog';
import { createStockTables } from './003-stock';
import { createCustomerTables } from './004-customers';
import { createSalesTables } from './005-sales';
import { createRouteRunTables } from './006-route-runs';
import { createEBillingTables } from './007-e-billing';
import { createPromotionTables } from './008-promotions';
import { addStockCountTimes } from './011-stock-count-times';
import type { SyncedMigration, SyncedSchemaBuilder } from './schemaBuilder';

/** Released migrations are never edited: stored databases have already run them. */
const SYNCED_MIGRATIONS: Record<string, SyncedMigration> = {
  '001-accounts': createAccountTables,
  '002-catalog': createCatalogTables,
  '003-stock': createStockTables,
  '004-customers': createCustomerTables,
  '005-sales': createSalesTables,
  '006-route-runs': createRouteRunTables,
  '007-e-billing': createEBillingTables,
  '008-promotions': createPromotionTables,
  '011-stock-count-times': addStockCountTimes,
};

/** By name. Synced migrations and a side's own migrations run together in name order. */
export type Migrations = Record<string, (database: Kysely<unknown>) => Promise<void>>;

export function bindSyncedMigrations(
  createSchemaBuilder: (database: Kysely<unknown>) => SyncedSchemaBuilder,
): Migrations {
  const migrations: Migrations = {};
  for (const [name, migrate] of Object.entries(SYNCED_MIGRATIONS)) {
    migrations[name] = (database) => migrate(createSchemaBuilder(database));
  }
  return migrations;
}
