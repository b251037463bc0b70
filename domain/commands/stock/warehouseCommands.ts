import { z } from 'zod';
import { idSchema } from '../../models/primitives';
import { warehouseFieldsSchema } from '../../models/warehouse';
import { defineCommand } from '../command';
import { applyFieldChanges } from '../fieldChanges';

export const createWarehouseCommand = defineCommand({
  type: 'createWarehouse',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, fields: warehouseFieldsSchema }),
  apply: ({ store }, { id, fields }) =>
    store.insertRows('warehouses', [{ id, ...fields, fieldTimestamps: '{}' }]),
});

export const updateWarehouseCommand = defineCommand({
  type: 'updateWarehouse',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, changes: warehouseFieldsSchema.partial() }),
  apply: (context, payload) => applyFieldChanges(context, 'warehouses', payload),
});
