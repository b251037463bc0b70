import { buildProductFields } from '@carreta/dev/testing/builders';
import { expect, test } from 'vitest';
import { checkLineDiscount, checkOrderSize, createOrderPricer, priceOrderLines } from './orderPricing';

const SELLER = { role: 'seller', maxDiscountPercent: '10' };
const LINE = { productId: 'water', quantity: 2000, discountPercent: '0' };
const PRICE_OVERRIDES = new Map([['water', '9']]);
const QUOTED_LINES = new Map([['water', { unitPrice: '8', discountPercent: '20' }]]);

function buildPricing({ price = '10', priceOverrides = new Map(), quotedLines = new Map() } = {}) {
  return {
    products: new Map([['water', { id: 'water', ...buildProductFields({ price }) }]]),
    priceOverrides,
    quotedLines,
    promotions: [],
    stock: null,
  };
}

test('prefers the price list to the base price', () => {
  const [line] = priceOrderLines(buildPricing({ priceOverrides: PRICE_OVERRIDES }), [LINE]);

  expect(line.totalCents).toBe(18_00);
});

test('prefers the quoted price to the price list', () => {
  const pricing = buildPricing({ priceOverrides: PRICE_OVERRIDES, quotedLines: QUOTED_LINES });

  expect(priceOrderLines(pricing, [LINE])[0].totalCents).toBe(16_00);
});

test("refuses a discount above the seller's limit", () => {
  const error = checkLineDiscount(buildPricing(), SELLER, { ...LINE, discountPercent: '10.01' });

  expect(error).toEqual({ code: 'discount_limit_exceeded', maxDiscountPercent: '10' });
});

test("honors a quoted discount above the seller's limit", () => {
  const pricing = buildPricing({ quotedLines: QUOTED_LINES });

  expect(checkLineDiscount(pricing, SELLER, { ...LINE, discountPercent: '20' })).toBeNull();
});

test('refuses more than 500 lines', () => {
  const lines = priceOrderLines(buildPricing(), Array(501).fill(LINE));

  expect(checkOrderSize(lines)).toEqual({ code: 'too_many_lines' });
});

test('refuses a total beyond the largest amount', () => {
  const lines = priceOrderLines(buildPricing({ price: '999999999' }), [{ ...LINE, quantity: 101_000 }]);

  expect(checkOrderSize(lines)).toEqual({ code: 'total_too_large' });
});

test('reuses the amounts of an unchanged line', () => {
  const priceLines = createOrderPricer(buildPricing());
  const [pricedLine] = priceLines([LINE]);

  expect(priceLines([LINE])[0]).toBe(pricedLine);
});

test('prices a changed line again', () => {
  const priceLines = createOrderPricer(buildPricing());
  priceLines([LINE]);

  expect(priceLines([{ ...LINE, quantity: 3000 }])).toMatchObject([{ totalCents: 30_00 }]);
});
