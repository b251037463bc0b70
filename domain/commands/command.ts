import type { z } from 'zod';
import type { Reader, Store } from '../database/store';
import type { BusinessDate, Instant } from '../models/primitives';
import type { ReviewFlag } from '../models/reviewItem';
import type { Role, User } from '../models/user';

export interface CommandContext {
  side: 'phone' | 'server';
  store: Store;
  user: User;
  commandId: string;
  occurredAt: Instant;
  businessDate: BusinessDate;
  /** occurredAt capped at the server's time, so that a phone's fast clock cannot win later edits. */
  editedAt: Instant;
  /** On the server, each flag becomes a review item. */
  flagForReview(flag: ReviewFlag): void;
}

export type CommandStep<Payload> = (context: CommandContext, payload: Payload) => Promise<void>;

interface CommandSteps<Payload> {
  /** Server only, once per batch: reads into the cache the rows that the other steps would read one by one. */
  preload?(reader: Reader, payloads: Payload[]): Promise<void>;
  /** Server only, before apply: rejects what the user may not do and flags what is irregular. */
  verify?: CommandStep<Payload>;
  /** Runs on the phone and on the server. It reads no clock and no random source. */
  apply: CommandStep<Payload>;
  /** Writes the administrator-only cost tables after apply. A seller's phone skips it. */
  applyCosts?: CommandStep<Payload>;
}

interface CommandDefinition<Payload> extends CommandSteps<Payload> {
  /** Stored in outboxes, so it never changes. */
  type: string;
  roles: readonly Role[];
  /** Must keep accepting the payloads that released versions have queued. */
  payloadSchema: z.ZodType<Payload>;
}

export type RejectionReason = 'malformed' | 'forbidden';

export class CommandRejectedError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export interface Command<Payload = unknown> {
  type: string;
  roles: readonly Role[];
  payloadSchema: z.ZodType<Payload>;
  /** Skips invalid payloads. */
  preloadRows(reader: Reader, payloads: unknown[]): Promise<void>;
  /** Validates the payload, checks the role and runs the steps that belong to the context's side. */
  execute(context: CommandContext, payload: unknown): Promise<void>;
}

export function defineCommand<Payload>(definition: CommandDefinition<Payload>): Command<Payload> {
  const { type, roles, payloadSchema } = definition;
  return {
    type,
    roles,
    payloadSchema,
    async preloadRows(reader, payloads) {
      await definition.preload?.(
        reader,
        payloads.flatMap((payload) => payloadSchema.safeParse(payload).data ?? []),
      );
    },
    async execute(context, uncheckedPayload) {
      if (!roles.includes(context.user.role)) {
        throw new CommandRejectedError(
          'forbidden',
          `role "${context.user.role}" may not run command "${type}"`,
        );
      }
      const { success, data: payload, error } = payloadSchema.safeParse(uncheckedPayload);
      if (!success) {
        throw new CommandRejectedError(
          'malformed',
          `invalid payload for command "${type}": ${error.message}`,
        );
      }
      if (context.side === 'server') {
        await definition.verify?.(context, payload);
      }
      await definition.apply(context, payload);
      if (context.side === 'server' || context.user.role === 'admin') {
        await definition.applyCosts?.(context, payload);
      }
    },
  };
}
