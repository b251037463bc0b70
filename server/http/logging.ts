import type { FastifyServerOptions } from 'fastify';
import type { ServerDependencies } from '../dependencies';

/** SMTP errors quote the recipient. */
const EMAIL_PATTERN = /\b[\w.+-]{1,64}@[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi;

/** Logs JSON lines without IP addresses, query strings, emails or the row values of database errors. */
export function buildLoggerOptions(level: ServerDependencies['logLevel']): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
    hooks: { streamWrite: (line) => line.replace(EMAIL_PATTERN, 'redacted') },
  };
}
