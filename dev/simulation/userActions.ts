import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import type { Result } from '@carreta/domain/models/result';
import { applyCreditNote, refundCreditNote } from '@carreta/mobile/services/entities/creditNoteService';
import { createCustomer, updateCustomer } from '@carreta/mobile/services/entities/customerService';
import { issueInvoice, voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { recordPayment, reversePayment } from '@carreta/mobile/services/entities/paymentService';
import { recordReturn } from '@carreta/mobile/services/entities/returnService';
import { updateRoute } from '@carreta/mobile/services/entities/routeService';
import { transferStock } from '@carreta/mobile/services/entities/stockService';
import { sql, type SqlBool } from 'kysely';
import type { SimulatedPhone } from './simulatedPhone';
import type { IssuedDocument, SimulationState } from './simulationState';
import { buildCustomerFields } from '../testing/builders';
import { buildInvoiceInput } from '../testing/routeScenario';
import { buildReturnLine } from '../testing/salesActions';

/** A seller keeps their documents of a reassigned customer, but can no longer change them. */
const IS_ACTIONABLE = sql<SqlBool>`(customer_id is null or customer_id in (select id from customers))`;

// An action does nothing when the phone holds no row to act on or when a business rule refuses it.
type UserAction = (state: SimulationState, phone: SimulatedPhone) => Promise<void>;

async function pickRow<Row>(
  { random }: SimulationState,
  query: { execute(): Promise<Row[]> },
): Promise<Row | null> {
  const rows = await query.execute();
  return rows.length === 0 ? null : random.pickItem(rows);
}

function recordDocument(
  state: SimulationState,
  document: Omit<IssuedDocument, 'id'>,
  result: Result<string, unknown>,
): void {
  if (result.ok) {
    state.documents.push({ ...document, id: result.value });
  }
}

const sellGoods: UserAction = async (state, phone) => {
  const { random, scenario } = state;
  const customer = await pickRow(
    state,
    phone.session.reader.selectFrom('customers').select('id').orderBy('name'),
  );
  const input = buildInvoiceInput(
    scenario,
    random.getInteger(1, 6),
    customer && random.getBoolean(0.7) ? 'credit' : 'cash',
  );
  recordDocument(
    state,
    { table: 'orders', phone },
    await issueInvoice(phone.session, { ...input, customerId: customer?.id ?? null }),
  );
};

const collectPayment: UserAction = async (state, phone) => {
  const debtors = phone.session.reader.selectFrom('customers').selectAll().where('balanceCents', '>', 0);
  const customer = await pickRow(state, debtors.orderBy('name'));
  if (customer) {
    const amountCents = Math.ceil(customer.balanceCents / state.random.getInteger(1, 2));
    recordDocument(
      state,
      { table: 'payments', phone },
      await recordPayment(phone.session, { customerId: customer.id, method: 'cheque', amountCents }),
    );
  }
};

const returnGoods: UserAction = async (state, phone) => {
  const { session } = phone;
  const invoice = await pickRow(
    state,
    session.reader
      .selectFrom('orders')
      .select('id')
      .where(IS_ACTIONABLE)
      .where('status', '!=', 'voided')
      .orderBy('number'),
  );
  if (!invoice) {
    return;
  }
  const line = buildReturnLine(invoice.id, 1, state.random.pickItem(['resaleable', 'damaged']));
  const result = await recordReturn(session, { orderId: invoice.id, lines: [line] });
  recordDocument(state, { table: 'creditNotes', phone }, result);
};

const useCreditNote: UserAction = async (state, { session }) => {
  const note = await pickRow(
    state,
    session.reader
      .selectFrom('creditNotes')
      .select('id')
      .where(IS_ACTIONABLE)
      .where('status', '=', 'open')
      .orderBy('number'),
  );
  if (note) {
    await state.random.pickItem([applyCreditNote, refundCreditNote])(session, { creditNoteId: note.id });
  }
};

const voidSale: UserAction = async (state, { session }) => {
  const invoice = await pickRow(
    state,
    session.reader.selectFrom('orders').select('id').where(IS_ACTIONABLE).orderBy('number'),
  );
  if (invoice) {
    await voidInvoice(session, invoice.id, 'Wrong customer');
  }
};

const editCustomer: UserAction = async (state, { session }) => {
  const customer = await pickRow(state, session.reader.selectFrom('customers').select('id').orderBy('name'));
  if (customer) {
    await updateCustomer(session, customer.id, {
      [state.random.pickItem(['phone', 'address'])]: String(state.random.getInteger(1, 1e6)),
    });
  }
};

const addCustomer: UserAction = async (state, { session }) => {
  const route = await pickRow(state, session.reader.selectFrom('routes').select('id').orderBy('name'));
  await createCustomer(
    session,
    buildCustomerFields({ name: `Shop ${state.random.getInteger(1, 1e6)}` }),
    route?.id ?? null,
  );
};

const reverseCheque: UserAction = async (state) => {
  const { session } = state.adminPhone;
  const payment = await pickRow(
    state,
    session.reader.selectFrom('payments').select('id').where('kind', '=', 'collection').orderBy('number'),
  );
  if (payment) {
    await reversePayment(session, payment.id, 'Bounced');
  }
};

const loadTruck: UserAction = async ({ adminPhone, scenario: { warehouseId, truckId, productId } }) => {
  const lines = [{ productId, quantity: 15 * QUANTITY_SCALE }];
  await transferStock(adminPhone.session, { fromLocationId: warehouseId, toLocationId: truckId, lines });
};

export async function reassignRoute(
  state: SimulationState,
  { session: { userId } }: SimulatedPhone,
): Promise<void> {
  const { session } = state.adminPhone;
  const routes = await session.reader.selectFrom('routes').select('id').orderBy('name').execute();
  await updateRoute(session, state.random.pickItem(routes).id, { sellerId: userId });
}

const TRADE_ACTIONS = [sellGoods, sellGoods, sellGoods, collectPayment, returnGoods];
const OTHER_ACTIONS = [useCreditNote, voidSale, editCustomer, addCustomer, reverseCheque, loadTruck];

export const performUserAction: UserAction = (state, phone) =>
  state.random.pickItem(state.random.getBoolean(0.6) ? TRADE_ACTIONS : OTHER_ACTIONS)(state, phone);
