import { z } from 'zod';
import { categoryFieldsSchema } from '../../models/category';
import { idSchema } from '../../models/primitives';
import { defineCommand } from '../command';
import { applyFieldChanges } from '../fieldChanges';

export const createCategoryCommand = defineCommand({
  type: 'createCategory',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, fields: categoryFieldsSchema }),
  apply: ({ store }, { id, fields }) =>
    store.insertRows('categories', [{ id, ...fields, fieldTimestamps: '{}' }]),
});

export const updateCategoryCommand = defineCommand({
  type: 'updateCategory',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, changes: categoryFieldsSchema.partial() }),
  apply: (context, payload) => applyFieldChanges(context, 'categories', payload),
});
