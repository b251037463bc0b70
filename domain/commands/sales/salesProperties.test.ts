import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { findProjectionMismatches } from '@carreta/dev/testing/projections';
import { buildInvoiceInput, createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { buildReturnLine } from '@carreta/dev/testing/salesActions';
import {
  applyCreditNote,
  refundCreditNote,
  voidCreditNote,
} from '@carreta/mobile/services/entities/creditNoteService';
import { issueInvoice, voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { recordPayment, reversePayment } from '@carreta/mobile/services/entities/paymentService';
import { cancelInvoiceByCreditNote, recordReturn } from '@carreta/mobile/services/entities/returnService';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { sumBy } from '../../utils/collections';

vi.setConfig({ testTimeout: 120_000 });

const PARAMETERS = { seed: 20270112, numRuns: 4, endOnFailure: true };
const SCENARIO = {
  product: { price: '442.48', taxPercent: '13' },
  customer: { creditLimitCents: 1_000_000_00 },
  truckUnits: 300,
  warehouseUnits: 0,
};
const REASON = 'Correction';

function listRows(session, table) {
  return session.reader.selectFrom(table).selectAll().execute();
}

/** Builds an action on the document that step.index selects. It does nothing while there is none. */
function createDocumentAction(table, runAction) {
  return async (session, step) => {
    const documents = await session.reader
      .selectFrom(table)
      .select('id')
      .where('kind', '!=', 'refund')
      .orderBy('number')
      .execute();
    return documents.length > 0 && runAction(session, documents[step.index % documents.length].id, step);
  };
}

// A service may refuse an action. That is part of the sequence.
const ACTIONS = {
  sellForCash: (session, { unitCount }, scenario) =>
    issueInvoice(session, buildInvoiceInput(scenario, unitCount)),
  sellOnCredit: (session, { unitCount }, scenario) =>
    issueInvoice(session, buildInvoiceInput(scenario, unitCount, 'credit')),
  sellWithDownPayment: (session, { unitCount, amountCents }, scenario) =>
    issueInvoice(session, {
      ...buildInvoiceInput(scenario, unitCount, 'credit'),
      tenders: [{ method: 'cash', amountCents }],
    }),
  recordPayment: (session, { amountCents }, { customerId }) =>
    recordPayment(session, { customerId, method: 'cheque', amountCents }),
  reversePayment: createDocumentAction('payments', (session, id) => reversePayment(session, id, REASON)),
  voidInvoice: createDocumentAction('orders', (session, id) => voidInvoice(session, id, REASON)),
  cancelInvoice: createDocumentAction('orders', (session, id) =>
    cancelInvoiceByCreditNote(session, id, REASON),
  ),
  returnResaleable: createDocumentAction('orders', (session, orderId, { unitCount }) =>
    recordReturn(session, { orderId, lines: [buildReturnLine(orderId, unitCount)] }),
  ),
  returnDamaged: createDocumentAction('orders', (session, orderId) =>
    recordReturn(session, { orderId, lines: [buildReturnLine(orderId, 1, 'damaged')] }),
  ),
  applyCreditNote: createDocumentAction('creditNotes', (session, creditNoteId) =>
    applyCreditNote(session, { creditNoteId }),
  ),
  refundCreditNote: createDocumentAction('creditNotes', (session, creditNoteId, { amountCents }) =>
    refundCreditNote(session, { creditNoteId, amountCents }),
  ),
  voidCreditNote: createDocumentAction('creditNotes', (session, id) => voidCreditNote(session, id, REASON)),
};

/** Runs random action sequences on two phones, then checks the administrator's synced data. */
function assertProperty(server, isOnline, checkData) {
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    role: fc.constantFrom('admin', 'seller'),
    index: fc.nat(20),
    unitCount: fc.integer({ min: 1, max: 5 }),
    amountCents: fc.integer({ min: 1, max: 800_00 }),
    isOnline,
  });
  const property = fc.asyncProperty(
    fc.noBias(fc.array(step, { minLength: 30, maxLength: 40 })),
    async (steps) => {
      const scenario = await createRouteScenario(server, SCENARIO);
      for (const step of steps) {
        const session = scenario[step.role];
        const onlineSessions = step.isOnline ? [session] : [];
        await synchronizeSessions(...onlineSessions);
        if (step.action !== 'reversePayment' || step.role === 'admin') {
          await ACTIONS[step.action](session, step, scenario);
        }
        await synchronizeSessions(...onlineSessions);
      }
      await synchronizeSessions(scenario.seller, scenario.admin);
      await checkData(scenario.admin, scenario.seller);
    },
  );
  return fc.assert(property, PARAMETERS);
}

const ALWAYS_ONLINE = fc.constant(true);
const MOSTLY_OFFLINE = fc.constantFrom(true, false, false);

test('allocations never exceed their payment', ({ server }) =>
  assertProperty(server, MOSTLY_OFFLINE, async (admin) => {
    const allocations = await listRows(admin, 'allocations');
    for (const payment of await listRows(admin, 'payments')) {
      const paymentAllocations = allocations.filter((allocation) => allocation.sourceId === payment.id);
      const allocatedCents = sumBy(paymentAllocations, (allocation) => allocation.amountCents);
      expect(allocatedCents).toBeLessThanOrEqual(payment.reversedAt === null ? payment.amountCents : 0);
    }
  }));

test('credit notes never exceed their invoice', ({ server }) =>
  assertProperty(server, ALWAYS_ONLINE, async (admin) => {
    const activeNotes = (await listRows(admin, 'creditNotes')).filter((note) => note.status !== 'voided');
    for (const invoice of await listRows(admin, 'orders')) {
      const notes = activeNotes.filter((note) => note.orderId === invoice.id);
      expect(sumBy(notes, (note) => note.totalCents)).toBeLessThanOrEqual(invoice.totalCents);
    }
  }));

test('stock is conserved', ({ server }) =>
  assertProperty(server, MOSTLY_OFFLINE, async (admin) => {
    const documents = [...(await listRows(admin, 'orders')), ...(await listRows(admin, 'creditNotes'))];
    const activeIds = new Set(documents.filter(({ status }) => status !== 'voided').map(({ id }) => id));
    const soldLines = (await listRows(admin, 'orderLines')).filter((line) => activeIds.has(line.orderId));
    const restockedLines = (await listRows(admin, 'creditNoteLines')).filter(
      (line) => activeIds.has(line.creditNoteId) && line.condition === 'resaleable',
    );
    const sumQuantities = (rows) => sumBy(rows, (row) => row.quantity);

    const onHandQuantity = sumQuantities(await listRows(admin, 'stockLevels'));
    expect(onHandQuantity + sumQuantities(soldLines) - sumQuantities(restockedLines)).toBe(300_000);
  }));

test('projections equal a recomputation from the documents', ({ server }) =>
  assertProperty(server, MOSTLY_OFFLINE, async (admin) => {
    expect(await findProjectionMismatches(admin.reader)).toEqual([]);
  }));

test('the server accepts every command that a phone has applied', ({ server }) =>
  assertProperty(server, MOSTLY_OFFLINE, async (admin, seller) => {
    const entries = [...(await listRows(admin, 'outbox')), ...(await listRows(seller, 'outbox'))];
    expect(entries.filter(({ status }) => status !== 'applied' && status !== 'flagged')).toEqual([]);
  }));
