import type { FiscalStatusResponse } from '@carreta/domain/api/eBilling';
import { canAccessDocument } from '@carreta/domain/commands/ebilling/issueFiscalDocument';
import { isPending, isTransmitted } from '@carreta/domain/ebilling/status';
import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import { getCompany } from '@carreta/domain/queries/company';
import { findCurrentFiscalDocument, listFiscalDocuments } from '@carreta/domain/queries/fiscalDocuments';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { canVoidDocument } from '@carreta/domain/rules/reversals';
import { sendFiscalDocumentJob } from './sendFiscalDocumentJob';
import type { Caller } from '../../auth/authentication';
import { createCompanyReader } from '../../database/companyScope';
import { writeCompanyData } from '../../database/companyTransaction';
import { HttpError } from '../../http/errors';
import type { ServerContext } from '../../serverContext';

function createNotFoundError(sourceId: string): HttpError {
  return new HttpError(404, 'not_found', `the caller has no invoice or credit note with id "${sourceId}"`);
}

async function findCallerDocument(
  { database }: ServerContext,
  caller: Caller,
  sourceId: string,
): Promise<FiscalDocument | null> {
  const reader = createCompanyReader(database.connection, caller.companyId);
  const source =
    (await reader.findRow('orders', sourceId)) ?? (await reader.findRow('creditNotes', sourceId));
  if (!source || !(await canAccessDocument(reader, await reader.getRow('users', caller.userId), source))) {
    throw createNotFoundError(sourceId);
  }
  return findCurrentFiscalDocument(reader, sourceId);
}

export async function getFiscalStatus(
  context: ServerContext,
  caller: Caller,
  sourceId: string,
): Promise<FiscalStatusResponse> {
  const document = await findCallerDocument(context, caller, sourceId);
  if (!document) {
    return { eStatus: 'none', eKey: null, reason: null, haciendaMessage: null };
  }
  const { status, clave, reason, haciendaMessage } = document;
  return { eStatus: status, eKey: clave, reason, haciendaMessage };
}

export async function sendFiscalDocumentNow(
  context: ServerContext,
  caller: Caller,
  sourceId: string,
): Promise<FiscalStatusResponse> {
  const document = await findCallerDocument(context, caller, sourceId);
  if (document) {
    await sendFiscalDocumentJob.run(context, {
      companyId: caller.companyId,
      documentId: document.id,
      attemptCount: 0,
    });
  }
  return getFiscalStatus(context, caller, sourceId);
}

/** The cancelled document stays unresolved, and so visible to the user, until the command that voids the note arrives. */
export function cancelCreditNoteDocument(
  context: ServerContext,
  caller: Caller,
  creditNoteId: string,
): Promise<void> {
  return writeCompanyData(context, caller.companyId, async ({ store }) => {
    const creditNote = await store.findRow('creditNotes', creditNoteId);
    const today = getBusinessDate(context.clock.getTime(), (await getCompany(store)).timeZone);
    if (!creditNote || !canVoidDocument(await store.getRow('users', caller.userId), creditNote, today)) {
      throw createNotFoundError(creditNoteId);
    }
    const documents = await listFiscalDocuments(store, creditNoteId);
    if (documents.some(isTransmitted)) {
      throw new HttpError(409, 'already_sent', `credit note "${creditNoteId}" was sent to Hacienda`);
    }
    for (const { id } of documents.filter(isPending)) {
      await store.updateRow('fiscalDocuments', id, { status: 'cancelled', reason: null });
    }
  });
}
