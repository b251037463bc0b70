import { setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '@carreta/server/http/errors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).default(0),
  /** "fail" answers 503, and "refuse" answers 401. */
  mode: z.enum(['normal', 'fail', 'refuse']).default('normal'),
});

/** POST /dev/faults makes the API's routes delay, fail or refuse until it is called with an empty object. */
export function registerFaultRoutes(server: FastifyInstance): void {
  let faults = faultsSchema.parse({});

  server.post('/dev/faults', { schema: { body: faultsSchema } }, (request) => {
    faults = faultsSchema.parse(request.body);
    return faults;
  });

  server.addHook('onRequest', async (request) => {
    if (request.url.startsWith('/dev/')) {
      return;
    }
    if (faults.delayMs > 0) {
      await sleep(faults.delayMs);
    }
    if (faults.mode === 'fail') {
      throw new HttpError(503, 'server_error', 'injected fault: mode is "fail"');
    }
    if (faults.mode === 'refuse') {
      throw new HttpError(401, 'unauthorized', 'injected fault: mode is "refuse"');
    }
  });
}
