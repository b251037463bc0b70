import type { Reader } from '@carreta/domain/database/store';
import { OPENING_STOCK_ID_PREFIX, type ImportIssue, type ImportValues } from '@carreta/domain/models/import';
import { QUANTITY_SCALE, type Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { getStockLevelId } from '@carreta/domain/models/stock';
import { indexById } from '@carreta/domain/utils/collections';
import { convertDecimalToQuantity } from '@carreta/domain/rules/money';
import { isFractionalUnit } from '@carreta/domain/rules/quantity';
import { createLookup, selectMatch, type PlanContext, type Planner } from './planner';
import { loadProductIndex, type ProductIndex } from './productIndex';

function matchProduct(index: ProductIndex, values: ImportValues): Result<Product, ImportIssue> {
  const nameMatches = index.findByName(values.product);
  if (values.sku === undefined && values.barcode === undefined) {
    return selectMatch(nameMatches, 'product', values);
  }
  const field = values.sku === undefined ? 'barcode' : 'sku';
  const match = selectMatch(
    field === 'sku' ? index.findBySku(values.sku) : index.findByBarcode(values.barcode),
    field,
    values,
  );
  if (match.ok && nameMatches.length > 0 && !nameMatches.includes(match.value)) {
    return createFailure({
      code: 'conflicting_match',
      field,
      value: values[field],
      conflict: match.value.name,
    });
  }
  return match;
}

/** What earlier imports received, by stock level id. */
async function getImportedQuantities(reader: Reader): Promise<Map<string, Quantity>> {
  const moves = await reader
    .selectFrom('stockMoves')
    .select(['toLocationId', 'productId', 'quantity'])
    .where('referenceId', 'like', `${OPENING_STOCK_ID_PREFIX}%`)
    .execute();
  return new Map(
    moves.map((move) => [getStockLevelId(move.toLocationId ?? '', move.productId), move.quantity]),
  );
}

/** Opening stock is a product's first move in a warehouse. Later corrections are adjustments. */
export async function createStockPlanner({ reader, options }: PlanContext): Promise<Planner> {
  const index = await loadProductIndex(reader);
  const warehouses = await reader.selectFrom('warehouses').selectAll().execute();
  const findWarehouses = createLookup(warehouses, (warehouse) => warehouse.name);
  const defaultWarehouses = warehouses.filter(
    ({ id }) => options.warehouseId === undefined || id === options.warehouseId,
  );
  const levels = indexById(await reader.selectFrom('stockLevels').select(['id', 'quantity']).execute());
  const importedQuantities = await getImportedQuantities(reader);

  return (values) => {
    const product = matchProduct(index, values);
    if (!product.ok) {
      return product;
    }
    const warehouse = selectMatch(
      values.warehouse === undefined ? defaultWarehouses : findWarehouses(values.warehouse),
      'warehouse',
      values,
    );
    if (!warehouse.ok) {
      return warehouse;
    }
    if (values.quantity === undefined) {
      return createFailure({ code: 'required', field: 'quantity' });
    }
    const { id: productId, name, unit } = product.value;
    const quantity = convertDecimalToQuantity(values.quantity);
    if (quantity % QUANTITY_SCALE !== 0 && !isFractionalUnit(unit)) {
      return createFailure({ code: 'too_many_decimals', field: 'quantity', value: values.quantity });
    }

    const warehouseId = warehouse.value.id;
    const levelId = getStockLevelId(warehouseId, productId);
    const row = { keys: [levelId], name, values: { ...values, warehouse: warehouse.value.name } };
    const level = levels.get(levelId);
    if (quantity === (level?.quantity ?? 0) || quantity === (importedQuantities.get(levelId) ?? 0)) {
      return createSuccess({ ...row, status: 'unchanged' });
    }
    if (level) {
      return createFailure({
        code: 'stock_exists',
        field: 'quantity',
        value: values.quantity,
        conflict: warehouse.value.name,
      });
    }
    const unitCost = values.unitCost ?? index.getUnitCost(productId);
    return createSuccess({
      ...row,
      status: 'new',
      action: { type: 'receiveStock', warehouseId, productId, quantity, unitCost },
    });
  };
}
