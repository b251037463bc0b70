import {
  buildOrderLineRows,
  buildOrderRow,
  getOrderOfKind,
  orderDocumentSchema,
  verifyOrderLines,
} from './orderDocument';
import { reversalPayloadSchema } from './reversals';
import type { Order } from '../../models/order';
import { partySchema } from '../../models/party';
import { businessDateSchema, idSchema } from '../../models/primitives';
import { listOrderLines } from '../../queries/orders';
import { canAccessCustomer } from '../../queries/sellerScope';
import { calculateTotals } from '../../rules/lineAmounts';
import { CommandRejectedError, defineCommand, type CommandContext } from '../command';
import { verifyDocumentOrigin } from '../documentOrigin';
import { markStopVisited } from '../routeRuns/visits';

const preorderSchema = orderDocumentSchema.extend({
  customerId: idSchema,
  receiver: partySchema,
  deliveryDate: businessDateSchema,
});

/** A synced row cannot be deleted, so a removed line is emptied. */
const REMOVED_LINE = {
  quantity: 0,
  grossCents: 0,
  discountCents: 0,
  netCents: 0,
  taxCents: 0,
  totalCents: 0,
};

async function getAccessiblePreorder(context: CommandContext, id: string): Promise<Order> {
  const { store, user } = context;
  const preorder = await getOrderOfKind(context, id, ['preorder']);
  const isOwnCustomer =
    preorder.customerId !== null && (await canAccessCustomer(store, user, preorder.customerId));
  if (preorder.sellerId !== user.id && !isOwnCustomer) {
    throw new CommandRejectedError('forbidden', `user "${user.id}" has no access to pre-order "${id}"`);
  }
  return preorder;
}

export const createPreorderCommand = defineCommand({
  type: 'createPreorder',
  roles: ['admin', 'seller'],
  payloadSchema: preorderSchema,
  async verify(context, preorder) {
    await verifyDocumentOrigin(context, preorder);
    await verifyOrderLines(context, preorder, null);
  },
  async apply(context, preorder) {
    const order = buildOrderRow(context, preorder, {
      kind: 'preorder',
      status: 'open',
      terms: 'cash',
      balanceDueCents: 0,
      creditDays: 0,
      dueDate: null,
      deliveryDate: preorder.deliveryDate,
      preorderId: null,
    });
    await context.store.insertRows('orders', [order]);
    await context.store.insertRows('orderLines', buildOrderLineRows(preorder));
    await markStopVisited(context, preorder.origin.routeRunId, preorder.customerId);
  },
});

/** An edit that arrives after the conversion or cancellation changes nothing. */
export const updatePreorderCommand = defineCommand({
  type: 'updatePreorder',
  roles: ['admin', 'seller'],
  payloadSchema: preorderSchema.pick({ id: true, lines: true, deliveryDate: true, note: true }),
  async verify(context, { id, lines }) {
    await verifyOrderLines(context, { ...(await getAccessiblePreorder(context, id)), lines }, id);
  },
  async apply({ store }, { id, lines, deliveryDate, note }) {
    if ((await store.getRow('orders', id)).status !== 'open') {
      return;
    }
    for (const removedLine of (await listOrderLines(store, id)).slice(lines.length)) {
      await store.updateRow('orderLines', removedLine.id, REMOVED_LINE);
    }
    await store.upsertRows('orderLines', buildOrderLineRows({ id, lines }));
    await store.updateRow('orders', id, { ...calculateTotals(lines), deliveryDate, note });
  },
});

export const cancelPreorderCommand = defineCommand({
  type: 'cancelPreorder',
  roles: ['admin', 'seller'],
  payloadSchema: reversalPayloadSchema,
  async verify(context, { id }) {
    await getAccessiblePreorder(context, id);
  },
  async apply({ store, occurredAt }, { id, reason }) {
    if ((await store.getRow('orders', id)).status === 'open') {
      await store.updateRow('orders', id, { status: 'voided', voidedAt: occurredAt, voidReason: reason });
    }
  },
});
