import { z } from 'zod';
import type { InvoicePayload } from './invoicePayload';
import { creditOverrideFieldsSchema, type CreditOverride } from '../../models/creditOverride';
import { idSchema } from '../../models/primitives';
import { canAccessCustomer } from '../../queries/sellerScope';
import { CommandRejectedError, defineCommand, type CommandContext } from '../command';

const newOverrideSchema = creditOverrideFieldsSchema.extend({ id: idSchema });

function insertOverride(
  { store, user, occurredAt, businessDate }: CommandContext,
  override: z.infer<typeof newOverrideSchema>,
  status: 'requested' | 'granted',
): Promise<void> {
  const decidedBy = status === 'granted' ? user.id : null;
  return store.insertRows('creditOverrides', [
    { ...override, status, requestedBy: user.id, decidedBy, orderId: null, occurredAt, businessDate },
  ]);
}

async function verifyCustomerAccess(
  { store, user }: CommandContext,
  { customerId }: { customerId: string },
): Promise<void> {
  await store.getRow('customers', customerId);
  if (!(await canAccessCustomer(store, user, customerId))) {
    throw new CommandRejectedError(
      'forbidden',
      `user "${user.id}" has no access to customer "${customerId}"`,
    );
  }
}

/** The override that an invoice names, if it is its customer's and still unused. */
export async function findUsableOverride(
  { store }: CommandContext,
  { creditOverrideId, customerId }: InvoicePayload,
): Promise<CreditOverride | null> {
  const override =
    creditOverrideId === null ? null : await store.findRow('creditOverrides', creditOverrideId);
  return override?.status === 'granted' && override.customerId === customerId ? override : null;
}

export const requestCreditOverrideCommand = defineCommand({
  type: 'requestCreditOverride',
  roles: ['admin', 'seller'],
  payloadSchema: newOverrideSchema,
  verify: verifyCustomerAccess,
  apply: (context, override) => insertOverride(context, override, 'requested'),
});

export const grantCreditOverrideCommand = defineCommand({
  type: 'grantCreditOverride',
  roles: ['admin'],
  payloadSchema: newOverrideSchema,
  verify: verifyCustomerAccess,
  apply: (context, override) => insertOverride(context, override, 'granted'),
});

/** Answers a request. Denying a granted override withdraws it; a used one never changes. */
export const decideCreditOverrideCommand = defineCommand({
  type: 'decideCreditOverride',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, status: z.enum(['granted', 'denied']) }),
  async apply({ store, user }, { id, status }) {
    if ((await store.getRow('creditOverrides', id)).status !== 'used') {
      await store.updateRow('creditOverrides', id, { status, decidedBy: user.id });
    }
  },
});
