import { z } from 'zod';
import { idSchema } from '../../models/primitives';
import { defineCommand } from '../command';

export const resolveReviewItemCommand = defineCommand({
  type: 'resolveReviewItem',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema }),
  async apply({ store, user, occurredAt }, { id }) {
    if ((await store.getRow('reviewItems', id)).resolvedAt === null) {
      await store.updateRow('reviewItems', id, { resolvedAt: occurredAt, resolvedBy: user.id });
    }
  },
});
