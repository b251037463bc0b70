import { insertFiscalDocument, resolveMissingDocumentReviews } from './fiscalDocuments';
import {
  fiscalCorrectionSchema,
  fiscalIdentitySchema,
  fiscalSourceSchema,
} from '../../models/fiscalDocument';
import type { User } from '../../models/user';
import type { Reader } from '../../database/store';
import { getFiscalSourceRow } from '../../queries/fiscalDocuments';
import { canAccessCustomer } from '../../queries/sellerScope';
import { CommandRejectedError, defineCommand } from '../command';

/** A seller reaches the documents that they made and those of their customers. */
export async function canAccessDocument(
  reader: Reader,
  user: User,
  { sellerId, customerId }: { sellerId: string; customerId: string | null },
): Promise<boolean> {
  if (user.role === 'admin' || user.id === sellerId) {
    return true;
  }
  return customerId !== null && canAccessCustomer(reader, user, customerId);
}

/**
 * Issues a document for an existing invoice or credit note. It moves neither stock nor balance.
 * When two phones issue one for the same source, the server sends the second only if the first is rejected.
 */
export const issueFiscalDocumentCommand = defineCommand({
  type: 'issueFiscalDocument',
  roles: ['admin', 'seller'],
  payloadSchema: fiscalSourceSchema.extend({
    identity: fiscalIdentitySchema,
    correction: fiscalCorrectionSchema,
  }),
  async verify({ store, user }, payload) {
    if (!(await canAccessDocument(store, user, await getFiscalSourceRow(store, payload)))) {
      throw new CommandRejectedError(
        'forbidden',
        `source "${payload.sourceId}" is outside the scope of user "${user.id}"`,
      );
    }
  },
  async apply(context, payload) {
    const source = await getFiscalSourceRow(context.store, payload);
    if (source.status !== 'voided') {
      await insertFiscalDocument(context, source, payload.identity, payload.correction);
      await resolveMissingDocumentReviews(context, source.id);
    }
  },
});
