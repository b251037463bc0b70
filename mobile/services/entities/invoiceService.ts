import { calculateFinancedCents } from '@carreta/domain/commands/sales/invoicePayload';
import { issueInvoiceCommand } from '@carreta/domain/commands/sales/issueInvoice';
import { voidInvoiceCommand } from '@carreta/domain/commands/sales/voidInvoice';
import { isActive } from '@carreta/domain/ebilling/status';
import {
  getInvoiceDocumentType,
  listFiscalIssues,
  type FiscalValidationError,
} from '@carreta/domain/ebilling/validation';
import type { Customer } from '@carreta/domain/models/customer';
import type { Terms } from '@carreta/domain/models/order';
import type { Tender } from '@carreta/domain/models/payment';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { findCurrentFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { getStockOfLines } from '@carreta/domain/queries/stockLevels';
import { authorizeCredit, type CreditError } from '@carreta/domain/rules/credit';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import type { DraftLine } from '@carreta/domain/rules/orderPricing';
import { buildIssuer, buildReceiver } from '@carreta/domain/rules/parties';
import { hasReturns } from '@carreta/domain/rules/returns';
import { canVoidDocument } from '@carreta/domain/rules/reversals';
import { checkStock, type InsufficientStockError } from '@carreta/domain/rules/stockCheck';
import { buildTender, type InsufficientTenderError, type TenderInput } from '@carreta/domain/rules/tender';
import { listCreditOverrides } from './creditOverrideService';
import { getCurrentOrigin } from '../queries/documentOrigin';
import { deleteOrderDraft, priceOrderDraft, type OrderDraftError } from './orderDrafts';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand, type Transaction } from '../commands/transaction';
import { takeFiscalIdentity } from '../eBilling/fiscalIdentity';
import type { Session } from '../session/session';

export interface InvoiceInput {
  /** Null for a walk-in sale. */
  customerId: string | null;
  truckId: string;
  lines: DraftLine[];
  terms: Terms;
  /** Without tenders, a cash invoice is paid in exact cash and a credit invoice has no down payment. */
  tenders?: TenderInput[];
  /** The pre-order that this invoice delivers, at its quoted prices. */
  preorderId?: string;
  note?: string | null;
}

type InvoicePaymentError =
  CreditError | InsufficientTenderError | { code: 'tender_mismatch'; totalCents: number };
export type InvoiceError =
  OrderDraftError | InsufficientStockError | InvoicePaymentError | FiscalValidationError;

/** Checks how the total is paid: the tenders now, and the rest on the customer's credit. */
async function buildInvoicePayment(
  transaction: Transaction,
  input: InvoiceInput,
  customer: Customer | null,
  totalCents: number,
): Promise<Result<{ tenders: Tender[]; creditOverrideId: string | null }, InvoicePaymentError>> {
  const isCash = input.terms === 'cash';
  const defaultTenders: TenderInput[] =
    isCash && totalCents > 0 ? [{ method: 'cash', amountCents: totalCents }] : [];
  const tenders: Tender[] = [];
  for (const tenderInput of input.tenders ?? defaultTenders) {
    const tender = buildTender(tenderInput, transaction.company.cashRoundingCents);
    if (!tender.ok) {
      return tender;
    }
    tenders.push(tender.value);
  }

  const financedCents = calculateFinancedCents({ lines: [{ totalCents }], tenders });
  if (isCash ? financedCents !== 0 : financedCents <= 0) {
    return createFailure({ code: 'tender_mismatch', totalCents });
  }
  if (isCash) {
    return createSuccess({ tenders, creditOverrideId: null });
  }
  const overrides = customer ? await listCreditOverrides(transaction, customer.id) : [];
  const override = authorizeCredit(customer, overrides, financedCents);
  return override.ok ? createSuccess({ tenders, creditOverrideId: override.value?.id ?? null }) : override;
}

/** Returns the invoice's id and deletes its draft. A refused invoice takes no number and keeps its draft. */
export function issueInvoice(session: Session, input: InvoiceInput): Promise<Result<string, InvoiceError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, InvoiceError>> => {
    const { reader, user, company } = transaction;
    const { customerId, truckId, terms, preorderId = null, note = null } = input;
    const customer = customerId === null ? null : await reader.getRow('customers', customerId);
    const stock = await getStockOfLines(reader, truckId, input.lines);
    const lines = await priceOrderDraft(transaction, { customer, preorderId, stock, lines: input.lines });
    if (!lines.ok) {
      return lines;
    }
    const stockError = checkStock(lines.value, stock);
    if (stockError) {
      return createFailure(stockError);
    }
    const { totalCents } = calculateTotals(lines.value);
    const payment = await buildInvoicePayment(transaction, input, customer, totalCents);
    if (!payment.ok) {
      return payment;
    }
    const issues = listFiscalIssues({ company, customer, lines: lines.value, terms });
    if (issues.length > 0) {
      return createFailure({ code: 'invalid_fiscal_data', issues });
    }

    const id = transaction.createId();
    const number = await takeDocumentNumber(transaction, 'invoice');
    const fiscalIdentity =
      company.eBillingEnabledAt === null
        ? undefined
        : await takeFiscalIdentity(transaction, getInvoiceDocumentType(customer));
    await submitCommand(
      transaction,
      issueInvoiceCommand,
      {
        id,
        number,
        customerId,
        origin: { ...(await getCurrentOrigin(reader, user.id)), truckId },
        issuer: buildIssuer(company),
        receiver: customer && buildReceiver(customer),
        terms,
        creditDays: customer && terms === 'credit' ? customer.creditDays : 0,
        lines: lines.value,
        ...payment.value,
        preorderId,
        note,
        fiscalIdentity,
      },
      { subject: 'invoice', number, name: customer?.name, amountCents: totalCents },
    );
    await deleteOrderDraft(transaction, { kind: 'invoice', customerId, preorderId: input.preorderId });
    return createSuccess(id);
  });
}

export interface VoidError {
  code: 'void_not_allowed' | 'has_credit_notes' | 'has_fiscal_document' | 'already_sent' | 'not_synced';
}

export function voidInvoice(session: Session, id: string, reason: string): Promise<Result<null, VoidError>> {
  return runTransaction(session, async (transaction): Promise<Result<null, VoidError>> => {
    const { reader, user, businessDate } = transaction;
    const invoice = await reader.getRow('orders', id);
    if (!canVoidDocument(user, invoice, businessDate)) {
      return createFailure({ code: 'void_not_allowed' });
    }
    if (hasReturns(await listOrderLines(reader, id))) {
      return createFailure({ code: 'has_credit_notes' });
    }
    const fiscalDocument = await findCurrentFiscalDocument(reader, id);
    if (fiscalDocument && isActive(fiscalDocument)) {
      return createFailure({ code: 'has_fiscal_document' });
    }
    await submitCommand(
      transaction,
      voidInvoiceCommand,
      { id, reason },
      {
        subject: 'void',
        number: invoice.number,
        name: invoice.customerName,
        amountCents: invoice.totalCents,
      },
    );
    return createSuccess(null);
  });
}
