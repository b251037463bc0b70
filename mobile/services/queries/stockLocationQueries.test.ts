import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { calculateValueCents } from '@carreta/domain/rules/money';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getLocationStockSummary } from './stockLocationQueries';

test('values a stock level like calculateValueCents', async ({ server }) => {
  const { admin, truckId } = await createRouteScenario(server);
  const quantities = fc.integer({ min: -100_000_000, max: 100_000_000 });
  const unitCosts = fc.integer({ min: 0, max: 90_000_000_000 }).map((steps) => (steps / 100_000).toFixed(5));

  const property = fc.asyncProperty(quantities, unitCosts, async (quantity, unitCost) => {
    await admin.database.updateTable('stockLevels').set({ quantity }).execute();
    await admin.database.updateTable('productCosts').set({ unitCost }).execute();
    const { valueCents } = await getLocationStockSummary(admin, truckId);
    return valueCents === calculateValueCents(quantity, unitCost);
  });

  await fc.assert(property, {
    examples: [
      [1000, '1.005'],
      [-1000, '1.005'],
    ],
  });
});

test("counts the stock on a seller's phone, which has no costs", async ({ server }) => {
  const { seller, truckId } = await createRouteScenario(server, { truckUnits: 20 });

  expect(await getLocationStockSummary(seller, truckId)).toMatchObject({
    productCount: 1,
    valueCents: 0,
    unitTotals: [{ unit: 'unit', quantity: 20_000 }],
  });
});
