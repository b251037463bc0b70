import { real, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { Kysely } from 'kysely';
import { createServerTable } from './createServerTable';

export function createTrackPointTable(database: Kysely<unknown>): Promise<void> {
  return createServerTable(database, 'trackPoints', {
    columns: {
      companyId: text,
      routeRunId: text,
      recordedAt: text,
      sellerId: text,
      truckId: text,
      latitude: real,
      longitude: real,
      accuracyMeters: real,
    },
    primaryKey: ['companyId', 'routeRunId', 'recordedAt'],
    indexes: [['recordedAt']],
  });
}
