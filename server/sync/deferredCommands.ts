import { commandEnvelopeSchema, type CommandOutcome } from '@carreta/domain/api/sync';
import { applyCommand } from './applyCommand';
import type { CompanyTransaction } from '../database/companyTransaction';
import type { ServerContext } from '../serverContext';

/**
 * Retries the company's deferred commands in the order of their arrival, except those that await an
 * administrator's approval. Returns the outcomes that changed.
 */
export async function retryDeferredCommands(
  context: ServerContext,
  transaction: CompanyTransaction,
): Promise<CommandOutcome[]> {
  const { connection, companyId, store } = transaction;
  const entries = await connection
    .selectFrom('commandLog')
    .select(['envelope', 'userId', 'receivedAt', 'reason'])
    .where('companyId', '=', companyId)
    .where('status', '=', 'deferred')
    .where('reason', 'is distinct from', 'awaiting_approval')
    .orderBy('version')
    .$narrowType<{ envelope: string }>()
    .execute();

  const changedOutcomes: CommandOutcome[] = [];
  for (const entry of entries) {
    const outcome = await applyCommand(context, transaction, {
      envelope: commandEnvelopeSchema.parse(JSON.parse(entry.envelope)),
      user: await store.getRow('users', entry.userId),
      receivedAt: entry.receivedAt,
    });
    if (outcome.status !== 'deferred' || outcome.reason !== entry.reason) {
      await connection
        .updateTable('commandLog')
        .set({
          status: outcome.status,
          reason: outcome.reason,
          envelope: outcome.status === 'deferred' ? entry.envelope : null,
        })
        .where('companyId', '=', companyId)
        .where('commandId', '=', outcome.commandId)
        .execute();
      changedOutcomes.push(outcome);
    }
  }

  // A command that was just applied may have created what an earlier one refers to.
  return changedOutcomes.length === 0
    ? []
    : [...changedOutcomes, ...(await retryDeferredCommands(context, transaction))];
}
