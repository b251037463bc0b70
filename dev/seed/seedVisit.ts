import type { PaymentMethod } from '@carreta/domain/models/payment';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import type { VisitReason } from '@carreta/domain/models/visit';
import { applyCreditNote, refundCreditNote } from '@carreta/mobile/services/entities/creditNoteService';
import { issueInvoice, type InvoiceInput } from '@carreta/mobile/services/entities/invoiceService';
import { recordPayment } from '@carreta/mobile/services/entities/paymentService';
import { recordReturn } from '@carreta/mobile/services/entities/returnService';
import { recordVisit } from '@carreta/mobile/services/entities/routeRunService';
import type { Session } from '@carreta/mobile/services/session/session';
import type { DemoCustomer, DemoSeller } from './demoCompany';
import type { Random } from '@carreta/domain/utils/random';
import { unwrapResult } from '../testing/builders';

const NO_SALE_REASONS: VisitReason[] = ['closed', 'has_stock', 'has_stock', 'no_money', 'buyer_absent'];
const COLLECTION_METHODS: PaymentMethod[] = ['cash', 'cash', 'sinpe', 'sinpe', 'transfer'];

export function buildUsualLines(random: Random, customer: DemoCustomer): InvoiceInput['lines'] {
  return customer.usualProductIds
    .filter((_productId, index) => index === 0 || random.getBoolean(0.75))
    .map((productId) => ({
      productId,
      quantity: random.pickItem([4, 6, 6, 12, 12]) * QUANTITY_SCALE,
      discountPercent: random.getBoolean(0.06) ? '5' : '0',
    }));
}

async function returnGoods(session: Session, random: Random, orderId: string): Promise<void> {
  const condition = random.getBoolean(0.5) ? 'damaged' : 'resaleable';
  const lines = [{ orderLineId: `${orderId}:0`, condition, quantity: 2 * QUANTITY_SCALE } as const];
  const creditNoteId = unwrapResult(await recordReturn(session, { orderId, lines }));
  const { status } = await session.reader.getRow('orders', orderId);
  if (status === 'open') {
    unwrapResult(await applyCreditNote(session, { creditNoteId }));
  } else if (random.getBoolean(0.8)) {
    unwrapResult(await refundCreditNote(session, { creditNoteId }));
  }
}

/** Collects, sells and sometimes takes goods back, or records why there was no sale. */
export async function seedVisit(
  { session, truckId }: DemoSeller,
  random: Random,
  routeRunId: string,
  customer: DemoCustomer,
): Promise<void> {
  const {
    id: customerId,
    balanceCents,
    creditLimitCents,
  } = await session.reader.getRow('customers', customer.id);
  if (balanceCents > 0 && random.getBoolean(customer.paymentProbability)) {
    const method = random.pickItem(COLLECTION_METHODS);
    const reference = method === 'cash' ? null : String(random.getInteger(10_000_000, 99_999_999));
    unwrapResult(await recordPayment(session, { customerId, amountCents: balanceCents, method, reference }));
  }

  const terms = creditLimitCents > 0 ? 'credit' : 'cash';
  const isBuying = random.getBoolean(0.7);
  const invoice = isBuying
    ? await issueInvoice(session, { customerId, truckId, terms, lines: buildUsualLines(random, customer) })
    : null;
  if (!invoice?.ok) {
    await recordVisit(session, {
      routeRunId,
      customerId,
      status: 'no_sale',
      reason: random.pickItem(NO_SALE_REASONS),
      note: null,
    });
  } else if (random.getBoolean(0.03)) {
    await returnGoods(session, random, invoice.value);
  }
}
