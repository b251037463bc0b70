import { describe, expect, test } from 'vitest';
import { calculateTrackMeters, isRunTrackedAt, selectTrackPoints } from './tracking';

const METERS_PER_DEGREE = 111_195;

function buildPoint(seconds: number, metersNorth = 0, accuracyMeters = 10) {
  return {
    latitude: 10 + metersNorth / METERS_PER_DEGREE,
    longitude: -84,
    accuracyMeters,
    recordedAt: new Date(Date.parse('2027-01-12T15:00:00Z') + seconds * 1000).toISOString(),
  };
}

describe('selectTrackPoints', () => {
  test('keeps 6 points of a stationary position every second from 0 to 300 s', () => {
    const candidates = Array.from({ length: 301 }, (_, seconds) => buildPoint(seconds));

    expect(selectTrackPoints(candidates, null)).toHaveLength(6);
  });

  test('keeps a point 110 m away after 10 s', () => {
    expect(selectTrackPoints([buildPoint(10, 110)], buildPoint(0))).toHaveLength(1);
  });

  test('drops a point 90 m away after 59 s', () => {
    expect(selectTrackPoints([buildPoint(59, 90)], buildPoint(0))).toEqual([]);
  });

  test.each([51, -1, Infinity])('drops a point whose accuracy is %d m', (accuracyMeters) => {
    expect(selectTrackPoints([buildPoint(0, 0, accuracyMeters)], null)).toEqual([]);
  });

  test('drops a distant point that is not newer than the last one', () => {
    expect(selectTrackPoints([buildPoint(10, 500)], buildPoint(10))).toEqual([]);
  });
});

describe('isRunTrackedAt', () => {
  const run = { startedAt: '2027-01-12T13:00:00.000Z', closedAt: null, businessDate: '2027-01-12' };

  test.each([
    ['before the start', '2027-01-12T12:59:59.000Z', false],
    ['at the start', '2027-01-12T13:00:00.000Z', true],
    ["just before the company's midnight", '2027-01-13T05:59:59.000Z', true],
    ["at the company's midnight", '2027-01-13T06:00:00.000Z', false],
  ])('%s (%s) is %s', (_description, instant, expected) => {
    expect(isRunTrackedAt(run, instant, 'America/Costa_Rica')).toBe(expected);
  });

  test('is false after the closing', () => {
    const closedRun = { ...run, closedAt: '2027-01-12T20:00:00.000Z' };

    expect(isRunTrackedAt(closedRun, '2027-01-12T20:00:01.000Z', 'America/Costa_Rica')).toBe(false);
  });
});

describe('calculateTrackMeters', () => {
  test('sums the legs of a round trip', () => {
    expect(calculateTrackMeters([buildPoint(0), buildPoint(60, 400), buildPoint(120)])).toBeCloseTo(800, 0);
  });

  test("ignores a parked truck's GPS noise", () => {
    expect(calculateTrackMeters([buildPoint(0), buildPoint(60, 12), buildPoint(120, -9)])).toBe(0);
  });
});
