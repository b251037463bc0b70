import type { Reader } from '@carreta/domain/database/store';
import type { TableQuery } from '@carreta/domain/database/tables';
import { isPending } from '@carreta/domain/ebilling/status';
import { z } from 'zod';
import { recordOutcome } from './recordOutcome';
import { transmitDocument } from './transmitDocument';
import { createCompanyReader } from '../../database/companyScope';
import { writeCompanyData, type CompanyTransaction } from '../../database/companyTransaction';
import { defineJob, type Job } from '../../jobs/jobQueue';
import type { ServerContext } from '../../serverContext';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

const payloadSchema = z.object({ companyId: z.string(), documentId: z.string(), attemptCount: z.int() });
type Payload = z.infer<typeof payloadSchema>;
type DocumentIdQuery = TableQuery<'fiscalDocuments', { id: string }>;

/** Replaces the document's waiting job. The first attempt runs at once, and later ones back off exponentially. */
function scheduleAttempt(
  { jobQueue, clock }: ServerContext,
  { connection, companyId }: CompanyTransaction,
  documentId: string,
  attemptCount: number,
): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return jobQueue.enqueue(
    connection,
    sendFiscalDocumentJob,
    { companyId, documentId, attemptCount },
    {
      key: `fiscal_document:${companyId}:${documentId}`,
      runAt: attemptCount === 0 ? undefined : new Date(clock.getTime().getTime() + delayMs),
    },
  );
}

export function selectQueuedDocumentIds(reader: Reader): DocumentIdQuery {
  return reader
    .selectFrom('fiscalDocuments')
    .select('id')
    .where('resolvedAt', 'is', null)
    .where('status', '=', 'queued')
    .orderBy('issuedAt');
}

export async function enqueueFiscalDocuments(
  context: ServerContext,
  transaction: CompanyTransaction,
  documentIds: Pick<DocumentIdQuery, 'execute'>,
): Promise<void> {
  for (const { id } of await documentIds.execute()) {
    await scheduleAttempt(context, transaction, id, 0);
  }
}

/** Enqueues the documents that the transaction's commands created, so that each commits together with its job. */
export function enqueueNewFiscalDocuments(
  context: ServerContext,
  transaction: CompanyTransaction,
): Promise<void> {
  const newDocumentIds = transaction.connection
    .selectFrom('fiscalDocuments')
    .select('id')
    .where('companyId', '=', transaction.companyId)
    .where('version', '>', transaction.startVersion)
    .where('status', '=', 'queued')
    .orderBy('version');
  return enqueueFiscalDocuments(context, transaction, newDocumentIds);
}

/** Schedules itself again until the document has a final status, so an outage of any length loses nothing. */
export const sendFiscalDocumentJob: Job<Payload> = defineJob({
  name: 'send_fiscal_document',
  payloadSchema,
  async run(context, { companyId, documentId, attemptCount }) {
    const reader = createCompanyReader(context.database.connection, companyId);
    const document = await reader.findRow('fiscalDocuments', documentId);
    if (!document || !isPending(document)) {
      return;
    }
    const outcome = await transmitDocument(context, companyId, document);

    await writeCompanyData(context, companyId, async (transaction) => {
      await recordOutcome(context, transaction, documentId, outcome);
      if (isPending(outcome)) {
        await scheduleAttempt(
          context,
          transaction,
          documentId,
          outcome.status === document.status ? attemptCount + 1 : 1,
        );
      } else {
        const waitingIds = selectQueuedDocumentIds(transaction.store).where('orderId', '=', document.orderId);
        await enqueueFiscalDocuments(context, transaction, waitingIds);
      }
    });
  },
});
