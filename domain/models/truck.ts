import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, nameSchema, type EditableRow } from './primitives';

export const truckFieldsSchema = z.strictObject({
  name: nameSchema,
  plate: createTextSchema(20),
  sellerId: idSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});
export type TruckFields = z.infer<typeof truckFieldsSchema>;

export interface Truck extends TruckFields, EditableRow {}
