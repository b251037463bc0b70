import type { CountryCode } from '@carreta/domain/countries/countries';
import type { MapRegion } from './mapRegions';

function buildRegion(latitude: number, longitude: number, spanDegrees: number): MapRegion {
  return { latitude, longitude, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

/** What a map shows while it has no pin or position. */
export const COUNTRY_REGIONS: Record<CountryCode, MapRegion> = {
  CR: buildRegion(9.93, -84.08, 2.5),
  CO: buildRegion(4.6, -74.1, 12),
  DO: buildRegion(18.8, -70.2, 3.5),
  EC: buildRegion(-1.5, -78.5, 6),
  ES: buildRegion(40.2, -3.7, 12),
  GT: buildRegion(15.3, -90.3, 4),
  HN: buildRegion(14.7, -86.8, 5),
  MX: buildRegion(22.5, -101, 24),
  NI: buildRegion(12.7, -85.5, 4.5),
  PA: buildRegion(8.6, -80.2, 5.5),
  PE: buildRegion(-9.5, -75.5, 15),
  SV: buildRegion(13.7, -88.9, 2.5),
  US: buildRegion(38.5, -97, 55),
};
