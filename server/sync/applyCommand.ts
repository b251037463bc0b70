import type { CommandEnvelope, CommandOutcome } from '@carreta/domain/api/sync';
import { CommandRejectedError } from '@carreta/domain/commands/command';
import { findCommand } from '@carreta/domain/commands/registry';
import { UnknownReferenceError, type Store } from '@carreta/domain/database/store';
import type { Instant } from '@carreta/domain/models/primitives';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import {
  getNegativeStockReviewId,
  type ReviewFlag,
  type ReviewItem,
} from '@carreta/domain/models/reviewItem';
import type { User } from '@carreta/domain/models/user';
import { groupBy, indexById, mapInSequence } from '@carreta/domain/utils/collections';
import { sql } from 'kysely';
import { createBufferedStore } from '../database/bufferedStore';
import type { CompanyTransaction } from '../database/companyTransaction';
import type { ServerContext } from '../serverContext';

export interface ReceivedCommand {
  envelope: CommandEnvelope;
  user: User;
  receivedAt: Instant;
}

function buildReviewItem({ envelope, user }: ReceivedCommand, flag: ReviewFlag, index: number): ReviewItem {
  const {
    customerId = null,
    productId = null,
    locationId = null,
    amountCents = null,
    quantity = null,
  } = flag;
  const isStockLevel = flag.kind === 'negative_stock' && locationId !== null && productId !== null;
  return {
    id: isStockLevel ? getNegativeStockReviewId(locationId, productId) : `${envelope.commandId}:${index}`,
    kind: flag.kind,
    referenceId: flag.referenceId,
    referenceNumber: flag.referenceNumber,
    customerId,
    productId,
    locationId,
    amountCents,
    quantity,
    userId: user.id,
    resolvedAt: null,
    resolvedBy: null,
    occurredAt: envelope.occurredAt,
    businessDate: envelope.businessDate,
  };
}

async function executeCommand(store: Store, received: ReceivedCommand): Promise<CommandOutcome> {
  const { envelope, user, receivedAt } = received;
  const { commandId, type, occurredAt, businessDate, payload } = envelope;
  const command = findCommand(type);
  if (!command) {
    throw new CommandRejectedError('malformed', `unknown command type "${type}"`);
  }

  const flags: ReviewFlag[] = [];
  const editedAt = occurredAt < receivedAt ? occurredAt : receivedAt;
  const flagForReview = (flag: ReviewFlag): void => void flags.push(flag);
  await command.execute(
    { side: 'server', store, user, commandId, occurredAt, businessDate, editedAt, flagForReview },
    payload,
  );

  const reviewItemsById = indexById(flags.map((flag, index) => buildReviewItem(received, flag, index)));
  await store.upsertRows('reviewItems', [...reviewItemsById.values()]);
  return { commandId, status: flags.length === 0 ? 'applied' : 'flagged', reason: null };
}

async function belongsToOtherCompany(
  { connection, companyId }: CompanyTransaction,
  { table, id }: UnknownReferenceError,
): Promise<boolean> {
  const { rows } =
    await sql`select 1 from ${sql.table(table)} where id = ${id} and company_id != ${companyId}`.execute(
      connection,
    );
  return rows.length > 0;
}

async function classifyFailure(
  transaction: CompanyTransaction,
  error: unknown,
): Promise<Omit<CommandOutcome, 'commandId'>> {
  if (error instanceof CommandRejectedError) {
    return { status: 'rejected', reason: error.reason };
  }
  if (!(error instanceof UnknownReferenceError)) {
    return { status: 'deferred', reason: 'server_error' };
  }
  if (await belongsToOtherCompany(transaction, error)) {
    return { status: 'rejected', reason: 'forbidden' };
  }
  return { status: 'deferred', reason: 'unknown_reference' };
}

async function runInSavepoint<Value>(
  { connection, store }: CompanyTransaction,
  run: () => Promise<Value>,
): Promise<Result<Value, unknown>> {
  await sql`savepoint command`.execute(connection);
  try {
    return createSuccess(await run());
  } catch (error) {
    await sql`rollback to savepoint command`.execute(connection);
    store.clearCache();
    return createFailure(error);
  } finally {
    await sql`release savepoint command`.execute(connection);
  }
}

/** Applies one command in a savepoint, so that its failure leaves the rest of the transaction intact. */
export async function applyCommand(
  context: ServerContext,
  transaction: CompanyTransaction,
  received: ReceivedCommand,
): Promise<CommandOutcome> {
  const result = await runInSavepoint(transaction, () => executeCommand(transaction.store, received));
  if (result.ok) {
    return result.value;
  }
  const { commandId, type } = received.envelope;
  const failure = await classifyFailure(transaction, result.error);
  if (failure.reason === 'server_error') {
    context.log.error({ err: result.error, commandId, type }, 'command failed');
  }
  return { commandId, ...failure };
}

/** Commands rarely fail, so they share one savepoint and their writes. After a failure each runs by itself. */
export async function applyCommands(
  context: ServerContext,
  transaction: CompanyTransaction,
  commands: readonly ReceivedCommand[],
): Promise<CommandOutcome[]> {
  const result = await runInSavepoint(transaction, async () => {
    const store = createBufferedStore(context.database, transaction);
    for (const [type, group] of groupBy(commands, ({ envelope }) => envelope.type)) {
      await findCommand(type)?.preloadRows(
        store,
        group.map(({ envelope }) => envelope.payload),
      );
    }
    const outcomes = await mapInSequence(commands, (command) => executeCommand(store, command));
    await store.flushWrites();
    return outcomes;
  });
  return result.ok
    ? result.value
    : mapInSequence(commands, (command) => applyCommand(context, transaction, command));
}
