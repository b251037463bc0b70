import type { Coordinates } from '@carreta/domain/models/tracking';

/** iOS opens Apple Maps. Android offers every installed navigation app for a geo URI, Waze included. */
export function buildDirectionsUrl(platform: string, { latitude, longitude }: Coordinates): string {
  const destination = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `geo:${destination}?q=${destination}`;
}
