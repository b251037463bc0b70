import { z } from 'zod';
import {
  accessCodeSchema,
  credentialsSchema,
  languageSchema,
  newPasswordSchema,
  passwordSchema,
} from './auth';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { emailSchema } from '../models/primitives';

export const requestPasswordResetEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/password-reset',
  summary: 'Mail a reset code. The answer is the same for an unknown email',
  access: 'public',
  rateLimit: { maxCount: 3, counts: 'requests' },
  input: z.object({ email: emailSchema, language: languageSchema }),
  output: emptyObjectSchema,
});
export type PasswordResetRequest = z.infer<typeof requestPasswordResetEndpoint.input>;

export const confirmPasswordResetEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/password-reset/confirm',
  summary: "Set a new password with a mailed code, and end the account's sessions",
  access: 'public',
  rateLimit: { maxCount: 10, counts: 'failures' },
  input: z.object({ email: emailSchema, code: accessCodeSchema, password: newPasswordSchema }),
  output: credentialsSchema,
});
export type PasswordReset = z.infer<typeof confirmPasswordResetEndpoint.input>;

export const changePasswordEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/password',
  summary: "Change the password, and end the account's other sessions",
  access: 'member',
  rateLimit: { maxCount: 5, counts: 'requests' },
  input: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
  output: emptyObjectSchema,
});
export type PasswordChange = z.infer<typeof changePasswordEndpoint.input>;
