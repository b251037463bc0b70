import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { calculateTourLength, parseTsplibMatrix } from '@carreta/dev/testing/tsplib';
import { expect, test } from 'vitest';
import { sumBy } from '../utils/collections';
import { createRandom } from '../utils/random';
import { optimizeStopOrder } from './stopOrder';

const OPTIMAL_LENGTHS = {
  eil51: 426,
  berlin52: 7542,
  st70: 675,
  kroA100: 21282,
  ch130: 6110,
  kroA200: 29368,
};

function buildMatrix(points) {
  return points.map(([x1, y1]) => points.map(([x2, y2]) => Math.hypot(x1 - x2, y1 - y2)));
}

function buildRandomMatrix(stopCount) {
  const random = createRandom(7);
  return buildMatrix(
    Array.from({ length: stopCount }, () => [random.getInteger(0, 9), random.getInteger(0, 9)]),
  );
}

test('uncrosses the corners of a square', () => {
  const matrix = buildMatrix([
    [0, 0],
    [1, 1],
    [1, 0],
    [0, 1],
  ]);

  expect(calculateTourLength(matrix, optimizeStopOrder(matrix))).toBe(4);
});

test.each([0, 1, 3, 4, 40])('visits each of %i stops once', (stopCount) => {
  const tour = optimizeStopOrder(buildRandomMatrix(stopCount));

  expect(tour.sort((a, b) => a - b)).toEqual([...Array(stopCount).keys()]);
});

test('starts at the first stop', () => {
  expect(optimizeStopOrder(buildRandomMatrix(40))[0]).toBe(0);
});

test('returns the same tour for the same matrix', () => {
  expect(optimizeStopOrder(buildRandomMatrix(40))).toEqual(optimizeStopOrder(buildRandomMatrix(40)));
});

test('averages within 1% of the optimum on TSPLIB instances', ({ skip }) => {
  const directory = process.env.TSPLIB_DIRECTORY ?? '';
  skip(!existsSync(directory), 'TSPLIB_DIRECTORY is not set to an existing directory');

  const ratios = Object.entries(OPTIMAL_LENGTHS).map(([name, optimalLength]) => {
    const matrix = parseTsplibMatrix(readFileSync(join(directory, `${name}.tsp`), 'utf8'));
    return calculateTourLength(matrix, optimizeStopOrder(matrix)) / optimalLength;
  });

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(1);
  expect(sumBy(ratios, Number) / ratios.length).toBeLessThan(1.01);
});
