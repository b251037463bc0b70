import { z } from 'zod';
import { recordStockCounts, stockCountLinesSchema } from './stockCounts';
import { skipPendingStop } from './visits';
import { centsSchema, documentNumberSchema, idSchema, noteSchema } from '../../models/primitives';
import type { RouteRun } from '../../models/routeRun';
import { bankDepositsSchema, cashFlowSchema, type RouteSettlement } from '../../models/routeSettlement';
import { VISIT_REASONS } from '../../models/visit';
import { getRunCashFlow } from '../../queries/routeRuns';
import { calculateExpectedCash, sumAmounts } from '../../rules/routeCash';
import { defineCommand, type CommandContext } from '../command';
import { verifyDocumentOrigin } from '../documentOrigin';
import { MAX_STOPS_PER_ROUTE } from '../routes/routeStops';
import { recordStockMoves } from '../stock/stockMoves';

const payloadSchema = z.strictObject({
  routeRunId: idSchema,
  number: documentNumberSchema,
  skippedCustomerIds: z.array(idSchema).max(MAX_STOPS_PER_ROUTE),
  skipReason: z.enum(VISIT_REASONS),
  counts: stockCountLinesSchema,
  /** Receives everything that was counted. Null keeps the stock on the truck. */
  unloadWarehouseId: idSchema.nullable(),
  cashFlow: cashFlowSchema,
  deposits: bankDepositsSchema,
  countedCashCents: centsSchema,
  note: noteSchema.nullable(),
});
type CloseRouteRunPayload = z.infer<typeof payloadSchema>;

async function verifyClosing(context: CommandContext, payload: CloseRouteRunPayload): Promise<void> {
  const { routeRunId, number, cashFlow } = payload;
  const run = await context.store.getRow('routeRuns', routeRunId);
  await verifyDocumentOrigin(context, {
    id: routeRunId,
    number,
    customerId: null,
    origin: { routeRunId, routeId: run.routeId, truckId: run.truckId },
  });
  const recordedCashFlow = await getRunCashFlow(context.store, run);
  const amountCents = calculateExpectedCash(recordedCashFlow, 0) - calculateExpectedCash(cashFlow, 0);
  if (amountCents !== 0 && run.closedAt === null) {
    context.flagForReview({
      kind: 'cash_mismatch',
      referenceId: routeRunId,
      referenceNumber: number,
      amountCents,
    });
  }
}

function buildSettlement(
  { occurredAt }: CommandContext,
  run: RouteRun,
  payload: CloseRouteRunPayload,
): RouteSettlement {
  const depositsCents = sumAmounts(payload.deposits);
  return {
    id: run.id,
    number: payload.number,
    sellerId: run.sellerId,
    truckId: run.truckId,
    routeId: run.routeId,
    ...payload.cashFlow,
    depositsCents,
    deposits: JSON.stringify(payload.deposits),
    expectedCashCents: calculateExpectedCash(payload.cashFlow, depositsCents),
    countedCashCents: payload.countedCashCents,
    note: payload.note,
    unloadWarehouseId: payload.unloadWarehouseId,
    approvedAt: null,
    approvedBy: null,
    occurredAt,
    businessDate: run.businessDate,
  };
}

async function unloadCountedStock(
  context: CommandContext,
  run: RouteRun,
  { number, counts, unloadWarehouseId }: CloseRouteRunPayload,
): Promise<void> {
  if (unloadWarehouseId === null) {
    return;
  }
  await context.store.getRow('warehouses', unloadWarehouseId);
  await recordStockMoves(
    context,
    { referenceId: run.id, referenceNumber: number, reason: null },
    counts
      .filter((line) => line.countedQuantity > 0)
      .map(({ productId, countedQuantity }) => ({
        id: `${run.id}:unload:${productId}`,
        kind: 'unload',
        productId,
        fromLocationId: run.truckId,
        toLocationId: unloadWarehouseId,
        quantity: countedQuantity,
      })),
  );
}

async function applyClosing(context: CommandContext, payload: CloseRouteRunPayload): Promise<void> {
  const { store, occurredAt } = context;
  const run = await store.getRow('routeRuns', payload.routeRunId);
  if (run.closedAt !== null) {
    return;
  }
  await store.updateRow('routeRuns', run.id, { closedAt: occurredAt });
  await store.insertRows('routeSettlements', [buildSettlement(context, run, payload)]);
  for (const customerId of payload.skippedCustomerIds) {
    await skipPendingStop(context, {
      routeRunId: run.id,
      customerId,
      reason: payload.skipReason,
      note: null,
    });
  }
  await recordStockCounts(context, run, 'closing', payload.counts);
  await unloadCountedStock(context, run, payload);
}

/** A second closing of the same run changes nothing. */
export const closeRouteRunCommand = defineCommand({
  type: 'closeRouteRun',
  roles: ['admin', 'seller'],
  payloadSchema,
  verify: verifyClosing,
  apply: applyClosing,
});
