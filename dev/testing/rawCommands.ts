import { randomInt, randomUUID } from 'node:crypto';
import {
  commandEnvelopeSchema,
  pushEndpoint,
  type CommandEnvelope,
  type CommandOutcome,
  type PushResponse,
} from '@carreta/domain/api/sync';
import { getSyncState } from '@carreta/mobile/services/database/syncState';
import type { Session } from '@carreta/mobile/services/session/session';

async function getDeviceNumber(session: Session): Promise<number> {
  return Number((await getSyncState(session.database)).deviceNumber);
}

export async function listPendingEnvelopes(session: Session): Promise<CommandEnvelope[]> {
  const entries = await session.database
    .selectFrom('outbox')
    .select('envelope')
    .where('status', '=', 'pending')
    .orderBy('sequence')
    .execute();
  return entries.map((entry) => commandEnvelopeSchema.parse(JSON.parse(entry.envelope)));
}

/** Sends envelopes without touching the session's outbox. */
export async function pushEnvelopes(session: Session, commands: CommandEnvelope[]): Promise<PushResponse> {
  return session.api.sendRequest(pushEndpoint, { deviceNumber: await getDeviceNumber(session), commands });
}

export async function buildEnvelope(
  session: Session,
  type: string,
  payload: unknown,
): Promise<CommandEnvelope> {
  const occurredAt = session.runtime.getTime().toISOString();
  return {
    commandId: randomUUID(),
    deviceNumber: await getDeviceNumber(session),
    sequence: randomInt(1e6, 1e9),
    type,
    occurredAt,
    businessDate: occurredAt.slice(0, 10),
    payload,
  };
}

/** Sends a hand-made command that bypasses every check on the phone. */
export async function pushRawCommand(
  session: Session,
  type: string,
  payload: unknown,
): Promise<CommandOutcome | undefined> {
  const { outcomes } = await pushEnvelopes(session, [await buildEnvelope(session, type, payload)]);
  return outcomes[0];
}
