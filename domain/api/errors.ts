import { z } from 'zod';

/** The body of every response with a 4xx or 5xx status. */
export const errorResponseSchema = z.object({
  /** Stable, for programs. The app translates it. */
  code: z.string(),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
