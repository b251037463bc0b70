import { defineEndpoint, emptyObjectSchema } from '@carreta/domain/api/endpoint';
import { z } from 'zod';
import { haciendaModeSchema } from '../fakes/hacienda/haciendaState';

export const haciendaModeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/dev/hacienda',
  summary: 'Set how the fake Hacienda treats one issuer',
  access: 'public',
  input: z.object({ issuerId: z.string(), mode: haciendaModeSchema }),
  output: emptyObjectSchema,
});
