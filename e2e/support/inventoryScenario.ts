import type { ServerHandle } from '@carreta/dev/fakes/nodeRuntime';
import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildProductFields } from '@carreta/dev/testing/builders';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { IVA_RATES } from '@carreta/domain/countries/ivaRates';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import { createCategory } from '@carreta/mobile/services/entities/categoryService';
import { createPriceList, setPriceOverride } from '@carreta/mobile/services/entities/priceListService';
import { createProduct, updateProduct } from '@carreta/mobile/services/entities/productService';
import { adjustStock, receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { createTruck, updateTruck } from '@carreta/mobile/services/entities/truckService';
import { updateWarehouse } from '@carreta/mobile/services/entities/warehouseService';

export const LONG_PRODUCT_NAME = 'Refrigerador vertical de dos puertas con rótulo luminoso 1200 L';

const IVA = IVA_RATES.general;

const PRODUCTS = [
  {
    name: 'Café Tarrazú 250 g',
    sku: 'CF-250',
    price: '2850',
    unitCost: '2100',
    caseSize: 20,
    depotUnits: 62,
    truckUnits: 0,
    minimumQuantity: 80_000,
  },
  {
    name: 'Galleta de avena 6 pack',
    sku: 'GA-006',
    price: '980',
    unitCost: '690',
    caseSize: 12,
    depotUnits: 204,
    truckUnits: 18,
  },
  {
    name: 'Néctar de mango 330 ml',
    sku: 'NM-330',
    price: '520',
    unitCost: '355',
    caseSize: 24,
    depotUnits: 480,
    truckUnits: 24,
  },
  {
    name: 'Platanitos con limón 85 g',
    sku: 'PL-085',
    price: '650',
    unitCost: '430',
    depotUnits: 310,
    truckUnits: 4,
  },
  {
    name: 'Queso Turrialba',
    sku: 'QT-001',
    price: '4200',
    unitCost: '3100',
    unit: 'kg',
    depotUnits: 18.5,
    truckUnits: 6.25,
  },
  {
    name: LONG_PRODUCT_NAME,
    sku: 'RF-1200',
    price: '123456789',
    unitCost: '98765432',
    depotUnits: 1,
    truckUnits: 0,
    minimumQuantity: 2_000,
  },
];

/** A route scenario with a small catalog, two trucks, a price list and one move of most kinds. */
export async function createInventoryScenario(server: ServerHandle) {
  const scenario = await createRouteScenario(server, {
    product: {
      ...IVA,
      price: '450',
      caseSize: 24,
      barcode: '7441000000017',
      cabys: '2441001000000',
      minimumQuantity: 240_000,
    },
    unitCost: '300',
    warehouseUnits: 600,
    truckUnits: 65,
  });
  const { admin, seller, warehouseId, truckId, productId } = scenario;
  await updateProduct(admin, productId, { categoryId: await createCategory(admin, 'Bebidas') });
  await updateWarehouse(admin, warehouseId, {
    name: 'Bodega Heredia',
    address: 'Barreal, 200 m sur de Cenada',
  });
  await updateTruck(admin, truckId, { name: 'Isuzu blanco' });
  await createTruck(admin, { name: 'Hino 300', plate: 'CL 301552', sellerId: null, archivedAt: null });

  const categoryId = await createCategory(admin, 'Abarrotes');
  const receiptLines = [{ productId, quantity: 240_000, unitCost: '335' }];
  const loadLines = [];
  for (const { unitCost, depotUnits, truckUnits, ...fields } of PRODUCTS) {
    const id = await createProduct(admin, buildProductFields({ ...IVA, categoryId, ...fields }), unitCost);
    receiptLines.push({ productId: id, quantity: (depotUnits + truckUnits) * QUANTITY_SCALE, unitCost });
    loadLines.push({ productId: id, quantity: truckUnits * QUANTITY_SCALE });
  }
  await receiveStock(admin, { warehouseId, supplierReference: 'FE-88213', lines: receiptLines });
  await transferStock(admin, {
    fromLocationId: warehouseId,
    toLocationId: truckId,
    lines: loadLines.filter((line) => line.quantity > 0),
  });
  await adjustStock(admin, {
    locationId: warehouseId,
    reason: 'Producto dañado',
    lines: [{ productId, quantityChange: -3_000 }],
  });
  await setPriceOverride(admin, {
    priceListId: await createPriceList(admin, 'Mayoreo'),
    productId,
    price: '410',
  });
  await synchronizeSessions(admin, seller);
  await sellUnits(seller, scenario, 12);
  await synchronizeSessions(seller);
  return scenario;
}
