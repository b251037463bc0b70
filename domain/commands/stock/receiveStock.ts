import { z } from 'zod';
import { changeUnitCosts, recordMoveCosts } from './costs';
import { recordStockMoves } from './stockMoves';
import {
  createTextSchema,
  idSchema,
  MAX_LINES_PER_DOCUMENT,
  positiveQuantitySchema,
  unitAmountSchema,
  type Decimal,
} from '../../models/primitives';
import { calculateAverageCost } from '../../rules/averageCost';
import { getRequiredValue, groupBy, sumBy } from '../../utils/collections';
import { defineCommand, type CommandContext } from '../command';

export const MAX_SUPPLIER_REFERENCE_LENGTH = 60;

const payloadSchema = z.strictObject({
  id: idSchema,
  warehouseId: idSchema,
  supplierReference: createTextSchema(MAX_SUPPLIER_REFERENCE_LENGTH).nullable(),
  lines: z
    .array(
      z.strictObject({ productId: idSchema, quantity: positiveQuantitySchema, unitCost: unitAmountSchema }),
    )
    .min(1)
    .max(MAX_LINES_PER_DOCUMENT),
});
export type ReceiveStockPayload = z.infer<typeof payloadSchema>;
export type ReceiptLine = ReceiveStockPayload['lines'][number];

async function applyReceive(
  context: CommandContext,
  { id, warehouseId, supplierReference, lines }: ReceiveStockPayload,
): Promise<void> {
  await context.store.getRow('warehouses', warehouseId);
  await context.store.getRows(
    'products',
    lines.map((line) => line.productId),
  );
  await recordStockMoves(
    context,
    { referenceId: id, referenceNumber: supplierReference, reason: null },
    lines.map(({ productId, quantity }, index) => ({
      id: `${id}:${index}`,
      kind: 'receive',
      productId,
      fromLocationId: null,
      toLocationId: warehouseId,
      quantity,
    })),
  );
}

async function applyReceiveCosts(context: CommandContext, { id, lines }: ReceiveStockPayload): Promise<void> {
  const linesByProductId = groupBy(lines, (line) => line.productId);
  const productIds = [...linesByProductId.keys()];
  const currentCosts = await context.store.getRows('productCosts', productIds);
  const companyStock = await context.store
    .selectFrom('stockLevels')
    .select((eb) => ['productId', eb.fn.sum<number>('quantity').as('quantity')])
    .where('productId', 'in', productIds)
    .groupBy('productId')
    .execute();
  const stockByProductId = new Map(companyStock.map((level) => [level.productId, level.quantity]));

  const averageCosts = new Map<string, Decimal>();
  for (const [productId, productLines] of linesByProductId) {
    // The stock levels already include this receive.
    let onHandQuantity =
      getRequiredValue(stockByProductId, productId) - sumBy(productLines, (line) => line.quantity);
    let currentUnitCost = getRequiredValue(currentCosts, productId).unitCost;
    for (const { quantity: receivedQuantity, unitCost: receivedUnitCost } of productLines) {
      currentUnitCost = calculateAverageCost({
        onHandQuantity,
        currentUnitCost,
        receivedQuantity,
        receivedUnitCost,
      });
      onHandQuantity += receivedQuantity;
    }
    averageCosts.set(productId, currentUnitCost);
  }

  await changeUnitCosts(context, 'receive', averageCosts);
  await recordMoveCosts(
    context,
    lines.map((line, index) => ({ ...line, id: `${id}:${index}` })),
  );
}

export const receiveStockCommand = defineCommand({
  type: 'receiveStock',
  roles: ['admin'],
  payloadSchema,
  apply: applyReceive,
  applyCosts: applyReceiveCosts,
});
