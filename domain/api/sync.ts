import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { SYNCED_TABLE_NAMES } from '../database/tables';
import { businessDateSchema, idSchema, instantSchema, nameSchema } from '../models/primitives';

export const MAX_COMMANDS_PER_PUSH = 200;
/** The limit on a request body, after decompression. */
export const MAX_BODY_BYTES = 8 * 1024 * 1024;

const deviceNumberSchema = z.int().min(1).max(99_999);

/** Names one state of a company's data. The server no longer knows it after a restore from an older backup. */
const historyTokenSchema = z.string().regex(/^\d{1,15}:[\w-]{1,40}$/);

export const registerDeviceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices',
  summary: 'Issue a device number for a new local database',
  access: 'member',
  input: z.object({ name: nameSchema }),
  output: z.object({ deviceNumber: deviceNumberSchema }),
});

export const commandEnvelopeSchema = z.object({
  commandId: idSchema,
  deviceNumber: deviceNumberSchema,
  sequence: z.int().positive(),
  type: z.string().regex(/^\w{1,60}$/),
  occurredAt: instantSchema,
  businessDate: businessDateSchema,
  payload: z.unknown(),
});
export type CommandEnvelope = z.infer<typeof commandEnvelopeSchema>;

const commandOutcomeSchema = z.object({
  commandId: z.string(),
  status: z.enum(['applied', 'flagged', 'rejected', 'deferred']),
  reason: z
    .enum(['malformed', 'forbidden', 'unknown_reference', 'server_error', 'awaiting_approval'])
    .nullable(),
});
export type CommandOutcome = z.infer<typeof commandOutcomeSchema>;

const tableChangesSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  /** A JSON array with one array of column values per row. The phone hands it to SQLite unparsed. */
  rows: z.string(),
});
export type TableChanges = z.infer<typeof tableChangesSchema>;

export const syncedTableNameSchema = z.enum(SYNCED_TABLE_NAMES);

export const pullEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sync/pull',
  summary: "Read one page of the rows that changed within the user's scope",
  access: 'member',
  input: z.object({
    /** The cursor of the previous page. Without it, a snapshot starts. */
    since: z.string().max(400).optional(),
    historyToken: historyTokenSchema.optional(),
    deviceNumber: z.coerce.number<number>().pipe(deviceNumberSchema).optional(),
    /** Comma-separated SHA-256 digests, each of one table's rows that the phone wrote itself. */
    knownDigests: z.string().max(4000).optional(),
  }),
  output: z.object({
    changes: z.array(tableChangesSchema),
    /** Those of knownDigests whose rows belong to this page and are left out of changes. */
    omittedDigests: z.array(z.string()).optional(),
    cursor: z.string(),
    hasMore: z.boolean(),
    /** The fraction of the company's versions that the cursor has passed. */
    progress: z.number(),
    /** Set on the first page of a snapshot, which replaces the local data. */
    snapshot: z.object({ historyStartDate: businessDateSchema }).nullable(),
    historyToken: historyTokenSchema,
    serverTime: instantSchema,
  }),
});
export type PullRequest = z.infer<typeof pullEndpoint.input>;
export type PullResponse = z.infer<typeof pullEndpoint.output>;

export const pushEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sync/push',
  summary: 'Apply a batch of commands in order',
  access: 'session',
  input: z.object({
    deviceNumber: deviceNumberSchema,
    historyToken: historyTokenSchema.optional(),
    commands: z.array(commandEnvelopeSchema).min(1).max(MAX_COMMANDS_PER_PUSH),
    /** Asks for the first page of the following pull as well, which saves a round trip. */
    pull: pullEndpoint.input.pick({ since: true, knownDigests: true }).optional(),
  }),
  output: z.object({
    outcomes: z.array(commandOutcomeSchema),
    /** Differs from the request's when the phone must stop using its number. */
    deviceNumber: deviceNumberSchema,
    historyToken: historyTokenSchema,
    /** Answers pull, unless the user or the device has lost access. */
    page: pullEndpoint.output.optional(),
  }),
});
export type PushRequest = z.infer<typeof pushEndpoint.input>;
export type PushResponse = z.infer<typeof pushEndpoint.output>;

export const historyEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sync/history/:id',
  summary: "Read all documents of a customer, document or route run within the user's scope, however old",
  access: 'member',
  input: z.object({ id: idSchema }),
  output: z.array(tableChangesSchema),
});
