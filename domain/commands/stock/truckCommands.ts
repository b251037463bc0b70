import { z } from 'zod';
import { idSchema } from '../../models/primitives';
import { truckFieldsSchema } from '../../models/truck';
import { defineCommand } from '../command';
import { applyFieldChanges } from '../fieldChanges';

export const createTruckCommand = defineCommand({
  type: 'createTruck',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, fields: truckFieldsSchema }),
  async apply({ store }, { id, fields }) {
    await store.getRows('users', [fields.sellerId]);
    await store.insertRows('trucks', [{ id, ...fields, fieldTimestamps: '{}' }]);
  },
});

export const updateTruckCommand = defineCommand({
  type: 'updateTruck',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, changes: truckFieldsSchema.partial() }),
  async apply(context, payload) {
    await context.store.getRows('users', [payload.changes.sellerId ?? null]);
    await applyFieldChanges(context, 'trucks', payload);
  },
});
