import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { expect } from 'vitest';
import { createCreditOverride } from './creditOverrideService';
import { updateProduct } from './productService';
import { countOpenReviews, listReviewEntries } from '../queries/reviewQueries';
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

test('describes a flagged sale with the figures of its line', async ({ server }) => {
  const { admin } = await createFlaggedSale(server);

  expect(await listReviewEntries(admin, 'open', 50)).toMatchObject([
    {
      kind: 'stale_price',
      userName: 'Luis Mora',
      documentType: 'invoice',
      soldPrice: '10',
      currentPrice: '12',
    },
  ]);
});

test('counts a credit request among the open reviews', async ({ server }) => {
  const { admin, seller, customerId } = await createRouteScenario(server);
  await createCreditOverride(seller, { customerId, amountCents: 50_00, reason: 'Town fair' });

  await synchronizeSessions(seller, admin);

  expect(await countOpenReviews(admin)).toEqual({ openReviewCount: 1, unapprovedSettlementCount: 0 });
});
