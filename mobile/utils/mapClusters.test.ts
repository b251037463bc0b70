import { expect, test } from 'vitest';
import { clusterPins } from './mapClusters';

/** 5,000 pins on a grid of 11 by 11 km. */
const PINS = Array.from({ length: 5000 }, (_, index) => ({
  latitude: 9.95 + (index % 100) * 0.001,
  longitude: -84.15 + Math.floor(index / 100) * 0.002,
}));

function buildRegion(spanDegrees: number) {
  return { latitude: 10, longitude: -84.1, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

test.each([0.003, 0.02, 0.07, 0.14, 5])(
  'makes at most 100 clusters at a span of %d degrees',
  (spanDegrees) => {
    expect(clusterPins(PINS, buildRegion(spanDegrees)).length).toBeLessThanOrEqual(100);
  },
);

test('puts every visible pin in one cluster', () => {
  expect(clusterPins(PINS, buildRegion(0.14)).flatMap((cluster) => cluster.pins)).toHaveLength(5000);
});

test('leaves out a pin far outside the region', () => {
  expect(clusterPins([{ latitude: 11, longitude: -84.1 }], buildRegion(0.1))).toEqual([]);
});

test('separates pins 110 m apart at street level', () => {
  const pins = [
    { latitude: 10, longitude: -84.1 },
    { latitude: 10.001, longitude: -84.1 },
  ];

  expect(clusterPins(pins, buildRegion(0.003))).toHaveLength(2);
});

test('merges close pins on both sides of a cell border', () => {
  const pins = [
    { latitude: 9.9999, longitude: -84.1 },
    { latitude: 10.0001, longitude: -84.1 },
  ];

  expect(clusterPins(pins, buildRegion(0.1))).toHaveLength(1);
});
