import type { Endpoint } from '@carreta/domain/api/endpoint';
import { errorResponseSchema } from '@carreta/domain/api/errors';
import { gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 60_000;
const MIN_COMPRESSED_BODY_LENGTH = 1024;

/** The server could not be reached, or did not answer in time. */
export class NetworkError extends Error {}

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface ApiConfiguration {
  baseUrl: string;
  fetch(url: string, request: HttpRequest): Promise<Pick<Response, 'status' | 'text'>>;
}

export interface ApiClient {
  /** Throws NetworkError or ApiError. fileBytes is the body of an endpoint that declares maxFileBytes. */
  sendRequest<Input extends z.ZodType<unknown, object>, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
    fileBytes?: Uint8Array<ArrayBuffer>,
  ): Promise<z.output<Output>>;
}

function buildQueryPath(pathTemplate: string, input: object): string {
  let path = pathTemplate;
  const query: string[] = [];
  for (const [name, value] of Object.entries(input)) {
    const encodedValue = encodeURIComponent(String(value));
    if (path.includes(`:${name}`)) {
      path = path.replace(`:${name}`, encodedValue);
    } else if (value !== undefined) {
      query.push(`${name}=${encodedValue}`);
    }
  }
  return query.length === 0 ? path : `${path}?${query.join('&')}`;
}

function encodeBody(input: object): Pick<HttpRequest, 'headers' | 'body'> {
  const json = JSON.stringify(input);
  const headers = { 'content-type': 'application/json' };
  if (json.length < MIN_COMPRESSED_BODY_LENGTH) {
    return { headers, body: json };
  }
  return {
    headers: { ...headers, 'content-encoding': 'gzip' },
    body: new Uint8Array(gzipSync(strToU8(json))),
  };
}

type EncodedRequest = Pick<HttpRequest, 'headers' | 'body'> & { path: string };

function encodeRequest(
  { method, path }: Endpoint,
  input: object,
  fileBytes?: Uint8Array<ArrayBuffer>,
): EncodedRequest {
  if (fileBytes) {
    return {
      path: buildQueryPath(path, input),
      headers: { 'content-type': 'application/octet-stream' },
      body: fileBytes,
    };
  }
  return method === 'GET'
    ? { path: buildQueryPath(path, input), headers: {} }
    : { path, ...encodeBody(input) };
}

export function createApiClient(configuration: ApiConfiguration, token: string | null): ApiClient {
  async function fetchJson(
    endpoint: Endpoint,
    { path, headers, body }: EncodedRequest,
  ): Promise<{ status: number; body: unknown }> {
    const { method } = endpoint;
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await configuration.fetch(configuration.baseUrl + path, {
        method,
        headers: token === null ? headers : { ...headers, authorization: `Bearer ${token}` },
        body,
        signal: controller.signal,
      });
      // A body that is not JSON comes from a proxy or a captive portal, so it counts as no connection.
      return { status: response.status, body: JSON.parse(await response.text()) };
    } catch (cause) {
      throw new NetworkError(`${method} ${endpoint.path} received no response from the server`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    async sendRequest(endpoint, input, fileBytes) {
      const { status, body } = await fetchJson(endpoint, encodeRequest(endpoint, input, fileBytes));
      if (status === 200) {
        return endpoint.output.parse(body);
      }
      const { code = 'server_error', message = '' } = errorResponseSchema.safeParse(body).data ?? {};
      throw new ApiError(status, code, `${endpoint.method} ${endpoint.path} answered ${status}: ${message}`);
    },
  };
}
