import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import type { DemoCompany } from './demoCompany';
import { unwrapResult } from '../testing/builders';

const WAREHOUSE_TARGET = 300 * QUANTITY_SCALE;
const TRUCK_REORDER_POINT = 30 * QUANTITY_SCALE;
const LOAD_QUANTITY = 48 * QUANTITY_SCALE;
/** The supplier stops delivering every this-many-th product, which then runs low. */
const DISCONTINUED_INTERVAL = 8;

export async function restockWarehouse({ admin, warehouseId, products, random }: DemoCompany): Promise<void> {
  const stock = await getStockByProductId(admin.reader, warehouseId);
  const lines = products
    .filter((product, index) => !stock.has(product.id) || index % DISCONTINUED_INTERVAL !== 1)
    .map(({ id, unitCost }) => ({
      productId: id,
      quantity: WAREHOUSE_TARGET - (stock.get(id) ?? 0),
      unitCost: String(Math.round((Number(unitCost) * random.getInteger(98, 104)) / 100)),
    }))
    .filter((line) => line.quantity > 0);
  if (lines.length > 0) {
    await receiveStock(admin, {
      warehouseId,
      supplierReference: `FP-${random.getInteger(10_000, 99_999)}`,
      lines,
    });
  }
}

export async function loadTruck(
  { admin, warehouseId, products }: DemoCompany,
  truckId: string,
): Promise<void> {
  const warehouseStock = await getStockByProductId(admin.reader, warehouseId);
  const truckStock = await getStockByProductId(admin.reader, truckId);
  const lines = products
    .filter(({ id }) => (truckStock.get(id) ?? 0) < TRUCK_REORDER_POINT)
    .map(({ id }) => ({ productId: id, quantity: Math.min(LOAD_QUANTITY, warehouseStock.get(id) ?? 0) }))
    .filter((line) => line.quantity > 0);
  if (lines.length > 0) {
    unwrapResult(await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines }));
  }
}
