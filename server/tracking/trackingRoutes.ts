import {
  getTrackEndpoint,
  listPositionsEndpoint,
  reportTrackingStateEndpoint,
  uploadTrackPointsEndpoint,
} from '@carreta/domain/api/tracking';
import type { Reader } from '@carreta/domain/database/store';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import { getCompany } from '@carreta/domain/queries/company';
import { isRunTrackedAt } from '@carreta/domain/rules/tracking';
import { createCompanyReader } from '../database/companyScope';
import { writeCompanyData } from '../database/companyTransaction';
import { HttpError } from '../http/errors';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

const POINT_COLUMNS = ['latitude', 'longitude', 'accuracyMeters', 'recordedAt'] as const;

async function getOwnRun(reader: Reader, routeRunId: string, userId: string): Promise<RouteRun> {
  const run = await reader.findRow('routeRuns', routeRunId);
  if (run?.sellerId !== userId) {
    throw new HttpError(404, 'not_found', `the caller has no route run with id "${routeRunId}"`);
  }
  return run;
}

export function registerTrackingRoutes(router: Router, context: ServerContext): void {
  const { connection } = context.database;

  router.addRoute(uploadTrackPointsEndpoint, async ({ routeRunId, points }, { companyId, userId }) => {
    const reader = createCompanyReader(connection, companyId);
    const run = await getOwnRun(reader, routeRunId, userId);
    const { timeZone } = await getCompany(reader);
    const rows = points
      .filter((point) => isRunTrackedAt(run, point.recordedAt, timeZone))
      .map((point) => ({ ...point, companyId, routeRunId, sellerId: userId, truckId: run.truckId }));
    if (rows.length > 0) {
      await connection
        .insertInto('trackPoints')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return {};
  });

  router.addRoute(reportTrackingStateEndpoint, ({ routeRunId, trackingState }, { companyId, userId }) =>
    writeCompanyData(context, companyId, async ({ store }) => {
      await getOwnRun(store, routeRunId, userId);
      await store.updateRow('routeRuns', routeRunId, { trackingState });
      return {};
    }),
  );

  router.addRoute(listPositionsEndpoint, async ({ date }, { companyId }) => {
    const positions = await connection
      .selectFrom('routeRuns')
      .innerJoin('trackPoints', 'trackPoints.routeRunId', 'routeRuns.id')
      .select(['routeRunId', 'trackPoints.truckId', ...POINT_COLUMNS])
      .where('routeRuns.companyId', '=', companyId)
      .where('trackPoints.companyId', '=', companyId)
      .where('businessDate', '=', date)
      .where('recordedAt', '=', (eb) =>
        eb
          .selectFrom('trackPoints as runPoints')
          .select(({ fn }) => fn.max('runPoints.recordedAt').as('lastRecordedAt'))
          .where('runPoints.companyId', '=', companyId)
          .whereRef('runPoints.routeRunId', '=', 'routeRuns.id'),
      )
      .orderBy('recordedAt')
      .execute();
    return { positions };
  });

  router.addRoute(getTrackEndpoint, async ({ routeRunId }, { companyId, userId, role }) => {
    const run = await createCompanyReader(connection, companyId).findRow('routeRuns', routeRunId);
    if (!run || (role !== 'admin' && run.sellerId !== userId)) {
      throw new HttpError(404, 'not_found', `the caller can read no route run with id "${routeRunId}"`);
    }
    const points = await connection
      .selectFrom('trackPoints')
      .select(POINT_COLUMNS)
      .where('companyId', '=', companyId)
      .where('routeRunId', '=', routeRunId)
      .orderBy('recordedAt')
      .execute();
    return { points };
  });
}
