import {
  MAX_POINTS_PER_UPLOAD,
  reportTrackingStateEndpoint,
  uploadTrackPointsEndpoint,
} from '@carreta/domain/api/tracking';
import { splitIntoChunks } from '@carreta/domain/utils/collections';
import { TRACK_RETENTION_DAYS } from '@carreta/domain/rules/tracking';
import dayjs from 'dayjs';
import { selectRunPoints } from './trackDatabase';
import { catchRefusal } from '../http/catchRefusal';
import type { Session } from '../session/session';

/** Uploaded points stay for the seller's own map of the day. */
const UPLOADED_RETENTION_DAYS = 1;

async function uploadStates({ trackDatabase, api }: Session): Promise<void> {
  const reports = await trackDatabase
    .selectFrom('trackingStates')
    .select(['routeRunId', 'trackingState'])
    .where('status', '=', 'local')
    .execute();
  for (const report of reports) {
    const result = await catchRefusal(api.sendRequest(reportTrackingStateEndpoint, report), ['not_found']);
    if (result.ok) {
      await trackDatabase
        .updateTable('trackingStates')
        .set({ status: 'uploaded' })
        .where((eb) => eb.and(report))
        .execute();
    }
  }
}

async function uploadRunPoints({ trackDatabase, api }: Session, routeRunId: string): Promise<void> {
  const queuedPoints = await selectRunPoints(trackDatabase, routeRunId)
    .where('status', '=', 'local')
    .orderBy('recordedAt')
    .execute();
  for (const points of splitIntoChunks(queuedPoints, MAX_POINTS_PER_UPLOAD)) {
    const request = api.sendRequest(uploadTrackPointsEndpoint, { routeRunId, points });
    if (!(await catchRefusal(request, ['not_found'])).ok) {
      return;
    }
    await trackDatabase
      .updateTable('trackPoints')
      .set({ status: 'uploaded' })
      .where('routeRunId', '=', routeRunId)
      .where(
        'recordedAt',
        'in',
        points.map((point) => point.recordedAt),
      )
      .execute();
  }
}

async function deleteExpiredPoints({ trackDatabase, runtime }: Session): Promise<void> {
  const getCutoff = (dayCount: number): string =>
    dayjs(runtime.getTime()).subtract(dayCount, 'day').toISOString();
  await trackDatabase
    .deleteFrom('trackPoints')
    .where('recordedAt', '<', getCutoff(UPLOADED_RETENTION_DAYS))
    .where((eb) => eb('status', '=', 'uploaded').or('recordedAt', '<', getCutoff(TRACK_RETENTION_DAYS)))
    .execute();
}

/** The rows of a run that the server has not applied yet stay queued, without failing the sync. */
export async function uploadTracks(session: Session): Promise<void> {
  await deleteExpiredPoints(session);
  await uploadStates(session);
  const runs = await session.trackDatabase
    .selectFrom('trackPoints')
    .select('routeRunId')
    .distinct()
    .where('status', '=', 'local')
    .execute();
  for (const { routeRunId } of runs) {
    await uploadRunPoints(session, routeRunId);
  }
}
