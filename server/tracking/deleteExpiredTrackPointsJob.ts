import { TRACK_RETENTION_DAYS } from '@carreta/domain/rules/tracking';
import { z } from 'zod';
import { defineJob } from '../jobs/jobQueue';

const RETENTION_MS = TRACK_RETENTION_DAYS * 24 * 60 * 60 * 1000;

export const deleteExpiredTrackPointsJob = defineJob({
  name: 'delete_expired_track_points',
  payloadSchema: z.unknown(),
  schedule: '20 * * * *',
  async run({ database, clock }) {
    const cutoff = new Date(clock.getTime().getTime() - RETENTION_MS).toISOString();
    await database.connection.deleteFrom('trackPoints').where('recordedAt', '<', cutoff).execute();
  },
});
