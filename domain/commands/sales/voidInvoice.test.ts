import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, getStockUnits, sellUnits } from '@carreta/dev/testing/routeScenario';
import {
  collectCents,
  getBalanceCents,
  listReviewKinds,
  returnUnits,
} from '@carreta/dev/testing/salesActions';
import { applyCreditNote } from '@carreta/mobile/services/entities/creditNoteService';
import { voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { updateProduct } from '@carreta/mobile/services/entities/productService';
import { expect } from 'vitest';

const REASON = 'Wrong customer';

test('puts the goods of a voided invoice back on the truck', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });
  const { seller, truckId, productId } = scenario;

  await voidInvoice(seller, await sellUnits(seller, scenario, 3), REASON);

  expect(await getStockUnits(seller, truckId, productId)).toBe(10);
});

test('takes a voided credit invoice off the balance', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;

  await voidInvoice(seller, await sellUnits(seller, scenario, 3, 'credit'), REASON);

  expect(await getBalanceCents(seller, scenario)).toBe(0);
});

test('reverses the payment of a voided cash invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 3);

  await voidInvoice(seller, orderId, REASON);

  expect((await seller.reader.getRow('payments', `${orderId}:tender:0`)).reversalDate).toBe('2027-01-12');
});

test("turns a collection on a voided invoice into credit in the customer's favor", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 3, 'credit');
  await collectCents(seller, scenario, 20_00);

  await voidInvoice(seller, orderId, REASON);

  expect(await getBalanceCents(seller, scenario)).toBe(-20_00);
});

test('reopens a credit note that was applied to a voided invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { seller } = scenario;
  const creditNoteId = await returnUnits(seller, await sellUnits(seller, scenario, 2), 2);
  const orderId = await sellUnits(seller, scenario, 3, 'credit');
  await applyCreditNote(seller, { creditNoteId });

  await voidInvoice(seller, orderId, REASON);

  expect(await seller.reader.getRow('creditNotes', creditNoteId)).toMatchObject({
    status: 'open',
    remainingCents: 20_00,
  });
});

test('reverses the cost at the cost of the sale', async ({ server }) => {
  const scenario = await createRouteScenario(server, { unitCost: '4' });
  const { admin, productId } = scenario;
  const orderId = await sellUnits(admin, scenario, 3);
  server.clock.advanceTime(60_000);
  await updateProduct(admin, productId, {}, '9');

  await voidInvoice(admin, orderId, REASON);
  await synchronizeSessions(admin);

  expect((await admin.reader.getRow('stockMoveCosts', `${orderId}:0:void`)).costCents).toBe(-12_00);
});

test('changes nothing on a repeated void', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 10 });
  const { admin, seller, truckId, productId } = scenario;
  const id = await sellUnits(seller, scenario, 3);
  await voidInvoice(seller, id, REASON);
  await synchronizeSessions(seller);

  const outcome = await pushRawCommand(admin, 'voidInvoice', { id, reason: REASON });
  await synchronizeSessions(admin);

  expect(outcome.status).toBe('applied');
  expect(await getStockUnits(admin, truckId, productId)).toBe(10);
});

test('refuses to void an invoice that has a credit note', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.seller, scenario, 3);
  await returnUnits(scenario.seller, orderId, 1);

  const result = await voidInvoice(scenario.seller, orderId, REASON);

  expect(result.error).toEqual({ code: 'has_credit_notes' });
});

test("flags a void that arrives after another phone's return", async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  const orderId = await sellUnits(seller, scenario, 3);
  await synchronizeSessions(seller);
  const secondPhone = await signInOnNewDevice(server, seller.email);
  await returnUnits(secondPhone, orderId, 1);
  await voidInvoice(seller, orderId, REASON);

  await synchronizeSessions(secondPhone, seller, admin);

  expect(await listReviewKinds(admin)).toEqual(['excess_return']);
});
