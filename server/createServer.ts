import { MAX_BODY_BYTES } from '@carreta/domain/api/sync';
import compress from '@fastify/compress';
import createFastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerPasswordRoutes } from './auth/passwordRoutes';
import type { ServerDependencies } from './dependencies';
import { registerEBillingRoutes } from './ebilling/eBillingRoutes';
import { registerPhotoRoutes } from './files/photoRoutes';
import { sendErrorResponse, sendNotFoundResponse } from './http/errors';
import { buildLoggerOptions } from './http/logging';
import { registerOperationRoutes } from './http/operationRoutes';
import { createRouter } from './http/router';
import { registerImportRoutes } from './imports/importRoutes';
import { ALL_JOBS } from './jobs/registry';
import { registerPrivacyRoutes } from './privacy/privacyRoutes';
import { registerReportRoutes } from './reports/reportRoutes';
import { registerStockRoutes } from './stock/stockRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerDeviceRoutes } from './team/deviceRoutes';
import { registerTeamRoutes } from './team/teamRoutes';
import { registerTrackingRoutes } from './tracking/trackingRoutes';

/** Starts the job queue and returns a server that is ready to listen. Closing it closes the database. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const server = createFastify({
    bodyLimit: MAX_BODY_BYTES,
    logger: buildLoggerOptions(dependencies.logLevel),
    trustProxy: dependencies.trustedProxies,
  });
  const context = { ...dependencies, log: server.log };

  server.decorateRequest('caller');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(sendNotFoundResponse);
  await server.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });
  await registerOperationRoutes(server, context);

  const router = createRouter(server, context);
  registerAuthRoutes(router, context);
  registerDeviceRoutes(router, context);
  registerEBillingRoutes(router, context);
  registerImportRoutes(router, context);
  registerPasswordRoutes(router, context);
  registerPhotoRoutes(router, context);
  registerPrivacyRoutes(router, context);
  registerReportRoutes(router, context);
  registerStockRoutes(router, context);
  await registerSyncRoutes(router, context);
  registerTeamRoutes(router, context);
  registerTrackingRoutes(router, context);

  await dependencies.jobQueue.start(ALL_JOBS, context);
  // A connection that stayed open after its last response would delay the shutdown until it timed out.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) {
      void reply.header('connection', 'close');
    }
  });
  server.addHook('onClose', async () => {
    await dependencies.jobQueue.stop();
    await dependencies.database.connection.destroy();
  });
  return server;
}
