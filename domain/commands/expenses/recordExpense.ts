import { documentOriginSchema } from '../../models/document';
import { expenseFieldsSchema } from '../../models/expense';
import { idSchema } from '../../models/primitives';
import { defineCommand } from '../command';
import { buildDocumentHeader, verifyDocumentOrigin } from '../documentOrigin';

const payloadSchema = expenseFieldsSchema
  .extend({ id: idSchema, origin: documentOriginSchema })
  .refine(
    ({ origin }) => origin.truckId !== null || origin.routeId !== null,
    'origin needs a truckId or a routeId',
  )
  .refine(
    ({ paidFrom, origin }) => paidFrom === 'company' || origin.routeRunId !== null,
    'paidFrom "route_cash" needs origin.routeRunId',
  );

export const recordExpenseCommand = defineCommand({
  type: 'recordExpense',
  roles: ['admin', 'seller'],
  payloadSchema,
  verify: (context, { id, origin }) =>
    verifyDocumentOrigin(context, { id, number: null, customerId: null, origin }),
  apply: (context, { origin, ...fields }) =>
    context.store.insertRows('expenses', [
      { ...fields, ...buildDocumentHeader(context, origin), voidedAt: null },
    ]),
});
