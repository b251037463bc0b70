import { issueFiscalDocumentCommand } from '@carreta/domain/commands/ebilling/issueFiscalDocument';
import type { Reader } from '@carreta/domain/database/store';
import { correctLines } from '@carreta/domain/ebilling/correction';
import {
  getInvoiceDocumentType,
  listFiscalIssues,
  type FiscalIssue,
  type FiscalValidationError,
} from '@carreta/domain/ebilling/validation';
import type { Customer } from '@carreta/domain/models/customer';
import type {
  FiscalCorrection,
  FiscalDocumentType,
  FiscalSource,
} from '@carreta/domain/models/fiscalDocument';
import { parseParty } from '@carreta/domain/models/party';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { getCompany } from '@carreta/domain/queries/company';
import { getFiscalSourceRow, needsFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { buildIssuer, buildReceiver } from '@carreta/domain/rules/parties';
import { takeFiscalIdentity } from './fiscalIdentity';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

/** A new document for an existing source, from the company, customer and products as they are now. */
export interface FiscalDraft {
  type: FiscalDocumentType;
  correction: FiscalCorrection;
  /** Null for a walk-in sale, a credit note, and a customer who is no longer on this phone. */
  customer: Customer | null;
  issues: FiscalIssue[];
}

export async function getFiscalDraft(
  reader: Reader,
  { sourceType, sourceId }: FiscalSource,
): Promise<FiscalDraft> {
  const company = await getCompany(reader);
  const issuer = buildIssuer(company);
  // A credit note repeats the receiver and products of its invoice's accepted document.
  if (sourceType === 'credit_note') {
    return {
      type: 'credit_note',
      correction: { issuer, receiver: null, productsById: {} },
      customer: null,
      issues: listFiscalIssues({ company, customer: null, lines: [] }),
    };
  }

  const order = await reader.getRow('orders', sourceId);
  const lines = await listOrderLines(reader, sourceId);
  const products = await reader.findRows(
    'products',
    lines.map((line) => line.productId),
  );
  const customer = order.customerId === null ? null : await reader.findRow('customers', order.customerId);
  const originalReceiver = order.receiver === null ? null : parseParty(order.receiver);
  const correction = {
    issuer,
    receiver: customer ? buildReceiver(customer) : originalReceiver,
    productsById: Object.fromEntries(
      [...products].map(([id, { name, cabys }]) => [id, { productName: name, cabys }]),
    ),
  };
  return {
    type: getInvoiceDocumentType(correction.receiver),
    correction,
    customer,
    issues: listFiscalIssues({ company, customer, lines: correctLines(lines, correction) }),
  };
}

export type FiscalDocumentError = FiscalValidationError | { code: 'fiscal_document_not_needed' };

/** Replaces a rejected document, or issues a missing one. Returns the new document's id. */
export function issueFiscalDocument(
  session: Session,
  { sourceType, sourceId }: FiscalSource,
): Promise<Result<string, FiscalDocumentError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, FiscalDocumentError>> => {
    const source = await getFiscalSourceRow(transaction.reader, { sourceType, sourceId });
    if (!(await needsFiscalDocument(transaction.reader, source))) {
      return createFailure({ code: 'fiscal_document_not_needed' });
    }
    const { type, correction, issues } = await getFiscalDraft(transaction.reader, { sourceType, sourceId });
    if (issues.length > 0) {
      return createFailure({ code: 'invalid_fiscal_data', issues });
    }
    const identity = await takeFiscalIdentity(transaction, type);
    await submitCommand(
      transaction,
      issueFiscalDocumentCommand,
      { sourceType, sourceId, identity, correction },
      {
        subject: 'fiscalDocument',
        number: source.number,
        name: source.customerName,
        amountCents: source.totalCents,
      },
    );
    return createSuccess(identity.id);
  });
}
