import { test } from '@carreta/dev/testing/fixtures';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { describeOrder } from './describeOrder';
import { reversePayment } from '../entities/paymentService';

test('omits a trade name that repeats the legal name', async ({ server }) => {
  const scenario = await createRouteScenario(server, {
    customer: { name: 'Soda Ana', legalName: 'Soda Ana' },
  });
  const orderId = await sellUnits(scenario.admin, scenario, 1);

  const document = await describeOrder(await createDocumentContext(scenario.admin, 'en'), orderId);

  expect(document.receiver.details).not.toContain('Soda Ana');
});

test('omits a reversed payment from the invoice', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(scenario.admin, scenario, 10);
  await reversePayment(scenario.admin, `${orderId}:tender:0`, 'Counterfeit bill');

  const document = await describeOrder(await createDocumentContext(scenario.admin, 'en'), orderId);

  expect(document.totals.map((total) => total.label)).not.toContain('Cash');
});
