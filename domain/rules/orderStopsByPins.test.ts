import { expect, test } from 'vitest';
import { orderStopsByPins } from './orderStopsByPins';

// The corners of a square on the equator with sides of 1,112 m.
const southWest = { latitude: 0, longitude: 0 };
const southEast = { latitude: 0, longitude: 0.01 };
const northEast = { latitude: 0.01, longitude: 0.01 };
const northWest = { latitude: 0.01, longitude: 0 };

function buildUnpinnedStop(name) {
  return { name, latitude: null, longitude: null };
}

test('measures the round trip in both orders', () => {
  expect(orderStopsByPins([southWest, northEast, southEast, northWest])).toMatchObject({
    metersBefore: 5369,
    metersAfter: 4448,
  });
});

test('leaves stops without a pin in their positions', () => {
  const { stops } = orderStopsByPins([
    southWest,
    buildUnpinnedStop('a'),
    northEast,
    southEast,
    buildUnpinnedStop('b'),
    northWest,
  ]);

  expect([stops[1].name, stops[4].name]).toEqual(['a', 'b']);
});

test('keeps an order that is already the shortest', () => {
  const stops = [southWest, northWest, northEast, southEast];

  expect(orderStopsByPins(stops).stops).toEqual(stops);
});

test('needs four stops with a pin', () => {
  expect(orderStopsByPins([southWest, northEast, southEast, buildUnpinnedStop('a')])).toBeNull();
});
