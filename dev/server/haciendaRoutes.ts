import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { haciendaModeEndpoint } from './haciendaModeEndpoint';
import type { FakeHacienda } from '../fakes/hacienda/fakeHacienda';
import { createTestCertificate, createTestCredentials } from '../fakes/hacienda/testCredentials';

const paramsSchema = z.object({ issuerId: z.string() });

/** Switches the fake's mode, and hands out the test credentials of any issuer. */
export function registerHaciendaRoutes(server: FastifyInstance, hacienda: FakeHacienda): void {
  server.post(haciendaModeEndpoint.path, { schema: { body: haciendaModeEndpoint.input } }, (request) => {
    const { issuerId, mode } = haciendaModeEndpoint.input.parse(request.body);
    hacienda.modesByIssuerId.set(issuerId, mode);
    return {};
  });

  server.get('/dev/hacienda/:issuerId', (request) => {
    const { issuerId } = paramsSchema.parse(request.params);
    const { username, password, pin } = createTestCredentials(issuerId);
    return { username, password, pin, certificatePath: `/dev/hacienda/${issuerId}/certificate.p12` };
  });

  server.get('/dev/hacienda/:issuerId/certificate.p12', (request, reply) =>
    reply
      .type('application/x-pkcs12')
      .send(createTestCertificate(paramsSchema.parse(request.params).issuerId)),
  );
}
