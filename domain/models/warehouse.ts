import { z } from 'zod';
import { instantSchema, nameSchema, noteSchema, type EditableRow } from './primitives';

export const warehouseFieldsSchema = z.strictObject({
  name: nameSchema,
  address: noteSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});
export type WarehouseFields = z.infer<typeof warehouseFieldsSchema>;

export interface Warehouse extends WarehouseFields, EditableRow {}
