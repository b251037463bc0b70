import { UnknownReferenceError } from '@carreta/domain/database/store';
import { ApiError, NetworkError } from '../services/http/apiClient';

export type ErrorKind = 'offline' | 'rateLimited' | 'server' | 'notFound' | 'unexpected';

/** Reduces a thrown error to the few kinds that call for different advice to the user. */
export function classifyError(error: unknown): ErrorKind {
  if (error instanceof NetworkError) {
    return 'offline';
  }
  if (error instanceof UnknownReferenceError || (error instanceof ApiError && error.status === 404)) {
    return 'notFound';
  }
  if (error instanceof ApiError) {
    return error.status === 429 ? 'rateLimited' : 'server';
  }
  return 'unexpected';
}
