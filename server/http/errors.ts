import type { ErrorResponse } from '@carreta/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An expected refusal. Its code and message are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function buildErrorResponse(error: FastifyError | HttpError, statusCode: number): ErrorResponse {
  if (error instanceof HttpError) {
    return { code: error.code, message: error.message };
  }
  if (statusCode >= 500) {
    return { code: 'server_error', message: 'internal server error' };
  }
  return { code: statusCode === 413 ? 'request_too_large' : 'invalid_request', message: error.message };
}

export function sendErrorResponse(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500 && !(error instanceof HttpError)) {
    request.log.error({ err: error }, 'request failed');
  }
  return reply.status(statusCode).send(buildErrorResponse(error, statusCode));
}

export function sendNotFoundResponse(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const response: ErrorResponse = {
    code: 'not_found',
    message: `no ${request.method} route matches the path`,
  };
  return reply.status(404).send(response);
}
