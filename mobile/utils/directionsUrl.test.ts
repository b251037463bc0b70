import { expect, test } from 'vitest';
import { buildDirectionsUrl } from './directionsUrl';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=9.998000,-84.117000&dirflg=d'],
  ['android', 'geo:9.998000,-84.117000?q=9.998000,-84.117000'],
])('builds the URL for %s', (platform, expected) => {
  expect(buildDirectionsUrl(platform, { latitude: 9.998, longitude: -84.117 })).toBe(expected);
});
