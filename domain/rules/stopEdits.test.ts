import { expect, test } from 'vitest';
import { buildStopChanges, moveStop } from './stopEdits';

test('moves a stop to a later index', () => {
  expect(moveStop(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
});

test('reports no changes for the same stops in the same order', () => {
  expect(buildStopChanges(['a', 'b'], ['a', 'b'])).toBeUndefined();
});

test('lists the stops that an edit removed', () => {
  expect(buildStopChanges(['a', 'b'], ['c', 'a'])).toEqual({
    customerIds: ['c', 'a'],
    removedCustomerIds: ['b'],
  });
});
