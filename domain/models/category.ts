import { z } from 'zod';
import { instantSchema, nameSchema, type EditableRow } from './primitives';

export const categoryFieldsSchema = z.strictObject({
  name: nameSchema,
  archivedAt: instantSchema.nullable(),
});
export type CategoryFields = z.infer<typeof categoryFieldsSchema>;

export interface Category extends CategoryFields, EditableRow {}
