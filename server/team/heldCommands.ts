import type { HeldCommands, HeldCommandsDecision } from '@carreta/domain/api/team';
import { documentNumberSchema } from '@carreta/domain/models/primitives';
import { groupBy } from '@carreta/domain/utils/collections';
import { z } from 'zod';
import { writeCompanyData } from '../database/companyTransaction';
import { enqueueNewFiscalDocuments } from '../ebilling/sending/sendFiscalDocumentJob';
import type { ServerContext } from '../serverContext';
import { retryDeferredCommands } from '../sync/deferredCommands';

const documentEnvelopeSchema = z.object({ payload: z.object({ number: documentNumberSchema }) });

export async function listHeldCommands(
  { database }: ServerContext,
  companyId: string,
): Promise<HeldCommands[]> {
  const entries = await database.connection
    .selectFrom('commandLog')
    .select(['userId', 'envelope'])
    .where('companyId', '=', companyId)
    .where('status', '=', 'deferred')
    .where('reason', '=', 'awaiting_approval')
    .orderBy('version')
    .$narrowType<{ envelope: string }>()
    .execute();
  return [...groupBy(entries, (entry) => entry.userId)].map(([userId, userEntries]) => ({
    userId,
    commandCount: userEntries.length,
    documentNumbers: userEntries.flatMap(
      ({ envelope }) => documentEnvelopeSchema.safeParse(JSON.parse(envelope)).data?.payload.number ?? [],
    ),
  }));
}

export function decideHeldCommands(
  context: ServerContext,
  companyId: string,
  { userId, decision }: HeldCommandsDecision,
): Promise<void> {
  return writeCompanyData(context, companyId, async (transaction) => {
    await transaction.connection
      .updateTable('commandLog')
      .set(
        decision === 'apply' ? { reason: null } : { status: 'rejected', reason: 'forbidden', envelope: null },
      )
      .where('companyId', '=', companyId)
      .where('status', '=', 'deferred')
      .where('reason', '=', 'awaiting_approval')
      .where('userId', '=', userId)
      .execute();
    await retryDeferredCommands(context, transaction);
    await enqueueNewFiscalDocuments(context, transaction);
  });
}
