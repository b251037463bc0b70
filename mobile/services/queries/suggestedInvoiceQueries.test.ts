import { test } from '@carreta/dev/testing/fixtures';
import { createPromotionScenario } from '@carreta/dev/testing/promotions';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { preorderUnits } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { voidInvoice } from '../entities/invoiceService';
import { cancelInvoiceByCreditNote } from '../entities/returnService';
import { findSuggestedInvoice } from './suggestedInvoiceQueries';

function findScenarioSuggestion({ seller, customerId }) {
  return findSuggestedInvoice(seller, customerId, '2027-01-12');
}

test('reads only the last five invoices', async ({ server }) => {
  const scenario = await createRouteScenario(server, { truckUnits: 50 });
  for (const unitCount of [1, 1, 1, 4, 4, 4]) {
    await sellUnits(scenario.seller, scenario, unitCount);
  }

  expect((await findScenarioSuggestion(scenario)).totalCents).toBe(40_00);
});

test.for([
  { state: 'voided', reverseInvoice: voidInvoice },
  { state: 'cancelled', reverseInvoice: cancelInvoiceByCreditNote },
])('ignores a $state invoice', async ({ reverseInvoice }, { server }) => {
  const scenario = await createRouteScenario(server);
  await reverseInvoice(scenario.seller, await sellUnits(scenario.seller, scenario, 4), 'Wrong customer');

  expect(await findScenarioSuggestion(scenario)).toBeNull();
});

test('ignores a pre-order', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await preorderUnits(scenario.seller, scenario, 4);

  expect(await findScenarioSuggestion(scenario)).toBeNull();
});

test('does not count free goods as ordered', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  await sellUnits(scenario.seller, scenario, 4);

  expect((await findScenarioSuggestion(scenario)).lines).toMatchObject([{ quantity: 4000 }]);
});
