import { COUNTRY_DEFAULTS } from '@carreta/domain/countries/countries';
import { addDays, getBusinessDate } from '@carreta/domain/utils/dates';
import { updateCompany } from '@carreta/mobile/services/entities/teamService';
import { createTruck } from '@carreta/mobile/services/entities/truckService';
import { createWarehouse } from '@carreta/mobile/services/entities/warehouseService';
import type { DemoCompany, DemoSeller } from './demoCompany';
import { DEMO_ADMIN, DEMO_SELLERS } from './demoUsers';
import { createRandom } from '@carreta/domain/utils/random';
import { seedProducts, seedWholesalePrices } from './seedCatalog';
import { seedRoutes } from './seedCustomers';
import { seedFiscalResults } from './seedEBilling';
import { seedPromotions } from './seedPromotions';
import { loadTruck, restockWarehouse } from './seedStock';
import { seedTracks } from './seedTracks';
import { getCostaRicaTimeMs, seedPastDay, seedPreorders, seedToday } from './seedTrade';
import type { DevServer } from '../server/devServer';
import { addTestUser, createTestCompany, synchronizeSessions } from '../testing/accounts';

const HISTORY_DAYS = 42;
const RANDOM_SEED = 506;

async function createDemoCompany(server: DevServer): Promise<DemoCompany> {
  const random = createRandom(RANDOM_SEED);
  const admin = await createTestCompany(server, {
    name: 'Distribuidora Los Ángeles',
    userName: DEMO_ADMIN.name,
    email: DEMO_ADMIN.email,
  });
  const address = '200 m oeste del estadio, Heredia';
  await updateCompany(admin, { address, phone: '2260 4400', email: 'ventas@carreta.test' });

  const sellers: DemoSeller[] = [];
  for (const { name, email, truck } of DEMO_SELLERS) {
    const session = await addTestUser(server, admin, { name, email });
    sellers.push({
      session,
      truckId: await createTruck(admin, { ...truck, sellerId: session.userId, archivedAt: null }),
    });
  }
  const warehouseId = await createWarehouse(admin, { name: 'Bodega central', address, archivedAt: null });
  return {
    clock: server.clock,
    random,
    admin,
    sellers,
    warehouseId,
    products: await seedProducts(admin, random),
  };
}

/** Creates six weeks of trade up to now through phones without screens. An existing demo company is kept. */
export async function seedDemoCompany(server: DevServer): Promise<void> {
  const demoAccount = server.context.database.connection
    .selectFrom('accounts')
    .select('userId')
    .where('email', '=', DEMO_ADMIN.email);
  if (await demoAccount.executeTakeFirst()) {
    return;
  }
  const now = new Date();
  const today = getBusinessDate(now, COUNTRY_DEFAULTS.CR.timeZone);
  const firstDate = addDays(today, -HISTORY_DAYS);
  server.clock.setTime(getCostaRicaTimeMs(firstDate, 5));

  const company = await createDemoCompany(server);
  const { admin, sellers, products } = company;
  const sessions = [admin, ...sellers.map((seller) => seller.session)];
  const routes = await seedRoutes(company, await seedWholesalePrices(admin, products));
  await seedPromotions(company, today);
  await restockWarehouse(company);
  for (const { truckId } of sellers) {
    await loadTruck(company, truckId);
  }
  await synchronizeSessions(...sessions);

  for (let date = firstDate; date < today; date = addDays(date, 1)) {
    await seedPastDay(company, routes, date);
  }
  await seedPreorders(company, routes, today);
  await seedToday(company, routes, today, now.getTime());

  server.clock.setTime(Date.now());
  await seedFiscalResults(company);
  await synchronizeSessions(...sessions);
  await seedTracks(company, today);
}
