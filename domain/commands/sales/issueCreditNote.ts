import { z } from 'zod';
import { getOrderOfKind } from './orderDocument';
import { recordMoveCostsAtOriginal } from './originalCosts';
import { verifyVoidPermission } from './reversals';
import { allocateCreditNote } from './settleCreditNote';
import { returnLineSchema, type CreditNote, type CreditNoteLine } from '../../models/creditNote';
import { documentOriginSchema } from '../../models/document';
import { fiscalIdentitySchema } from '../../models/fiscalDocument';
import { orderLineFieldsSchema, type Order } from '../../models/order';
import { documentNumberSchema, idSchema, MAX_LINES_PER_DOCUMENT, noteSchema } from '../../models/primitives';
import { listOrderLines } from '../../queries/orders';
import { calculateTotals } from '../../rules/lineAmounts';
import { listUnearnedBonuses } from '../../rules/promotionChecks';
import { addReturnToLine, calculateReturnAmounts } from '../../rules/returns';
import { CommandRejectedError, defineCommand, type CommandContext } from '../command';
import { buildDocumentHeader, verifyDocumentOrigin } from '../documentOrigin';
import { recordFiscalDocument } from '../ebilling/fiscalDocuments';
import { markStopVisited } from '../routeRuns/visits';
import { recordStockMoves, type StockMoveInput } from '../stock/stockMoves';

/** Two offline phones round the same cumulative amount from different starting points. */
const ROUNDING_TOLERANCE_CENTS = 5;

const payloadSchema = z.strictObject({
  id: idSchema,
  number: documentNumberSchema,
  kind: z.enum(['return', 'cancellation']),
  orderId: idSchema,
  /** Resaleable goods enter origin.truckId. */
  origin: documentOriginSchema.extend({ truckId: idSchema }),
  /** An invoice line appears at most once per condition. */
  lines: z
    .array(returnLineSchema)
    .min(1)
    .max(2 * MAX_LINES_PER_DOCUMENT),
  reason: noteSchema.nullable(),
  fiscalIdentity: fiscalIdentitySchema.optional(),
});
type Payload = z.infer<typeof payloadSchema>;

/** Damaged goods are a loss that never enters a location. */
export function buildReturnMove(
  { id, condition, productId, quantity }: CreditNoteLine,
  truckId: string | null,
): StockMoveInput {
  const move = { id, productId, fromLocationId: null, quantity };
  return condition === 'resaleable'
    ? { ...move, kind: 'return', toLocationId: truckId }
    : { ...move, kind: 'loss', toLocationId: null };
}

async function flagUnearnedBonuses(
  context: CommandContext,
  { id, number, lines }: Payload,
  invoice: Order,
): Promise<void> {
  const invoiceLines = await listOrderLines(context.store, invoice.id);
  for (const { productId, quantity } of listUnearnedBonuses(invoiceLines, lines)) {
    context.flagForReview({
      kind: 'unearned_bonus',
      referenceId: id,
      referenceNumber: number,
      customerId: invoice.customerId,
      productId,
      quantity,
    });
  }
}

async function verifyCreditNote(context: CommandContext, payload: Payload): Promise<void> {
  const invoice = await getOrderOfKind(context, payload.orderId, ['invoice']);
  const { customerId } = invoice;
  if (payload.kind === 'cancellation') {
    verifyVoidPermission(context, invoice);
  }
  await verifyDocumentOrigin(context, { ...payload, customerId });
  await flagUnearnedBonuses(context, payload, invoice);
  for (const line of payload.lines) {
    const invoiceLine = await context.store.getRow('orderLines', line.orderLineId);
    if (invoiceLine.orderId !== invoice.id) {
      throw new CommandRejectedError(
        'malformed',
        `order line "${line.orderLineId}" does not belong to order "${invoice.id}"`,
      );
    }
    const differenceCents = line.totalCents - calculateReturnAmounts(invoiceLine, line.quantity).totalCents;
    if (
      Math.abs(differenceCents) > ROUNDING_TOLERANCE_CENTS ||
      line.netCents + line.taxCents !== line.totalCents
    ) {
      context.flagForReview({
        kind: 'arithmetic_mismatch',
        referenceId: payload.id,
        referenceNumber: payload.number,
        customerId,
        productId: invoiceLine.productId,
      });
    }
  }
}

function buildCreditNote(context: CommandContext, payload: Payload, invoice: Order): CreditNote {
  const totals = calculateTotals(payload.lines);
  return {
    id: payload.id,
    number: payload.number,
    kind: payload.kind,
    status: totals.totalCents === 0 ? 'applied' : 'open',
    orderId: invoice.id,
    orderNumber: invoice.number,
    customerId: invoice.customerId,
    customerName: invoice.customerName,
    ...buildDocumentHeader(context, payload.origin),
    ...totals,
    remainingCents: totals.totalCents,
    reason: payload.reason,
    voidedAt: null,
    voidReason: null,
  };
}

/** Adds each returned line to its invoice line, and returns the credit note's lines. */
async function recordReturnedLines(
  { store, flagForReview }: CommandContext,
  { id, number, lines }: Payload,
  invoice: Order,
): Promise<CreditNoteLine[]> {
  const creditNoteLines: CreditNoteLine[] = [];
  for (const [position, line] of lines.entries()) {
    const invoiceLine = await store.getRow('orderLines', line.orderLineId);
    const { returnedQuantity, creditedCents } = addReturnToLine(invoiceLine, line.quantity, line.totalCents);
    await store.updateRow('orderLines', invoiceLine.id, { returnedQuantity, creditedCents });
    creditNoteLines.push({
      ...orderLineFieldsSchema.strip().parse(invoiceLine),
      ...line,
      id: `${id}:${position}`,
      creditNoteId: id,
      position,
    });

    const excessQuantity = returnedQuantity - (invoice.status === 'voided' ? 0 : invoiceLine.quantity);
    if (excessQuantity > 0) {
      flagForReview({
        kind: 'excess_return',
        referenceId: id,
        referenceNumber: number,
        customerId: invoice.customerId,
        productId: invoiceLine.productId,
        quantity: excessQuantity,
      });
    }
  }
  return creditNoteLines;
}

async function applyCreditNote(context: CommandContext, payload: Payload): Promise<void> {
  const { id, number, origin, reason } = payload;
  const invoice = await context.store.getRow('orders', payload.orderId);
  const creditNote = buildCreditNote(context, payload, invoice);
  const lines = await recordReturnedLines(context, payload, invoice);
  await context.store.insertRows('creditNotes', [creditNote]);
  await context.store.insertRows('creditNoteLines', lines);
  await recordFiscalDocument(context, creditNote, payload.fiscalIdentity);
  await recordStockMoves(
    context,
    { referenceId: id, referenceNumber: number, reason },
    lines.map((line) => buildReturnMove(line, origin.truckId)),
  );
  if (payload.kind === 'cancellation') {
    await allocateCreditNote(context, creditNote, [
      { orderId: invoice.id, amountCents: invoice.balanceDueCents },
    ]);
  } else {
    await markStopVisited(context, origin.routeRunId, invoice.customerId);
  }
}

export const issueCreditNoteCommand = defineCommand({
  type: 'issueCreditNote',
  roles: ['admin', 'seller'],
  payloadSchema,
  verify: verifyCreditNote,
  apply: applyCreditNote,
  applyCosts: (context, { id, lines }) =>
    recordMoveCostsAtOriginal(
      context,
      lines.map((line, position) => ({
        id: `${id}:${position}`,
        originalMoveId: line.orderLineId,
        quantity: line.quantity,
      })),
    ),
});
