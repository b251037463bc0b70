import { MAX_BODY_BYTES } from '@carreta/domain/api/sync';
import compress from '@fastify/compress';
import createFastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerPasswordRoutes } from './auth/passwordRoutes';
import type { ServerDependencies } from './dependencies';
import { registerPhotoRoutes } from './files/photoRoutes';
import { sendErrorResponse, sendNotFoundResponse } from './http/errors';
import { createRouter } from './http/router';
import { ALL_JOBS } from './jobs/registry';
import { registerStockRoutes } from './stock/stockRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTeamRoutes } from './team/teamRoutes';

/** Starts the job queue and returns a server that is ready to listen. Closing it closes the database. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const server = createFastify({ bodyLimit: MAX_BODY_BYTES, logger: { level: dependencies.logLevel } });
  const context = { ...dependencies, log: server.log };

  server.decorateRequest('caller');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(sendNotFoundResponse);
  await server.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });

  const router = createRouter(server, context);
  registerAuthRoutes(router, context);
  registerPasswordRoutes(router, context);
  registerPhotoRoutes(router, context);
  registerStockRoutes(router, context);
  registerSyncRoutes(router, context);
  registerTeamRoutes(router, context);

  await dependencies.jobQueue.start(ALL_JOBS, context);
  server.addHook('onClose', async () => {
    await dependencies.jobQueue.stop();
    await dependencies.database.connection.destroy();
  });
  return server;
}
