import type { Reader } from '@carreta/domain/database/store';
import type { Order } from '@carreta/domain/models/order';
import type { BusinessDate, Instant } from '@carreta/domain/models/primitives';
import { getCustomerAccount, type CustomerAccount } from './customerQueries';
import { findOpenRouteRun } from './documentOrigin';
import { listRunStops, type Stop } from './stopQueries';
import type { Session } from '../session/session';

export interface VisitDocument {
  id: string;
  type: 'invoice' | 'preorder' | 'payment' | 'creditNote';
  number: string;
  totalCents: number;
  voidedAt: Instant | null;
  occurredAt: Instant;
}

export interface VisitOverview {
  account: CustomerAccount;
  /** Null when the user has no open run. */
  routeRunId: string | null;
  /** Null when the customer is not among the run's stops. */
  stop: Stop | null;
  stopCount: number;
  duePreorders: Order[];
  /** Made today, oldest first. */
  documents: VisitDocument[];
}

async function listDocumentsOfDay(
  reader: Reader,
  customerId: string,
  businessDate: BusinessDate,
): Promise<VisitDocument[]> {
  const orders = await reader
    .selectFrom('orders')
    .select(['id', 'kind as type', 'number', 'totalCents', 'voidedAt', 'occurredAt'])
    .where((eb) => eb.and({ customerId, businessDate }))
    .where('kind', 'in', ['invoice', 'preorder'])
    .$narrowType<{ type: 'invoice' | 'preorder' }>()
    .execute();
  const payments = await reader
    .selectFrom('payments')
    .select(['id', 'number', 'amountCents as totalCents', 'reversedAt as voidedAt', 'occurredAt'])
    .where((eb) => eb.and({ customerId, businessDate, kind: 'collection' }))
    .execute();
  const creditNotes = await reader
    .selectFrom('creditNotes')
    .select(['id', 'number', 'totalCents', 'voidedAt', 'occurredAt'])
    .where((eb) => eb.and({ customerId, businessDate }))
    .execute();
  return [
    ...orders,
    ...payments.map((payment): VisitDocument => ({ ...payment, type: 'payment' })),
    ...creditNotes.map((creditNote): VisitDocument => ({ ...creditNote, type: 'creditNote' })),
  ].sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
}

export async function getVisitOverview(
  session: Session,
  customerId: string,
  today: BusinessDate,
): Promise<VisitOverview> {
  const { reader, userId } = session;
  const run = await findOpenRouteRun(reader, userId);
  const stops = run ? await listRunStops(reader, run) : [];
  const duePreorders = await reader
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ customerId, status: 'open', kind: 'preorder' }))
    .where('deliveryDate', '<=', today)
    .orderBy('deliveryDate')
    .execute();
  return {
    account: await getCustomerAccount(session, customerId, today),
    routeRunId: run?.id ?? null,
    stop: stops.find((stop) => stop.id === customerId) ?? null,
    stopCount: stops.length,
    duePreorders,
    documents: await listDocumentsOfDay(reader, customerId, today),
  };
}
