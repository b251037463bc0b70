import { expect, test } from 'vitest';
import { EMPTY_TIER, promotionFormSchema } from './promotionForm';

function parseOfferValues(offer) {
  return promotionFormSchema.shape.offer.safeParse({
    paidQuantity: '',
    freeQuantity: '',
    tiers: [EMPTY_TIER],
    ...offer,
  });
}

test('ignores the fields of the kind that is not selected', () => {
  const result = parseOfferValues({ kind: 'bonus', paidQuantity: '12', freeQuantity: '1' });

  expect(result.data).toEqual({ kind: 'bonus', paidQuantity: 12_000, freeQuantity: 1000 });
});

test.for([
  { tier: { minimumQuantity: '12', discountPercent: '10' }, field: 'minimumQuantity' },
  { tier: { minimumQuantity: '24', discountPercent: '7,5' }, field: 'discountPercent' },
  { tier: { minimumQuantity: '24', discountPercent: '100' }, field: 'discountPercent' },
])('refuses the second tier $tier', ({ tier, field }) => {
  const result = parseOfferValues({
    kind: 'volume',
    tiers: [{ minimumQuantity: '12', discountPercent: '7.5' }, tier],
  });

  expect(result.error.issues.map((issue) => issue.path)).toEqual([['tiers', 1, field]]);
});
