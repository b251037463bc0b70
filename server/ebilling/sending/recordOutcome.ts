import { isPending } from '@carreta/domain/ebilling/status';
import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import { getFiscalSourceRow, listFiscalDocuments } from '@carreta/domain/queries/fiscalDocuments';
import type { TransmissionOutcome } from './transmitDocument';
import type { CompanyTransaction } from '../../database/companyTransaction';
import type { ServerContext } from '../../serverContext';
import { archiveReply } from '../delivery/archive';
import { mailFiscalDocumentJob } from '../delivery/mailFiscalDocumentJob';

async function isReplacedOrVoided({ store }: CompanyTransaction, document: FiscalDocument): Promise<boolean> {
  const latestDocument = (await listFiscalDocuments(store, document.sourceId)).at(-1);
  return (
    latestDocument?.id !== document.id || (await getFiscalSourceRow(store, document)).status === 'voided'
  );
}

/** Of two concurrent attempts, only the first to reach a final status writes it and mails the customer. */
export async function recordOutcome(
  { clock, jobQueue }: ServerContext,
  transaction: CompanyTransaction,
  documentId: string,
  outcome: TransmissionOutcome,
): Promise<void> {
  const { store, connection, companyId } = transaction;
  const { status, reason = null, message = null, replyBase64 } = outcome;
  const document = await store.getRow('fiscalDocuments', documentId);
  if (!isPending(document) || (document.status === status && document.reason === reason)) {
    return;
  }

  const isResolved =
    status === 'rejected' ? await isReplacedOrVoided(transaction, document) : !isPending(outcome);
  await store.updateRow('fiscalDocuments', documentId, {
    status,
    reason,
    haciendaMessage: message,
    resolvedAt: isResolved ? clock.getTime().toISOString() : null,
  });
  if (replyBase64) {
    await archiveReply(transaction, document.clave, replyBase64);
  }
  if (status === 'accepted') {
    await jobQueue.enqueue(connection, mailFiscalDocumentJob, { companyId, documentId });
  }
}
