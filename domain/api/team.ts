import { z } from 'zod';
import { accessCodeSchema, credentialsSchema, languageSchema, newPasswordSchema } from './auth';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { emailSchema, idSchema, instantSchema, nameSchema } from '../models/primitives';
import { roleSchema } from '../models/user';

const inviteSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: roleSchema,
  code: z.string(),
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const listInvitesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/invites',
  summary: 'List the invites that can still be redeemed',
  access: 'admin',
  input: emptyObjectSchema,
  output: z.array(inviteSchema),
});

export const createInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/invites',
  summary: "Mail an invite code. It replaces the email's earlier invite",
  access: 'admin',
  rateLimit: { maxCount: 50, counts: 'requests' },
  input: z.object({ email: emailSchema, role: roleSchema, language: languageSchema }),
  output: inviteSchema,
});
export type NewInvite = z.infer<typeof createInviteEndpoint.input>;

export const revokeInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/invites/revoke',
  summary: 'Revoke an invite',
  access: 'admin',
  input: z.object({ id: idSchema }),
  output: emptyObjectSchema,
});

export const redeemInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/invites/redeem',
  summary: 'Join a company with an invite code',
  access: 'public',
  rateLimit: { maxCount: 10, counts: 'failures' },
  input: z.object({
    code: accessCodeSchema,
    email: emailSchema,
    name: nameSchema,
    password: newPasswordSchema,
    /** A random value that the phone keeps. Joining again with it after a server restore yields the same userId. */
    installationSecret: z.string().min(32).max(100).optional(),
  }),
  output: credentialsSchema,
});
export type InviteRedemption = z.infer<typeof redeemInviteEndpoint.input>;

export const changeAccessEndpoint = defineEndpoint({
  method: 'POST',
  path: '/team/access',
  summary: "Change a user's role, or deactivate or reactivate them",
  access: 'admin',
  input: z.object({ userId: idSchema, role: roleSchema.optional(), isActive: z.boolean().optional() }),
  output: emptyObjectSchema,
});
export type AccessChange = z.infer<typeof changeAccessEndpoint.input>;

const heldCommandsSchema = z.object({
  userId: idSchema,
  commandCount: z.int(),
  documentNumbers: z.array(z.string()),
});
export type HeldCommands = z.infer<typeof heldCommandsSchema>;

export const listHeldCommandsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/team/held-commands',
  summary: 'Summarize, per user, the commands that arrived after a deactivation or from a revoked device',
  access: 'admin',
  input: emptyObjectSchema,
  output: z.array(heldCommandsSchema),
});

export const decideHeldCommandsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/team/held-commands',
  summary: "Apply or reject a user's held commands",
  access: 'admin',
  input: z.object({ userId: idSchema, decision: z.enum(['apply', 'reject']) }),
  output: emptyObjectSchema,
});
export type HeldCommandsDecision = z.infer<typeof decideHeldCommandsEndpoint.input>;
