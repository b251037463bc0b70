import type { Reader } from '@carreta/domain/database/store';
import type { DocumentOrigin } from '@carreta/domain/models/document';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import { selectSellerTruckIds } from '@carreta/domain/queries/sellerScope';

export async function findOpenRouteRun(reader: Reader, sellerId: string): Promise<RouteRun | null> {
  const run = await reader
    .selectFrom('routeRuns')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where('closedAt', 'is', null)
    .orderBy('startedAt', 'desc')
    .executeTakeFirst();
  return run ?? null;
}

/** The origin of a document that the user makes now: their open route run, or else their own truck. */
export async function getCurrentOrigin(reader: Reader, userId: string): Promise<DocumentOrigin> {
  const run = await findOpenRouteRun(reader, userId);
  if (run) {
    return { truckId: run.truckId, routeId: run.routeId, routeRunId: run.id };
  }
  const truck = await selectSellerTruckIds(reader, userId)
    .where('archivedAt', 'is', null)
    // A truck assigned to the user comes before one that they only reach through a route.
    .orderBy((eb) => eb('sellerId', '=', userId), 'desc')
    .orderBy('name')
    .executeTakeFirst();
  return { truckId: truck?.id ?? null, routeId: null, routeRunId: null };
}
