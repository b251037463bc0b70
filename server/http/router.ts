import type { Endpoint } from '@carreta/domain/api/endpoint';
import { errorResponseSchema } from '@carreta/domain/api/errors';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';
import { countAttempt, refundAttempt } from './rateLimit';
import { authenticateRequest, type Caller } from '../auth/authentication';
import type { ServerContext } from '../serverContext';

export interface Router {
  /** The handler runs only for a caller with the endpoint's access level. Its rate limit is per user. */
  addRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handleRequest: (input: z.output<Input>, caller: Caller) => Promise<z.output<Output>>,
  ): void;
  /** Like addRoute, for an endpoint that declares maxFileBytes. The body is not parsed, whatever its Content-Type. */
  addFileRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handleRequest: (input: z.output<Input>, caller: Caller, fileBytes: Buffer) => Promise<z.output<Output>>,
  ): void;
  /** The endpoint's rate limit is per email. All public routes also share a limit per IP address. */
  addPublicRoute<Input extends z.ZodType<{ email: string }>, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handleRequest: (input: z.output<Input>) => Promise<z.output<Output>>,
  ): void;
}

function getInputSource(endpoint: Endpoint): 'params' | 'query' | 'body' {
  if (endpoint.path.includes(':')) {
    return 'params';
  }
  return endpoint.method === 'GET' || endpoint.maxFileBytes !== undefined ? 'query' : 'body';
}

function buildSchema(endpoint: Endpoint): FastifySchema {
  const source = getInputSource(endpoint);
  return {
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'public' ? [] : [{ bearerToken: [] }],
    [source === 'query' ? 'querystring' : source]: endpoint.input,
    response: { 200: endpoint.output, default: errorResponseSchema },
  };
}

export function createRouter(server: FastifyInstance, context: ServerContext): Router {
  function registerEndpoint<Input extends z.ZodType>(
    endpoint: Endpoint<Input>,
    handleRequest: (input: z.output<Input>, request: FastifyRequest) => Promise<unknown>,
    scope = server,
  ): void {
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: buildSchema(endpoint),
      bodyLimit: endpoint.maxFileBytes,
      // This runs before the body is read, so a refused client cannot make the server parse it.
      async onRequest(request) {
        if (endpoint.access === 'public') {
          await countAttempt(context, request.ip, context.maxPublicRequestsPerAddress);
        } else {
          request.setDecorator(
            'caller',
            await authenticateRequest(context, request.headers.authorization, endpoint.access),
          );
        }
      },
      // The validator has replaced this part of the request with the output of the input schema.
      handler: (request) => handleRequest(request[getInputSource(endpoint)] as z.output<Input>, request),
    });
  }

  async function runWithRateLimit(
    { path, rateLimit }: Endpoint,
    subject: string,
    run: () => Promise<unknown>,
  ): Promise<unknown> {
    const key = `${path} ${subject}`;
    if (rateLimit) {
      await countAttempt(context, key, rateLimit.maxCount);
    }
    const output = await run();
    if (rateLimit?.counts === 'failures') {
      await refundAttempt(context, key);
    }
    return output;
  }

  function runForCaller(
    endpoint: Endpoint,
    request: FastifyRequest,
    run: (caller: Caller) => Promise<unknown>,
  ): Promise<unknown> {
    const caller = request.getDecorator<Caller>('caller');
    return runWithRateLimit(endpoint, caller.userId, () => run(caller));
  }

  return {
    addRoute: (endpoint, handleRequest) =>
      registerEndpoint(endpoint, (input, request) =>
        runForCaller(endpoint, request, (caller) => handleRequest(input, caller)),
      ),
    addFileRoute(endpoint, handleRequest) {
      // A plugin's content type parsers do not affect other routes.
      void server.register(async (scope) => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
        registerEndpoint(
          endpoint,
          (input, request) => {
            const fileBytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
            return runForCaller(endpoint, request, (caller) => handleRequest(input, caller, fileBytes));
          },
          scope,
        );
      });
    },
    addPublicRoute: (endpoint, handleRequest) =>
      registerEndpoint(endpoint, (input) =>
        runWithRateLimit(endpoint, input.email, () => handleRequest(input)),
      ),
  };
}
