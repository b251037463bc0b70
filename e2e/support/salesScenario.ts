import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields, buildProductFields, unwrapResult } from '@carreta/dev/testing/builders';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { buildReturnLine } from '@carreta/dev/testing/salesActions';
import { addDays, getBusinessDate } from '@carreta/domain/utils/dates';
import { createCategory } from '@carreta/mobile/services/entities/categoryService';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { recordPayment } from '@carreta/mobile/services/entities/paymentService';
import { savePreorder } from '@carreta/mobile/services/entities/preorderService';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { recordReturn } from '@carreta/mobile/services/entities/returnService';
import { receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';

const IVA = { taxPercent: '13', taxRateCode: '08' };

const PRODUCTS_BY_CATEGORY = {
  Abarrotes: [
    { name: 'Café Tarrazú 250 g', sku: 'CF-250', price: '2750', unitCount: 5 },
    { name: 'Queso Turrialba', sku: 'QT-001', price: '4200', unit: 'kg', unitCount: 18 },
  ],
  Bebidas: [
    { name: 'Néctar de mango 330 ml', sku: 'NM-330', price: '520', unitCount: 144 },
    { name: 'Té frío de durazno 500 ml', sku: 'TD-500', price: '690', unitCount: 96 },
  ],
  Snacks: [
    { name: 'Platanitos con limón 85 g', sku: 'PL-085', price: '725', unitCount: 80 },
    { name: 'Galleta de avena 6 pack', sku: 'GA-006', price: '980', unitCount: 60 },
  ],
};

/** Returns the product ids by SKU. */
export async function loadProducts({ admin, warehouseId, truckId }) {
  const productIds = {};
  const lines = [];
  for (const [categoryName, products] of Object.entries(PRODUCTS_BY_CATEGORY)) {
    const categoryId = await createCategory(admin, categoryName);
    for (const { unitCount, ...fields } of products) {
      productIds[fields.sku] = await createProduct(
        admin,
        buildProductFields({ ...fields, ...IVA, categoryId }),
        '300',
      );
      lines.push({ productId: productIds[fields.sku], quantity: unitCount * 1000 });
    }
  }
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: lines.map((line) => ({ ...line, unitCost: '300' })),
  });
  await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines });
  return productIds;
}

/** A route scenario for screenshots: a small catalog, three customers and three weeks of documents. */
export async function createSalesScenario(server) {
  const credit = { creditLimitCents: 70_000_00, creditDays: 15 };
  const scenario = await createRouteScenario(server, {
    product: { ...IVA, price: '450', caseSize: 24, caseBarcode: '17441001600019' },
    customer: { ...credit, phone: '2260 1234', address: '100 m norte de la iglesia, San Rafael' },
    truckUnits: 96,
  });
  const { admin, seller, customerId, routeId, truckId } = scenario;
  const productIds = await loadProducts(scenario);
  const marketId = await createCustomer(
    admin,
    buildCustomerFields({ ...credit, name: 'Súper Las Flores', address: 'Frente a la plaza, Barva' }),
    routeId,
  );
  const dinerId = await createCustomer(admin, buildCustomerFields({ name: 'Soda El Parque' }), routeId);
  await synchronizeSessions(admin, seller);

  const buildLines = (unitsBySku) =>
    Object.entries(unitsBySku).map(([sku, unitCount]) => ({
      productId: productIds[sku],
      quantity: unitCount * 1000,
      discountPercent: '0',
    }));
  const sellProducts = async (dayCount, sale, unitsBySku) =>
    unwrapResult(
      await issueInvoice(backdateSession(seller, dayCount), {
        ...sale,
        truckId,
        lines: buildLines(unitsBySku),
      }),
    );

  await sellProducts(21, { customerId, terms: 'credit' }, { 'NM-330': 24, 'PL-085': 6 });
  await sellProducts(9, { customerId: marketId, terms: 'credit' }, { 'TD-500': 24, 'GA-006': 12 });
  const orderId = await sellProducts(
    7,
    { customerId, terms: 'credit' },
    { 'NM-330': 24, 'TD-500': 12, 'GA-006': 12 },
  );
  await sellProducts(0, { customerId: dinerId, terms: 'cash' }, { 'QT-001': 2.5, 'NM-330': 12 });
  await recordPayment(seller, {
    customerId: marketId,
    method: 'cheque',
    amountCents: 20_000_00,
    reference: 'BN 004821',
  });
  await recordReturn(seller, {
    orderId,
    lines: [buildReturnLine(orderId, 3), buildReturnLine(orderId, 2, 'damaged')],
    reason: 'Latas golpeadas',
  });
  const deliveryDate = addDays(getBusinessDate(new Date(), 'America/Costa_Rica'), 3);
  await savePreorder(seller, {
    customerId: marketId,
    deliveryDate,
    lines: buildLines({ 'CF-250': 12, 'PL-085': 24 }),
    note: 'Entregar antes de las 10',
  });
  await synchronizeSessions(seller);
  return scenario;
}
