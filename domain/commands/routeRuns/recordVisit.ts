import { z } from 'zod';
import { recordVisitOutcome, skipPendingStop } from './visits';
import { idSchema, noteSchema } from '../../models/primitives';
import { getVisitId, VISIT_REASONS } from '../../models/visit';
import { defineCommand } from '../command';
import { verifyDocumentOrigin } from '../documentOrigin';

const payloadSchema = z.strictObject({
  routeRunId: idSchema,
  customerId: idSchema,
  status: z.enum(['no_sale', 'skipped']),
  reason: z.enum(VISIT_REASONS),
  note: noteSchema.nullable(),
});
export type RecordVisitPayload = z.infer<typeof payloadSchema>;

/** Records a stop that ended without a document. A document marks its own stop as visited. */
export const recordVisitCommand = defineCommand({
  type: 'recordVisit',
  roles: ['admin', 'seller'],
  payloadSchema,
  verify: (context, { routeRunId, customerId }) =>
    verifyDocumentOrigin(context, {
      id: getVisitId(routeRunId, customerId),
      number: null,
      customerId,
      origin: { routeRunId, routeId: null, truckId: null },
    }),
  apply: (context, outcome) =>
    outcome.status === 'skipped' ? skipPendingStop(context, outcome) : recordVisitOutcome(context, outcome),
});
