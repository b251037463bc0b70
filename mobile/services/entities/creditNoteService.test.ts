import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import { getDueCents, returnUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { applyCreditNote, refundCreditNote, voidCreditNote } from './creditNoteService';

/** A paid invoice of 100, an open credit note of 40 on it, and a new credit invoice of 70. */
async function createCreditScenario(server) {
  const scenario = await createRouteScenario(server, { truckUnits: 20 });
  const { seller } = scenario;
  const creditNoteId = await returnUnits(seller, await sellUnits(seller, scenario, 10), 4);
  return { ...scenario, creditNoteId, orderId: await sellUnits(seller, scenario, 7, 'credit') };
}

test('applies a credit note to a later invoice', async ({ server }) => {
  const { seller, creditNoteId, orderId } = await createCreditScenario(server);

  await applyCreditNote(seller, { creditNoteId, orderId });

  expect(await getDueCents(seller, orderId)).toBe(30_00);
});

test('keeps a partly applied credit note open', async ({ server }) => {
  const { seller, creditNoteId } = await createCreditScenario(server);

  await applyCreditNote(seller, { creditNoteId, amountCents: 15_00 });

  expect(await seller.reader.getRow('creditNotes', creditNoteId)).toMatchObject({
    status: 'open',
    remainingCents: 25_00,
  });
});

test('applies a credit note once when two offline phones apply it', async ({ server }) => {
  const { admin, seller, creditNoteId, orderId } = await createCreditScenario(server);
  await synchronizeSessions(seller, admin);
  await applyCreditNote(seller, { creditNoteId });
  await applyCreditNote(admin, { creditNoteId });

  await synchronizeSessions(seller, admin);

  expect(await getDueCents(admin, orderId)).toBe(30_00);
});

test('records a refund as a positive cash payment', async ({ server }) => {
  const { seller, creditNoteId } = await createCreditScenario(server);

  const paymentId = unwrapResult(await refundCreditNote(seller, { creditNoteId }));

  expect(await seller.reader.getRow('payments', paymentId)).toMatchObject({
    kind: 'refund',
    method: 'cash',
    amountCents: 40_00,
  });
});

test('refuses a refund above the remaining credit', async ({ server }) => {
  const { seller, creditNoteId } = await createCreditScenario(server);
  await applyCreditNote(seller, { creditNoteId, amountCents: 15_00 });

  const result = await refundCreditNote(seller, { creditNoteId, amountCents: 25_01 });

  expect(result.error).toEqual({ code: 'amount_exceeds_credit', maximumCents: 25_00 });
});

test('reverses the allocations of a voided credit note', async ({ server }) => {
  const { seller, creditNoteId, orderId } = await createCreditScenario(server);
  await applyCreditNote(seller, { creditNoteId });

  await voidCreditNote(seller, creditNoteId, 'Mistake');

  expect(await getDueCents(seller, orderId)).toBe(70_00);
});

test('takes the goods of a voided credit note off the truck', async ({ server }) => {
  const { seller, creditNoteId, truckId, productId } = await createCreditScenario(server);

  await voidCreditNote(seller, creditNoteId, 'Mistake');

  expect(await getStockUnits(seller, truckId, productId)).toBe(3);
});
