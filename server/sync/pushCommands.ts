import type { CommandOutcome, PushRequest, PushResponse } from '@carreta/domain/api/sync';
import { getRequiredValue } from '@carreta/domain/utils/collections';
import { applyCommand } from './applyCommand';
import { retryDeferredCommands } from './deferredCommands';
import { identifyPushingDevice } from './devices';
import { getCompanyHistory, verifyHistoryToken } from './history';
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

async function applyBatch(
  context: ServerContext,
  transaction: CompanyTransaction,
  caller: Caller,
  request: PushRequest,
): Promise<Omit<PushResponse, 'historyToken'>> {
  const { connection, companyId, store } = transaction;
  await verifyHistoryToken(connection, companyId, request.historyToken);
  const device = await identifyPushingDevice(context, transaction, caller, request);
  const user = await store.getRow('users', caller.userId);
  const receivedAt = context.clock.getTime().toISOString();
  const outcomes = await getStoredOutcomes(transaction, request);

  const logEntries: CommandLogEntry[] = [];
  for (const envelope of request.commands) {
    const { commandId, deviceNumber, sequence, type } = envelope;
    if (outcomes.has(commandId)) {
      continue;
    }
    const outcome: CommandOutcome = device.isRevoked
      ? { commandId, status: 'deferred', reason: 'awaiting_approval' }
      : await applyCommand(context, transaction, { envelope, user, receivedAt });
    outcomes.set(commandId, outcome);
    logEntries.push({
      ...outcome,
      companyId,
      version: transaction.takeVersion(),
      userId: user.id,
      deviceNumber,
      sequence,
      type,
      envelope: outcome.status === 'deferred' ? JSON.stringify(envelope) : null,
      receivedAt,
    });
  }
  if (logEntries.length > 0) {
    await connection.insertInto('commandLog').values(logEntries).execute();
  }

  for (const outcome of await retryDeferredCommands(context, transaction)) {
    outcomes.set(outcome.commandId, outcome);
  }
  await enqueueNewFiscalDocuments(context, transaction);
  return {
    deviceNumber: device.deviceNumber,
    outcomes: request.commands.map((command) => getRequiredValue(outcomes, command.commandId)),
  };
}

/** Applies each command once. A command id that was already received gets its stored outcome. */
export async function pushCommands(
  context: ServerContext,
  caller: Caller,
  request: PushRequest,
): Promise<PushResponse> {
  const result = await writeCompanyData(context, caller.companyId, (transaction) =>
    applyBatch(context, transaction, caller, request),
  );
  const { historyToken } = await getCompanyHistory(context.database.connection, caller.companyId);
  return { ...result, historyToken };
}
