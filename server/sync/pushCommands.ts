import type { CommandEnvelope, CommandOutcome, PushRequest, PushResponse } from '@carreta/domain/api/sync';
import { getRequiredValue } from '@carreta/domain/utils/collections';
import { applyCommands, type ReceivedCommand } from './applyCommand';
import { retryDeferredCommands } from './deferredCommands';
import { identifyPushingDevice } from './devices';
import { getCompanyHistory, verifyHistoryToken } from './history';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';
import type { Caller } from '../auth/authentication';
import { writeCompanyData, type CompanyTransaction } from '../database/companyTransaction';
import type { CommandLogEntry } from '../database/tables';
import { enqueueNewFiscalDocuments } from '../ebilling/sending/sendFiscalDocumentJob';
import type { ServerContext } from '../serverContext';

async function getStoredOutcomes(
  { connection, companyId }: CompanyTransaction,
  request: PushRequest,
): Promise<Map<string, CommandOutcome>> {
  const outcomes = await connection
    .selectFrom('commandLog')
    .select(['commandId', 'status', 'reason'])
    .where('companyId', '=', companyId)
    .where(
      'commandId',
      'in',
      request.commands.map((command) => command.commandId),
    )
    .execute();
  return new Map(outcomes.map((outcome) => [outcome.commandId, outcome]));
}

/** Leaves out the commands that have an outcome, and repetitions within the request. */
function listNewEnvelopes(
  { commands }: PushRequest,
  outcomes: ReadonlyMap<string, CommandOutcome>,
): CommandEnvelope[] {
  const commandIds = commands.map((command) => command.commandId);
  return commands.filter(
    ({ commandId }, index) => !outcomes.has(commandId) && commandIds.indexOf(commandId) === index,
  );
}

function buildHeldOutcome({ envelope }: ReceivedCommand): CommandOutcome {
  return { commandId: envelope.commandId, status: 'deferred', reason: 'awaiting_approval' };
}

async function logCommands(
  { connection, companyId, takeVersion }: CompanyTransaction,
  commands: readonly ReceivedCommand[],
  outcomes: ReadonlyMap<string, CommandOutcome>,
): Promise<void> {
  const entries = commands.map(({ envelope, user, receivedAt }): CommandLogEntry => {
    const outcome = getRequiredValue(outcomes, envelope.commandId);
    return {
      ...outcome,
      companyId,
      version: takeVersion(),
      userId: user.id,
      deviceNumber: envelope.deviceNumber,
      sequence: envelope.sequence,
      type: envelope.type,
      envelope: outcome.status === 'deferred' ? JSON.stringify(envelope) : null,
      receivedAt,
    };
  });
  await connection.insertInto('commandLog').values(entries).execute();
}

interface BatchResult extends Pick<PushResponse, 'deviceNumber' | 'outcomes'> {
  isRevoked: boolean;
}

async function applyBatch(
  context: ServerContext,
  transaction: CompanyTransaction,
  caller: Caller,
  request: PushRequest,
): Promise<BatchResult> {
  const { connection, companyId, store } = transaction;
  await verifyHistoryToken(connection, companyId, request.historyToken);
  const device = await identifyPushingDevice(context, transaction, caller, request);
  const user = await store.getRow('users', caller.userId);
  const receivedAt = context.clock.getTime().toISOString();
  const outcomes = await getStoredOutcomes(transaction, request);

  const commands = listNewEnvelopes(request, outcomes).map((envelope) => ({ envelope, user, receivedAt }));
  if (commands.length > 0) {
    const newOutcomes = device.isRevoked
      ? commands.map(buildHeldOutcome)
      : await applyCommands(context, transaction, commands);
    newOutcomes.forEach((outcome) => outcomes.set(outcome.commandId, outcome));
    await logCommands(transaction, commands, outcomes);
  }

  for (const outcome of await retryDeferredCommands(context, transaction)) {
    outcomes.set(outcome.commandId, outcome);
  }
  await enqueueNewFiscalDocuments(context, transaction);
  return {
    ...device,
    outcomes: request.commands.map((command) => getRequiredValue(outcomes, command.commandId)),
  };
}

/** Applies each command once. A command id that was already received gets its stored outcome. */
export async function pushCommands(
  context: SyncContext,
  caller: Caller,
  request: PushRequest,
): Promise<PushResponse> {
  const { isRevoked, ...result } = await writeCompanyData(context, caller.companyId, (transaction) =>
    applyBatch(context, transaction, caller, request),
  );
  const page = request.pull && !isRevoked ? await pullChanges(context, caller, request.pull) : undefined;
  const { historyToken } = page ?? (await getCompanyHistory(context.database.connection, caller.companyId));
  return { ...result, historyToken, page };
}
