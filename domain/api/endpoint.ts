import { z } from 'zod';

/** One HTTP call, declared once for the server and the app. The input of a GET is its query string. */
export interface Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST';
  /** Each ":name" segment is a field of the input. */
  path: string;
  summary: string;
  /**
   * Who may call it. "session" is any valid token, also a deactivated user's or a revoked device's;
   * "member" is an active user of either role.
   */
  access: 'public' | 'session' | 'member' | 'admin';
  /** Per 15 minutes, and per user or, for a public endpoint, per email. */
  rateLimit?: { maxCount: number; counts: 'requests' | 'failures' };
  /** Makes the body a file's raw bytes, up to this size. The input is then the query string. */
  maxFileBytes?: number;
  input: Input;
  output: Output;
}

export function defineEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}

export const emptyObjectSchema = z.object({});
