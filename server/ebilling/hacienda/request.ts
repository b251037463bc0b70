import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 15_000;

/** A request failed without deciding anything about a document, so it can be repeated. */
export class HaciendaError extends Error {
  constructor(
    readonly reason: 'unreachable' | 'sign_in_failed',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface HaciendaResponse {
  url: string;
  status: number;
  /** The X-Error-Cause header, or an empty string. */
  errorCause: string;
  body: string;
}

export async function sendHaciendaRequest(url: string, request: RequestInit = {}): Promise<HaciendaResponse> {
  try {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const errorCause = response.headers.get('x-error-cause') ?? '';
    return { url, status: response.status, errorCause, body: await response.text() };
  } catch (cause) {
    throw new HaciendaError('unreachable', `${url} sent no response`, { cause });
  }
}

export function createStatusError({ url, status }: HaciendaResponse): HaciendaError {
  return new HaciendaError('unreachable', `${url} answered with status ${status}`);
}

/** Throws HaciendaError for any status but 200, and for another body, such as a gateway's error page. */
export function parseResponse<Body>(response: HaciendaResponse, schema: z.ZodType<Body>): Body {
  if (response.status !== 200) {
    throw createStatusError(response);
  }
  try {
    return schema.parse(JSON.parse(response.body));
  } catch {
    // The parser's error is dropped because it can quote a token.
    throw new HaciendaError('unreachable', `${response.url} answered with an unexpected body`);
  }
}
