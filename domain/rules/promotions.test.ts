import { buildProductFields } from '@carreta/dev/testing/builders';
import { BONUS_OFFER, buildPromotionFields, VOLUME_OFFER } from '@carreta/dev/testing/promotions';
import { expect, test } from 'vitest';
import { calculateTotals } from './lineAmounts';
import { priceOrderLines } from './orderPricing';
import { calculateBenefit, findNextPromotionStep, getPromotionStatus, selectPromotion } from './promotions';

const VOLUME = { id: 'volume', name: 'Mayoreo', offer: VOLUME_OFFER };
const SMALL_BONUS = { id: 'bonus', name: 'Verano', offer: { ...BONUS_OFFER, paidQuantity: 10_000 } };

function buildPricing(products, promotion) {
  return {
    products: new Map(
      Object.entries(products).map(([id, fields]) => [id, { id, ...buildProductFields(fields) }]),
    ),
    priceOverrides: new Map(),
    quotedLines: new Map(),
    promotions: [{ id: 'promotion', ...promotion }],
    stock: null,
  };
}

function priceWater(promotion, quantity, discountPercent = '0') {
  const pricing = buildPricing({ water: { categoryId: 'drinks' } }, promotion);
  return priceOrderLines(pricing, [{ productId: 'water', quantity, discountPercent }]);
}

test.for([
  { paidQuantity: 5000, freeQuantity: 2000 },
  { paidQuantity: 2000, freeQuantity: 1000 },
  { paidQuantity: 1999, freeQuantity: 0 },
  { paidQuantity: 1000, freeQuantity: 0 },
])('1 free per 2 gives $freeQuantity for $paidQuantity', ({ paidQuantity, freeQuantity }) => {
  expect(calculateBenefit(BONUS_OFFER, paidQuantity).freeQuantity).toBe(freeQuantity);
});

test.for([
  { quantity: 5000, discountPercent: '0' },
  { quantity: 6000, discountPercent: '5' },
  { quantity: 11_000, discountPercent: '5' },
  { quantity: 12_000, discountPercent: '15' },
])('tiers give $discountPercent percent for $quantity', ({ quantity, discountPercent }) => {
  expect(calculateBenefit(VOLUME_OFFER, quantity).discountPercent).toBe(discountPercent);
});

test.for([
  { date: '2027-01-09', status: 'scheduled' },
  { date: '2027-01-10', status: 'running' },
  { date: '2027-01-20', status: 'running' },
  { date: '2027-01-21', status: 'ended' },
])('a promotion from 10 to 20 January is $status on $date', ({ date, status }) => {
  const promotion = { startDate: '2027-01-10', endDate: '2027-01-20', archivedAt: null };

  expect(getPromotionStatus(promotion, date)).toBe(status);
});

test.for([
  { quantity: 10_000, id: 'bonus' },
  { quantity: 12_000, id: 'volume' },
])('selects the promotion that is worth most at $quantity', ({ quantity, id }) => {
  expect(selectPromotion([VOLUME, SMALL_BONUS], quantity).promotion.id).toBe(id);
});

test('breaks a tie by name', () => {
  const equalPromotion = { ...VOLUME, id: 'z', name: 'Aniversario' };

  expect(selectPromotion([VOLUME, equalPromotion], 6000).promotion.name).toBe('Aniversario');
});

test('finds the nearest step among all promotions', () => {
  expect(findNextPromotionStep([VOLUME, SMALL_BONUS], 7000)).toMatchObject({
    paidQuantity: 10_000,
    freeQuantity: 1000,
  });
});

test('skips a step at which another promotion wins', () => {
  expect(findNextPromotionStep([VOLUME, SMALL_BONUS], 12_000)).toBeNull();
});

test("applies a category's promotion to its products", () => {
  expect(priceWater(buildPromotionFields('drinks'), 5000)).toMatchObject([
    { quantity: 5000, discountCode: null, totalCents: 50_00 },
    { quantity: 2000, discountCode: '03', grossCents: 20_00, totalCents: 0 },
  ]);
});

test('ignores the promotion of another category', () => {
  expect(priceWater(buildPromotionFields('snacks'), 5000)).toMatchObject([{ promotion: null }]);
});

test.for([
  { sellerPercent: '10', totalCents: 90_00 },
  { sellerPercent: '95', totalCents: 0 },
])("adds the seller's $sellerPercent percent to a tier of 15", ({ sellerPercent, totalCents }) => {
  const lines = priceWater(buildPromotionFields('water', { offer: VOLUME_OFFER }), 12_000, sellerPercent);

  expect(lines).toMatchObject([{ discountCode: '04', totalCents }]);
});

test("reaches the total of Hacienda's worked example with a promotion's bonus line", () => {
  const products = {
    general: { price: '1234.56', taxPercent: '13' },
    reduced: { price: '801.15', taxPercent: '1' },
    exempt: { price: '500' },
  };

  const lines = priceOrderLines(buildPricing(products, buildPromotionFields('general')), [
    { productId: 'general', quantity: 3000, discountPercent: '7.5' },
    { productId: 'reduced', quantity: 2500, discountPercent: '0' },
    { productId: 'exempt', quantity: 2000, discountPercent: '0' },
  ]);

  expect(lines.map((line) => line.discountCode)).toEqual(['07', '03', null, null]);
  expect(calculateTotals(lines).totalCents).toBe(6894_18);
});
