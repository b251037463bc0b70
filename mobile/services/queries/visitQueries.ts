import type { BusinessDate } from '@carreta/domain/models/primitives';
import { getCustomerAccount, type CustomerAccount } from './customerQueries';
import { findOpenRouteRun } from './documentOrigin';
import { listCustomerHistory, selectOrders, type ListedOrder, type SalesDocument } from './salesListQueries';
import { listRunStops, type Stop } from './stopQueries';
import type { Session } from '../session/session';

const MAX_DOCUMENTS_PER_VISIT = 30;

export interface VisitOverview {
  account: CustomerAccount;
  /** Null when the user has no open run. */
  routeRunId: string | null;
  /** Null when the customer is not among the run's stops. */
  stop: Stop | null;
  stopCount: number;
  duePreorders: ListedOrder[];
  /** Made today, newest first. */
  documents: SalesDocument[];
}

export async function getVisitOverview(
  session: Session,
  customerId: string,
  today: BusinessDate,
): Promise<VisitOverview> {
  const { reader, userId } = session;
  const run = await findOpenRouteRun(reader, userId);
  const stops = run ? await listRunStops(reader, run) : [];
  const duePreorders = await selectOrders(session)
    .where((eb) => eb.and({ customerId, status: 'open', kind: 'preorder' }))
    .where('deliveryDate', '<=', today)
    .orderBy('deliveryDate')
    .execute();
  const history = await listCustomerHistory(session, customerId, MAX_DOCUMENTS_PER_VISIT);
  return {
    account: await getCustomerAccount(session, customerId, today),
    routeRunId: run?.id ?? null,
    stop: stops.find((stop) => stop.id === customerId) ?? null,
    stopCount: stops.length,
    duePreorders,
    documents: history.filter((document) => document.businessDate === today),
  };
}
