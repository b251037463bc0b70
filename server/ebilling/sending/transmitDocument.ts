import type { Reader } from '@carreta/domain/database/store';
import { isActive } from '@carreta/domain/ebilling/status';
import type { FiscalDocument, FiscalReason, FiscalStatus } from '@carreta/domain/models/fiscalDocument';
import { findCurrentFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import { createCompanyReader } from '../../database/companyScope';
import { writeCompanyData } from '../../database/companyTransaction';
import type { ServerContext } from '../../serverContext';
import { archiveSignedXml, getArchiveEntry } from '../delivery/archive';
import { getFiscalContent } from '../fiscalContent';
import type { ReceptionResult } from '../hacienda/receptionClient';
import { classifyRejection } from '../hacienda/reply';
import { HaciendaError } from '../hacienda/request';
import { getHaciendaAccount } from '../setup/credentials';
import { buildDocumentXml } from '../xml/documentXml';
import { signXml } from '../xml/signXml';

export interface TransmissionOutcome {
  status: FiscalStatus;
  reason?: FiscalReason;
  message?: string | null;
  replyBase64?: string | null;
}

/** A source has one valid document at most, and a credit note follows its invoice's acceptance. */
async function findBlockingOutcome(
  reader: Reader,
  document: FiscalDocument,
): Promise<TransmissionOutcome | null> {
  const currentDocument = await findCurrentFiscalDocument(reader, document.sourceId, document.environment);
  if (currentDocument && currentDocument.id !== document.id && isActive(currentDocument)) {
    return { status: currentDocument.status === 'accepted' ? 'cancelled' : 'queued' };
  }
  if (document.type !== 'credit_note') {
    return null;
  }
  const invoiceDocument = await findCurrentFiscalDocument(reader, document.orderId, document.environment);
  return invoiceDocument?.status === 'accepted' ? null : { status: 'queued', reason: 'awaiting_invoice' };
}

/**
 * Commits the signed bytes before they are sent, and returns them in Base64. The first bytes win, so every
 * attempt sends the same. Returns null for a document that was cancelled meanwhile.
 */
function commitSignedXml(
  context: ServerContext,
  companyId: string,
  documentId: string,
  xml: Buffer,
): Promise<string | null> {
  return writeCompanyData(context, companyId, async (transaction) => {
    const document = await transaction.store.getRow('fiscalDocuments', documentId);
    if (document.status === 'cancelled') {
      return null;
    }
    if (document.signedAt === null) {
      await archiveSignedXml(transaction, document, xml);
      await transaction.store.updateRow('fiscalDocuments', documentId, {
        signedAt: context.clock.getTime().toISOString(),
      });
    }
    return (await getArchiveEntry(transaction.connection, companyId, document.clave)).xmlBase64;
  });
}

function buildOutcome(result: ReceptionResult): TransmissionOutcome {
  return result.status === 'rejected' ? { ...result, reason: classifyRejection(result.message) } : result;
}

async function exchangeWithHacienda(
  context: ServerContext,
  companyId: string,
  document: FiscalDocument,
): Promise<TransmissionOutcome> {
  const { client, certificate } = await getHaciendaAccount(context, companyId, document.environment);
  const knownResult = document.signedAt === null ? null : await client.findResult(document.clave);
  if (knownResult) {
    return buildOutcome(knownResult);
  }

  const now = context.clock.getTime().toISOString();
  if (certificate.expiresAt <= now) {
    return { status: document.status, reason: 'certificate_expired' };
  }
  const content = await getFiscalContent(
    createCompanyReader(context.database.connection, companyId),
    document,
  );
  const xmlBase64 = await commitSignedXml(
    context,
    companyId,
    document.id,
    signXml(buildDocumentXml(content), certificate, now),
  );
  return xmlBase64 === null
    ? { status: 'cancelled' }
    : buildOutcome(await client.submitDocument(content, xmlBase64));
}

/** Takes a pending document one step further: submits it, or asks for its result. It is safe to repeat at any point. */
export async function transmitDocument(
  context: ServerContext,
  companyId: string,
  document: FiscalDocument,
): Promise<TransmissionOutcome> {
  const blockingOutcome = await findBlockingOutcome(
    createCompanyReader(context.database.connection, companyId),
    document,
  );
  try {
    return blockingOutcome ?? (await exchangeWithHacienda(context, companyId, document));
  } catch (error) {
    if (!(error instanceof HaciendaError)) {
      throw error;
    }
    context.log.warn({ companyId, clave: document.clave }, error.message);
    return { status: document.status, reason: error.reason };
  }
}
