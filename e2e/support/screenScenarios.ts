import { randomUUID } from 'node:crypto';
import type { ServerHandle } from '@carreta/dev/fakes/nodeRuntime';
import { DEMO_ADMIN, DEMO_SELLERS } from '@carreta/dev/seed/demoUsers';
import {
  addTestUser,
  createTestCompany,
  signInOnNewDevice,
  synchronizeSessions,
} from '@carreta/dev/testing/accounts';
import { buildCustomerFields, buildProductFields } from '@carreta/dev/testing/builders';
import { addEveryDocument, type CompleteScenario } from '@carreta/dev/testing/completeScenario';
import { createEBillingScenario } from '@carreta/dev/testing/eBilling';
import { updateCategory } from '@carreta/mobile/services/entities/categoryService';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { updatePriceList } from '@carreta/mobile/services/entities/priceListService';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { updatePromotion } from '@carreta/mobile/services/entities/promotionService';
import { createRoute, updateRoute } from '@carreta/mobile/services/entities/routeService';
import { createTruck, updateTruck } from '@carreta/mobile/services/entities/truckService';
import { createWarehouse, updateWarehouse } from '@carreta/mobile/services/entities/warehouseService';
import { requestDemoCompany } from './screenshots';

// Each scenario here supplies the ids for buildScreenSamples.

/** The shared demo company, with the latest documents of its first seller. */
export async function loadDemoScenario(server: ServerHandle): Promise<CompleteScenario> {
  await requestDemoCompany(server);
  const admin = await signInOnNewDevice(server, DEMO_ADMIN.email);
  const seller = await signInOnNewDevice(server, DEMO_SELLERS[0].email);

  function getLastRow(table, orderColumn, filter = {}) {
    return seller.reader
      .selectFrom(table)
      .selectAll()
      .where((builder) => builder.and(filter))
      .orderBy(orderColumn, 'desc')
      .executeTakeFirstOrThrow();
  }

  const run = await getLastRow('routeRuns', 'startedAt');
  const invoice = await getLastRow('orders', 'occurredAt', { kind: 'invoice', status: 'open' });
  const stockLevel = await getLastRow('stockLevels', 'quantity', { locationId: run.truckId });
  return {
    admin,
    seller,
    routeRunId: run.id,
    routeId: run.routeId,
    truckId: run.truckId,
    invoiceId: invoice.id,
    customerId: invoice.customerId,
    productId: stockLevel.productId,
    warehouseId: (await getLastRow('warehouses', 'name')).id,
    priceListId: (await getLastRow('priceLists', 'name')).id,
    promotionId: (await getLastRow('promotions', 'startDate')).id,
    preorderId: (await getLastRow('orders', 'occurredAt', { kind: 'preorder', status: 'open' })).id,
    paymentId: (await getLastRow('payments', 'occurredAt', { kind: 'collection' })).id,
    creditNoteId: (await getLastRow('creditNotes', 'occurredAt')).id,
    expenseId: (await getLastRow('expenses', 'occurredAt')).id,
    settlementId: (await getLastRow('routeSettlements', 'occurredAt')).id,
  };
}

/** Every name has 60 characters, and the amounts have nine digits. */
export async function createLongValueScenario(server: ServerHandle): Promise<CompleteScenario> {
  const routeScenario = await createEBillingScenario(server, {
    company: {
      name: 'Distribuidora de Abarrotes y Bebidas Nuestra Señora de Belén',
      userName: 'María de los Ángeles Villalobos Echeverría de Montealegre P.',
    },
    sellerName: 'Juan Francisco de la Trinidad Barrantes Santamaría Rodríguez',
    product: { name: 'Refresco gaseoso de zarzaparrilla en botella retornable 2,5L', price: '36417932' },
    unitCost: '23456789',
    customer: {
      name: 'Supermercado y Licorera Hermanos Rodríguez de San Joaquín SA',
      address: 'De la antigua fábrica de hielo, 300 m al norte y 75 m al este',
      creditLimitCents: 987_654_321_00,
      latitude: 10,
      longitude: -84.12,
    },
  });
  const scenario = await addEveryDocument(routeScenario, 101_234_567_00);

  const { admin } = scenario;
  await updateWarehouse(admin, scenario.warehouseId, {
    name: 'Centro de distribución del Parque Industrial de Santa Teresa',
  });
  await updateTruck(admin, scenario.truckId, {
    name: 'Camión refrigerado Hino de cinco toneladas con rampa lateral',
  });
  await updateRoute(admin, scenario.routeId, {
    name: 'San Joaquín de Flores, Santa Bárbara y San Antonio de Escazú',
  });
  await updateCategory(admin, scenario.categoryId, {
    name: 'Bebidas gaseosas, hidratantes y energéticas en envase grande',
  });
  await updatePriceList(admin, scenario.priceListId, {
    name: 'Mayoristas y cadenas de supermercados del Área Metropolitana',
  });
  await updatePromotion(admin, scenario.promotionId, {
    name: 'Descuento por volumen de las fiestas patronales de San Pablo',
  });
  await synchronizeSessions(admin);
  return scenario;
}

/** A company with only its two users. An omitted id opens a blank form, and an unknown id is not found. */
export async function createNewCompanyScenario(server: ServerHandle): Promise<CompleteScenario> {
  const admin = await createTestCompany(server);
  const unknownId = randomUUID();
  return {
    admin,
    seller: await addTestUser(server, admin),
    priceListId: unknownId,
    routeRunId: unknownId,
    settlementId: unknownId,
    invoiceId: unknownId,
    preorderId: unknownId,
    paymentId: unknownId,
    creditNoteId: unknownId,
    expenseId: unknownId,
  };
}

/** A customer without documents, a product, a warehouse and a truck without stock, and a route without stops. */
export async function createUnusedEntityScenario(server: ServerHandle): Promise<CompleteScenario> {
  const scenario = await createNewCompanyScenario(server);
  const { admin } = scenario;
  const sellerId = scenario.seller.userId;
  const truckId = await createTruck(admin, {
    name: 'Camión 1',
    plate: 'CL 284913',
    sellerId,
    archivedAt: null,
  });
  const route = { name: 'Heredia Centro', weekdays: '0123456', sellerId, truckId, archivedAt: null };
  const ids = {
    truckId,
    invoiceId: undefined,
    promotionId: randomUUID(),
    routeId: await createRoute(admin, route, []),
    warehouseId: await createWarehouse(admin, { name: 'Bodega central', address: null, archivedAt: null }),
    productId: await createProduct(admin, buildProductFields({ price: '450' }), '310'),
    customerId: await createCustomer(scenario.seller, buildCustomerFields(), null),
  };
  await synchronizeSessions(scenario.seller, admin);
  return { ...scenario, ...ids };
}
