import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { ApiError } from './apiClient';

/** Turns the server's expected refusals into failures. Every other error is thrown. */
export async function catchRefusal<Value, const Code extends string>(
  request: Promise<Value>,
  expectedCodes: readonly Code[],
): Promise<Result<Value, Code>> {
  try {
    return createSuccess(await request);
  } catch (error) {
    const code = expectedCodes.find((expected) => error instanceof ApiError && error.code === expected);
    if (code === undefined) {
      throw error;
    }
    return createFailure(code);
  }
}
