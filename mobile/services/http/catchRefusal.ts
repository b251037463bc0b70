import { ApiError } from './apiClient';

/** Resolves to the error code when the server refuses with an expected one, and to null on success. */
export async function catchRefusal<const Code extends string>(
  request: Promise<unknown>,
  expectedCodes: readonly Code[],
): Promise<Code | null> {
  try {
    await request;
    return null;
  } catch (error) {
    const code = expectedCodes.find((expected) => error instanceof ApiError && error.code === expected);
    if (code === undefined) {
      throw error;
    }
    return code;
  }
}
