import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { updateProduct } from './productService';
import { resolveReviewItem } from './reviewService';

async function createFlaggedSale(server) {
  const scenario = await createRouteScenario(server);
  const { admin, seller, productId } = scenario;
  await sellUnits(seller, scenario, 1);
  await updateProduct(admin, productId, { price: '12' });
  await synchronizeSessions(admin, seller, admin);
  const { id } = await admin.reader.selectFrom('reviewItems').select('id').executeTakeFirstOrThrow();
  return { admin, seller, reviewItemId: id };
}

test('records the administrator who reviewed an item', async ({ server }) => {
  const { admin, reviewItemId } = await createFlaggedSale(server);

  await resolveReviewItem(admin, reviewItemId);
  await synchronizeSessions(admin);

  expect((await admin.reader.getRow('reviewItems', reviewItemId)).resolvedBy).toBe(admin.userId);
});

test('rejects a review by a seller', async ({ server }) => {
  const { seller, reviewItemId } = await createFlaggedSale(server);

  const outcome = await pushRawCommand(seller, 'resolveReviewItem', { id: reviewItemId });

  expect(outcome).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});
