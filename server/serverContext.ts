import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from './dependencies';

/** What request handlers and jobs work with. */
export interface ServerContext extends ServerDependencies {
  log: FastifyBaseLogger;
}
