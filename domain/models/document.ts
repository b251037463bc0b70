import { z } from 'zod';
import { idSchema, type BusinessDate, type Instant } from './primitives';

/** Where a document was made. Reports filter by these fields. */
export const documentOriginSchema = z.strictObject({
  truckId: idSchema.nullable(),
  routeId: idSchema.nullable(),
  routeRunId: idSchema.nullable(),
});
export type DocumentOrigin = z.infer<typeof documentOriginSchema>;

export interface DocumentHeader extends DocumentOrigin {
  sellerId: string;
  occurredAt: Instant;
  businessDate: BusinessDate;
}
