import { z } from 'zod';
import {
  businessDateSchema,
  documentNumberSchema,
  idSchema,
  noteSchema,
  positiveCentsSchema,
} from '../../models/primitives';
import { getCompany } from '../../queries/company';
import { countDaysBetween } from '../../utils/dates';
import { buildIssuer, buildReceiver } from '../../rules/parties';
import { defineCommand } from '../command';
import { buildOrderRow } from '../sales/orderDocument';
import { allocateCustomerCredit, changeCustomerBalance } from '../sales/receivables';

export const openingBalanceSchema = z.strictObject({
  /** Derived from the debt, so that two phones that import it agree. */
  id: idSchema,
  customerId: idSchema,
  amountCents: positiveCentsSchema,
  issueDate: businessDateSchema,
  dueDate: businessDateSchema,
  /** The invoice's number in the previous system. */
  reference: noteSchema.nullable(),
});
export type OpeningBalance = z.infer<typeof openingBalanceSchema>;

export const recordOpeningBalanceCommand = defineCommand({
  type: 'recordOpeningBalance',
  roles: ['admin'],
  payloadSchema: openingBalanceSchema.extend({ number: documentNumberSchema }),
  async apply(context, { id, number, customerId, amountCents, issueDate, dueDate, reference }) {
    const { store } = context;
    if (await store.findRow('orders', id)) {
      return;
    }
    const order = buildOrderRow(
      context,
      {
        id,
        number,
        customerId,
        origin: { truckId: null, routeId: null, routeRunId: null },
        issuer: buildIssuer(await getCompany(store)),
        receiver: buildReceiver(await store.getRow('customers', customerId)),
        lines: [],
        note: reference,
      },
      {
        kind: 'opening_balance',
        status: 'open',
        terms: 'credit',
        balanceDueCents: amountCents,
        creditDays: countDaysBetween(issueDate, dueDate),
        dueDate,
        deliveryDate: null,
        preorderId: null,
      },
    );
    // The issue date orders the debt among the invoices, which are paid oldest first.
    await store.insertRows('orders', [
      { ...order, businessDate: issueDate, subtotalCents: amountCents, totalCents: amountCents },
    ]);
    await changeCustomerBalance(context, customerId, amountCents);
    await allocateCustomerCredit(context, customerId);
  },
});
