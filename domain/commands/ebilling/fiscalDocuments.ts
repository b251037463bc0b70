import { isPending, isTransmitted } from '../../ebilling/status';
import type { FiscalCorrection, FiscalIdentity } from '../../models/fiscalDocument';
import {
  listFiscalDocuments,
  needsFiscalDocument,
  type FiscalSourceRow,
} from '../../queries/fiscalDocuments';
import { CommandRejectedError, type CommandContext } from '../command';

/** Queues a document for the source. It replaces the source's rejected and cancelled documents. */
export async function insertFiscalDocument(
  { store, occurredAt, businessDate }: CommandContext,
  source: FiscalSourceRow,
  identity: FiscalIdentity,
  correction: FiscalCorrection | null,
): Promise<void> {
  const expectedKinds = identity.type === 'credit_note' ? ['return', 'cancellation'] : ['invoice'];
  if (!expectedKinds.includes(source.kind)) {
    throw new CommandRejectedError(
      'malformed',
      `fiscal document type "${identity.type}" does not fit source kind "${source.kind}"`,
    );
  }
  const earlierDocuments = await listFiscalDocuments(store, source.id);
  for (const document of earlierDocuments) {
    if (document.resolvedAt === null && !isPending(document)) {
      await store.updateRow('fiscalDocuments', document.id, { resolvedAt: occurredAt });
    }
  }
  await store.insertRows('fiscalDocuments', [
    {
      ...identity,
      sourceType: source.kind === 'invoice' ? 'invoice' : 'credit_note',
      sourceId: source.id,
      sourceNumber: source.number,
      orderId: source.orderId,
      position: earlierDocuments.length,
      customerId: source.customerId,
      customerName: source.customerName,
      sellerId: source.sellerId,
      totalCents: source.totalCents,
      correction: correction && JSON.stringify(correction),
      status: 'queued',
      reason: null,
      haciendaMessage: null,
      issuedAt: occurredAt,
      businessDate,
      signedAt: null,
      mailedTo: null,
      resolvedAt: null,
    },
  ]);
}

/** Stores a new source's document. Flags the source when its phone had outdated e-billing settings. */
export async function recordFiscalDocument(
  context: CommandContext,
  source: FiscalSourceRow,
  identity: FiscalIdentity | undefined,
): Promise<void> {
  if (identity) {
    await insertFiscalDocument(context, source, identity, null);
  }
  if (identity?.environment !== 'production' && (await needsFiscalDocument(context.store, source))) {
    context.flagForReview({
      kind: 'missing_fiscal_document',
      referenceId: source.id,
      referenceNumber: source.number,
      customerId: source.customerId,
    });
  }
}

export async function resolveMissingDocumentReviews(
  { store, occurredAt }: CommandContext,
  sourceId: string,
): Promise<void> {
  const items = await store
    .selectFrom('reviewItems')
    .select('id')
    .where('kind', '=', 'missing_fiscal_document')
    .where('referenceId', '=', sourceId)
    .where('resolvedAt', 'is', null)
    .execute();
  for (const { id } of items) {
    await store.updateRow('reviewItems', id, { resolvedAt: occurredAt });
  }
}

/** Withdraws the documents of a source that is being voided. An accepted document forbids the void. */
export async function withdrawFiscalDocuments(context: CommandContext, sourceId: string): Promise<void> {
  const { store, occurredAt, flagForReview } = context;
  for (const document of await listFiscalDocuments(store, sourceId)) {
    const { id, status, sourceNumber, customerId } = document;
    if (status === 'accepted') {
      throw new CommandRejectedError(
        'forbidden',
        `source "${sourceId}" has the accepted fiscal document "${id}"`,
      );
    }
    // After a server restore, a replayed void can arrive before the rejection that the phone had seen.
    if (isTransmitted(document)) {
      flagForReview({
        kind: 'voided_fiscal_document',
        referenceId: sourceId,
        referenceNumber: sourceNumber,
        customerId,
      });
    } else {
      await store.updateRow('fiscalDocuments', id, {
        status: status === 'rejected' ? status : 'cancelled',
        resolvedAt: occurredAt,
      });
    }
  }
  await resolveMissingDocumentReviews(context, sourceId);
}
