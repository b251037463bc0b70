import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { BONUS_OFFER, createPromotionScenario, VOLUME_OFFER } from '@carreta/dev/testing/promotions';
import { listPendingEnvelopes, pushEnvelopes } from '@carreta/dev/testing/rawCommands';
import { buildInvoiceInput, sellUnits } from '@carreta/dev/testing/routeScenario';
import { listReviewKinds } from '@carreta/dev/testing/salesActions';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { updatePromotion } from '@carreta/mobile/services/entities/promotionService';
import { expect } from 'vitest';
import { calculateLineAmounts } from '../../rules/lineAmounts';

/** Pushes a credit invoice of 12 units whose lines editLines has changed, with amounts that add up. */
async function pushEditedInvoice(scenario, editLines) {
  await sellUnits(scenario.seller, scenario, 12, 'credit');
  const [envelope] = await listPendingEnvelopes(scenario.seller);
  const lines = editLines(envelope.payload.lines).map((line) => ({ ...line, ...calculateLineAmounts(line) }));
  const { outcomes } = await pushEnvelopes(scenario.seller, [
    { ...envelope, payload: { ...envelope.payload, lines } },
  ]);
  await synchronizeSessions(scenario.admin);
  return outcomes[0];
}

function sellWithDiscount(scenario, discountPercent) {
  const input = buildInvoiceInput(scenario, 12);
  return issueInvoice(scenario.seller, { ...input, lines: [{ ...input.lines[0], discountPercent }] });
}

test.for([BONUS_OFFER, VOLUME_OFFER])(
  "keeps a $kind promotion out of the seller's limit",
  async (offer, { server }) => {
    const scenario = await createPromotionScenario(server, { offer });
    unwrapResult(await sellWithDiscount(scenario, '10'));

    await synchronizeSessions(scenario.seller, scenario.admin);

    expect(await listReviewKinds(scenario.admin)).toEqual([]);
  },
);

test("limits the seller's own discount on top of a tier", async ({ server }) => {
  const scenario = await createPromotionScenario(server, { offer: VOLUME_OFFER });

  expect((await sellWithDiscount(scenario, '11')).error.code).toBe('discount_limit_exceeded');
});

test.for([
  {
    subject: 'too many free goods',
    offer: BONUS_OFFER,
    editLines: ([paid, bonus]) => [paid, { ...bonus, quantity: 7000 }],
  },
  {
    subject: 'a second bonus line',
    offer: BONUS_OFFER,
    editLines: ([paid, bonus]) => [paid, bonus, { ...bonus, quantity: 1000 }],
  },
  {
    subject: 'free goods for one paid unit',
    offer: BONUS_OFFER,
    editLines: (lines) => lines.map((line) => ({ ...line, quantity: 1000 })),
  },
  {
    subject: 'an invented offer',
    offer: BONUS_OFFER,
    editLines: (lines) =>
      lines.map((line) => ({
        ...line,
        promotion: line.promotion.replace('"paidQuantity":2000', '"paidQuantity":1000'),
      })),
  },
  {
    subject: 'a tier that is not reached',
    offer: VOLUME_OFFER,
    editLines: ([line]) => [{ ...line, quantity: 11_000 }],
  },
  {
    subject: 'a volume code without a promotion',
    offer: VOLUME_OFFER,
    editLines: ([line]) => [{ ...line, discountPercent: '5', promotion: null }],
  },
])('flags $subject', async ({ offer, editLines }, { server }) => {
  const scenario = await createPromotionScenario(server, { offer });

  await pushEditedInvoice(scenario, editLines);

  expect(await listReviewKinds(scenario.admin)).toEqual(['unjustified_promotion']);
});

test("flags a seller's excess discount on a volume line", async ({ server }) => {
  const scenario = await createPromotionScenario(server, { offer: VOLUME_OFFER });

  await pushEditedInvoice(scenario, ([line]) => [{ ...line, discountPercent: '26' }]);

  expect(await listReviewKinds(scenario.admin)).toEqual(['discount_limit_exceeded']);
});

test('flags a promotion that was archived while the phone was offline', async ({ server }) => {
  const scenario = await createPromotionScenario(server);
  const { admin, seller } = scenario;
  await updatePromotion(admin, scenario.promotionId, { archivedAt: '2027-01-12T12:00:00.000Z' });
  await sellUnits(seller, scenario, 5);

  await synchronizeSessions(admin, seller, admin);

  expect(await listReviewKinds(admin)).toEqual(['unjustified_promotion']);
});

test('rejects a line whose promotion is not JSON', async ({ server }) => {
  const scenario = await createPromotionScenario(server);

  const outcome = await pushEditedInvoice(scenario, ([line]) => [{ ...line, promotion: '{' }]);

  expect(outcome.status).toBe('rejected');
});
