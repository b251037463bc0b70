import { addColumns, real, text } from '@carreta/domain/database/migrations/schemaBuilder';
import type { TrackingState, TrackPoint } from '@carreta/domain/models/tracking';
import type { Kysely, SelectQueryBuilder } from 'kysely';
import { runMigrations } from '../database/runMigrations';
import { createSqliteDatabase, type SqliteConnection } from '../database/sqliteDialect';

interface QueuedRow {
  routeRunId: string;
  status: 'local' | 'uploaded';
}

interface TrackTables {
  trackPoints: QueuedRow & TrackPoint;
  trackingStates: QueuedRow & { trackingState: TrackingState };
}

/** The upload queue of tracking. It is a file of its own, outside the outbox and its pending count. */
export type TrackDatabase = Kysely<TrackTables>;

async function createTrackTables({ schema }: Kysely<unknown>): Promise<void> {
  await addColumns(schema.createTable('trackPoints'), {
    routeRunId: text,
    recordedAt: text,
    latitude: real,
    longitude: real,
    accuracyMeters: real,
    status: text,
  })
    .addPrimaryKeyConstraint('track_points_pkey', ['routeRunId', 'recordedAt'])
    .execute();
  await addColumns(schema.createTable('trackingStates'), {
    routeRunId: text,
    trackingState: text,
    status: text,
  })
    .addPrimaryKeyConstraint('tracking_states_pkey', ['routeRunId'])
    .execute();
}

export async function openTrackDatabase(sqlite: SqliteConnection): Promise<TrackDatabase> {
  await runMigrations(sqlite, { '001-tracks': createTrackTables });
  return createSqliteDatabase<TrackTables>(sqlite);
}

export function selectRunPoints(
  database: TrackDatabase,
  routeRunId: string,
): SelectQueryBuilder<TrackTables, 'trackPoints', TrackPoint> {
  return database
    .selectFrom('trackPoints')
    .select(['latitude', 'longitude', 'accuracyMeters', 'recordedAt'])
    .where('routeRunId', '=', routeRunId);
}

export async function findLastPoint(database: TrackDatabase, routeRunId: string): Promise<TrackPoint | null> {
  return (
    (await selectRunPoints(database, routeRunId).orderBy('recordedAt', 'desc').limit(1).executeTakeFirst()) ??
    null
  );
}

/** points must not be empty. */
export async function queuePoints(
  database: TrackDatabase,
  routeRunId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  await database
    .insertInto('trackPoints')
    .values(points.map((point) => ({ ...point, routeRunId, status: 'local' })))
    .execute();
}

/** Returns whether the state differs from the run's previous one. */
export async function queueTrackingState(
  database: TrackDatabase,
  routeRunId: string,
  trackingState: TrackingState,
): Promise<boolean> {
  const previous = await database
    .selectFrom('trackingStates')
    .select('trackingState')
    .where('routeRunId', '=', routeRunId)
    .executeTakeFirst();
  if (previous?.trackingState === trackingState) {
    return false;
  }
  await database
    .replaceInto('trackingStates')
    .values({ routeRunId, trackingState, status: 'local' })
    .execute();
  return true;
}
