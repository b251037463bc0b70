import type { Endpoint } from '@carreta/domain/api/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { authenticateRequest, type Caller } from '../auth/authentication';
import type { ServerContext } from '../serverContext';

export interface Router {
  /** The handler runs only for a caller with the endpoint's access level. */
  addRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handleRequest: (input: z.output<Input>, caller: Caller) => Promise<z.output<Output>>,
  ): void;
  addPublicRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handleRequest: (input: z.output<Input>) => Promise<z.output<Output>>,
  ): void;
}

function getInputSource(endpoint: Endpoint): 'params' | 'query' | 'body' {
  if (endpoint.path.includes(':')) {
    return 'params';
  }
  return endpoint.method === 'GET' ? 'query' : 'body';
}

export function createRouter(server: FastifyInstance, context: ServerContext): Router {
  function registerEndpoint<Input extends z.ZodType>(
    endpoint: Endpoint<Input>,
    handleRequest: (input: z.output<Input>, request: FastifyRequest) => Promise<unknown>,
  ): void {
    const { method, path, summary, access, input, output } = endpoint;
    const source = getInputSource(endpoint);
    server.route({
      method,
      url: path,
      schema: { summary, [source === 'query' ? 'querystring' : source]: input, response: { 200: output } },
      // Authenticating before the body is read keeps anonymous clients from making the server parse it.
      async onRequest(request) {
        if (access !== 'public') {
          request.setDecorator(
            'caller',
            await authenticateRequest(context, request.headers.authorization, access),
          );
        }
      },
      // The validator has replaced request[source] with the output of the input schema.
      handler: (request) => handleRequest(request[source] as z.output<Input>, request),
    });
  }

  return {
    addRoute: (endpoint, handleRequest) =>
      registerEndpoint(endpoint, (input, request) =>
        handleRequest(input, request.getDecorator<Caller>('caller')),
      ),
    addPublicRoute: registerEndpoint,
  };
}
