import { defineEndpoint, emptyObjectSchema } from '@carreta/domain/api/endpoint';
import { roleSchema } from '@carreta/domain/models/user';
import { z } from 'zod';

export const devUserEndpoint = defineEndpoint({
  method: 'POST',
  path: '/dev/users',
  summary: "Add a user to the caller's company without an invite",
  access: 'admin',
  input: z.object({ name: z.string(), email: z.string(), password: z.string(), role: roleSchema }),
  output: emptyObjectSchema,
});
