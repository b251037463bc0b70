import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields, buildProductFields } from '@carreta/dev/testing/builders';
import { backdateSession, buildExpenseInput, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { preorderUnits } from '@carreta/dev/testing/salesActions';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { recordExpense } from '@carreta/mobile/services/entities/expenseService';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { recordVisit } from '@carreta/mobile/services/entities/routeRunService';
import { receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { findProfile } from '@carreta/mobile/services/session/profile';

export const LONG_CUSTOMER_NAME = 'Supermercado y Licorera Hermanos Rodríguez de San Rafael S.A.';

const CUSTOMERS = [
  { name: 'Soda El Parque', address: 'Costado sur del parque central' },
  { name: 'Pulpería La Esquina', address: '100 m norte de la iglesia, San Rafael', phone: '2260 1234' },
  { name: 'Minisúper San Josecito', address: 'Frente a la escuela' },
  { name: LONG_CUSTOMER_NAME, address: '200 m este del Palí' },
  { name: 'Abastecedor El Alto', address: 'Calle La Joaquina' },
];

const PRODUCTS = [
  { name: 'Café Tarrazú 250 g', sku: 'CF-250', price: '2750' },
  { name: 'Platanitos con limón 85 g', sku: 'PL-085', price: '725', caseSize: 12 },
  { name: 'Queso Turrialba', sku: 'QT-001', price: '4200', unit: 'kg' },
];

/** A synced route of six stops. The third has an overdue invoice and a pre-order that is due. */
export async function createRouteDayScenario(server) {
  const scenario = await createRouteScenario(server, {
    product: { price: '450', taxPercent: '13', taxRateCode: '08', caseSize: 24 },
    customer: { name: 'Súper Las Flores', address: 'Avenida 4, calle 7' },
    truckUnits: 400,
  });
  const { admin, seller, routeId, warehouseId, truckId } = scenario;
  const customerIds = [scenario.customerId];
  for (const customer of CUSTOMERS) {
    customerIds.push(
      await createCustomer(
        admin,
        buildCustomerFields({ ...customer, creditLimitCents: 150_000_00, creditDays: 8 }),
        routeId,
      ),
    );
  }
  for (const product of PRODUCTS) {
    const line = {
      productId: await createProduct(admin, buildProductFields(product), '400'),
      quantity: 40_000,
    };
    await receiveStock(admin, {
      warehouseId,
      supplierReference: null,
      lines: [{ ...line, unitCost: '400' }],
    });
    await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines: [line] });
  }
  await synchronizeSessions(admin, seller);

  const { today } = await findProfile(seller);
  await sellUnits(backdateSession(seller, 14), { ...scenario, customerId: customerIds[2] }, 36, 'credit');
  await sellUnits(backdateSession(seller, 7), { ...scenario, customerId: customerIds[3] }, 48, 'credit');
  await preorderUnits(backdateSession(seller, 7), { ...scenario, customerId: customerIds[2] }, 48, today);
  await synchronizeSessions(seller, admin);
  return { ...scenario, customerIds };
}

/** Starts the run with a cash sale at the first stop, no sale at the second and one expense. Returns the run's id. */
export async function recordFirstStops(scenario) {
  const { seller, customerIds } = scenario;
  const routeRunId = await startScenarioRun(scenario, { openingCashCents: 20_000_00 });
  await sellUnits(seller, scenario, 96);
  await recordVisit(seller, {
    routeRunId,
    customerId: customerIds[1],
    status: 'no_sale',
    reason: 'closed',
    note: null,
  });
  await recordExpense(
    seller,
    buildExpenseInput(scenario, { amountCents: 15_000_00, note: 'Bomba de San Pablo' }),
  );
  await synchronizeSessions(seller);
  return routeRunId;
}
