import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { HttpError } from './errors';
import type { ServerContext } from '../serverContext';

/** Adds /health and /openapi.json. The latter describes the routes that are registered after this call. */
export async function registerOperationRoutes(
  server: FastifyInstance,
  { database, log }: ServerContext,
): Promise<void> {
  server.get('/health', { logLevel: 'warn' }, async () => {
    try {
      await sql`select 1`.execute(database.connection);
    } catch (error) {
      log.error({ err: error }, 'health check failed');
      throw new HttpError(503, 'server_error', 'the database is not reachable');
    }
    return { status: 'ok' };
  });

  server.get('/openapi.json', () => server.swagger());

  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Carreta', version: '1.1.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
}
