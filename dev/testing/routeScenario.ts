import type { NewCompany } from '@carreta/domain/api/auth';
import type { CustomerFields } from '@carreta/domain/models/customer';
import type { Terms } from '@carreta/domain/models/order';
import { QUANTITY_SCALE, type Decimal } from '@carreta/domain/models/primitives';
import type { ProductFields } from '@carreta/domain/models/product';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { issueInvoice, type InvoiceInput } from '@carreta/mobile/services/entities/invoiceService';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { createRoute } from '@carreta/mobile/services/entities/routeService';
import { receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { createTruck } from '@carreta/mobile/services/entities/truckService';
import { createWarehouse } from '@carreta/mobile/services/entities/warehouseService';
import type { Session } from '@carreta/mobile/services/session/session';
import { addTestUser, createTestCompany, synchronizeSessions } from './accounts';
import { buildCustomerFields, buildProductFields, unwrapResult } from './builders';
import type { ServerHandle } from '../fakes/nodeRuntime';

export interface RouteScenario {
  admin: Session;
  seller: Session;
  productId: string;
  customerId: string;
  warehouseId: string;
  truckId: string;
  routeId: string;
}

export interface ScenarioOptions {
  company?: Partial<NewCompany>;
  sellerName?: string;
  product?: Partial<ProductFields>;
  customer?: Partial<CustomerFields>;
  unitCost?: Decimal;
  warehouseUnits?: number;
  truckUnits?: number;
}

/**
 * A synced company whose seller has a daily route, a loaded truck and one customer. By default the product
 * costs 4 and sells for 10 without tax, and the customer has a credit limit of 1,000 over 8 days.
 */
export async function createRouteScenario(
  server: ServerHandle,
  options: ScenarioOptions = {},
): Promise<RouteScenario> {
  const { unitCost = '4', warehouseUnits = 50, truckUnits = 20 } = options;
  const admin = await createTestCompany(server, options.company);
  const seller = await addTestUser(server, admin, { name: options.sellerName });
  const sellerId = seller.userId;

  const productId = await createProduct(admin, buildProductFields(options.product), unitCost);
  const customerFields = buildCustomerFields({
    creditLimitCents: 1000_00,
    creditDays: 8,
    ...options.customer,
  });
  const customerId = await createCustomer(admin, customerFields, null);
  const warehouseId = await createWarehouse(admin, { name: 'Main depot', address: null, archivedAt: null });
  const truckId = await createTruck(admin, {
    name: 'Truck A',
    plate: 'CL 284913',
    sellerId,
    archivedAt: null,
  });
  const routeId = await createRoute(
    admin,
    { name: 'Heredia Centro', weekdays: '0123456', sellerId, truckId, archivedAt: null },
    [customerId],
  );

  const receivedQuantity = (warehouseUnits + truckUnits) * QUANTITY_SCALE;
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: [{ productId, quantity: receivedQuantity, unitCost }],
  });
  if (truckUnits > 0) {
    const lines = [{ productId, quantity: truckUnits * QUANTITY_SCALE }];
    unwrapResult(await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines }));
  }
  await synchronizeSessions(admin, seller);
  return { admin, seller, productId, customerId, warehouseId, truckId, routeId };
}

export function buildInvoiceInput(
  { customerId, truckId, productId }: RouteScenario,
  unitCount: number,
  terms: Terms = 'cash',
): InvoiceInput {
  return {
    customerId,
    truckId,
    terms,
    lines: [{ productId, quantity: unitCount * QUANTITY_SCALE, discountPercent: '0' }],
  };
}

/** Invoices the scenario's product to its customer without syncing, and returns the invoice's id. */
export async function sellUnits(
  session: Session,
  scenario: RouteScenario,
  unitCount: number,
  terms: Terms = 'cash',
): Promise<string> {
  return unwrapResult(await issueInvoice(session, buildInvoiceInput(scenario, unitCount, terms)));
}

export async function getStockUnits(
  session: Session,
  locationId: string,
  productId: string,
): Promise<number> {
  return ((await getStockByProductId(session.reader, locationId)).get(productId) ?? 0) / QUANTITY_SCALE;
}
