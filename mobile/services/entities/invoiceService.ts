import { calculateFinancedCents } from '@carreta/domain/commands/sales/invoicePayload';
import { issueInvoiceCommand } from '@carreta/domain/commands/sales/issueInvoice';
import type { Reader } from '@carreta/domain/database/store';
import type { Customer } from '@carreta/domain/models/customer';
import type { OrderLineFields, Terms } from '@carreta/domain/models/order';
import type { Tender } from '@carreta/domain/models/payment';
import type { Decimal, Quantity } from '@carreta/domain/models/primitives';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { getPriceOverrides } from '@carreta/domain/queries/prices';
import { getStockByProductId } from '@carreta/domain/queries/stockLevels';
import { getRequiredValue } from '@carreta/domain/rules/collections';
import { checkCreditLimit, type CreditLimitError } from '@carreta/domain/rules/credit';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import {
  buildOrderLine,
  checkDiscountLimit,
  type DiscountLimitError,
} from '@carreta/domain/rules/orderLines';
import { buildIssuer, buildReceiver } from '@carreta/domain/rules/parties';
import { checkStock, type InsufficientStockError } from '@carreta/domain/rules/stockCheck';
import { buildTender, type InsufficientTenderError, type TenderInput } from '@carreta/domain/rules/tender';
import { getCurrentOrigin } from './documentOrigin';
import { takeDocumentNumber } from '../commands/documentNumbers';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export interface InvoiceInput {
  /** Null for a walk-in sale. */
  customerId: string | null;
  truckId: string;
  lines: { productId: string; quantity: Quantity; discountPercent: Decimal }[];
  terms: Terms;
  /** Without tenders, a cash invoice is paid in exact cash and a credit invoice has no down payment. */
  tenders?: TenderInput[];
}

export type InvoiceError =
  | InsufficientStockError
  | DiscountLimitError
  | CreditLimitError
  | InsufficientTenderError
  | { code: 'tender_mismatch'; totalCents: number };

async function buildLines(
  reader: Reader,
  customer: Customer | null,
  lines: InvoiceInput['lines'],
): Promise<OrderLineFields[]> {
  const products = await reader.getRows(
    'products',
    lines.map((line) => line.productId),
  );
  const priceOverrides = await getPriceOverrides(reader, customer?.priceListId ?? null);
  return lines.map(({ productId, quantity, discountPercent }) => {
    const product = getRequiredValue(products, productId);
    return buildOrderLine(product, {
      quantity,
      discountPercent,
      unitPrice: priceOverrides.get(productId) ?? product.price,
    });
  });
}

function buildTenders(
  input: InvoiceInput,
  totalCents: number,
  cashRoundingCents: number,
): Result<Tender[], InvoiceError> {
  const isPaidAtSale = input.terms === 'cash' && totalCents > 0;
  const defaultTenders: TenderInput[] = isPaidAtSale ? [{ method: 'cash', amountCents: totalCents }] : [];
  const tenders: Tender[] = [];
  for (const tenderInput of input.tenders ?? defaultTenders) {
    const tender = buildTender(tenderInput, cashRoundingCents);
    if (!tender.ok) {
      return tender;
    }
    tenders.push(tender.value);
  }
  return createSuccess(tenders);
}

/** Returns the invoice's id. A refused invoice takes no number. */
export function issueInvoice(session: Session, input: InvoiceInput): Promise<Result<string, InvoiceError>> {
  return runTransaction(session, async (transaction): Promise<Result<string, InvoiceError>> => {
    const { reader, user, company } = transaction;
    const { customerId, truckId, terms } = input;
    const customer = customerId === null ? null : await reader.getRow('customers', customerId);
    const lines = await buildLines(reader, customer, input.lines);
    const { totalCents } = calculateTotals(lines);

    const lineError =
      checkStock(lines, await getStockByProductId(reader, truckId)) ??
      lines.map((line) => checkDiscountLimit(user, line.discountPercent)).find((error) => error !== null);
    if (lineError) {
      return createFailure(lineError);
    }

    const tenders = buildTenders(input, totalCents, company.cashRoundingCents);
    if (!tenders.ok) {
      return tenders;
    }
    const financedCents = calculateFinancedCents({ lines, tenders: tenders.value });
    if (terms === 'cash' ? financedCents !== 0 : financedCents <= 0) {
      return createFailure({ code: 'tender_mismatch', totalCents });
    }
    const creditError = customer && terms === 'credit' ? checkCreditLimit(customer, financedCents) : null;
    if (creditError) {
      return createFailure(creditError);
    }

    const id = transaction.createId();
    const number = await takeDocumentNumber(transaction, 'invoice');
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
        lines,
        tenders: tenders.value,
        note: null,
      },
      { subject: 'invoice', number, name: customer?.name, amountCents: totalCents },
    );
    return createSuccess(id);
  });
}
