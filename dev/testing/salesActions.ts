import type { ReturnCondition } from '@carreta/domain/models/creditNote';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import type { ReturnLineInput } from '@carreta/domain/rules/returns';
import { recordPayment } from '@carreta/mobile/services/entities/paymentService';
import { savePreorder } from '@carreta/mobile/services/entities/preorderService';
import { recordReturn } from '@carreta/mobile/services/entities/returnService';
import type { Session } from '@carreta/mobile/services/session/session';
import { unwrapResult } from './builders';
import { buildInvoiceInput, type RouteScenario } from './routeScenario';

// Each action here runs without syncing and returns the id of the document that it made.

export async function collectCents(
  session: Session,
  { customerId }: RouteScenario,
  amountCents: number,
): Promise<string> {
  return unwrapResult(await recordPayment(session, { customerId, method: 'transfer', amountCents }));
}

export async function preorderUnits(
  session: Session,
  scenario: RouteScenario,
  unitCount: number,
  deliveryDate = '2027-01-13',
): Promise<string> {
  const { lines } = buildInvoiceInput(scenario, unitCount);
  return unwrapResult(await savePreorder(session, { customerId: scenario.customerId, lines, deliveryDate }));
}

/** Refers to the invoice's first line. */
export function buildReturnLine(
  orderId: string,
  unitCount: number,
  condition: ReturnCondition = 'resaleable',
): ReturnLineInput {
  return { orderLineId: `${orderId}:0`, condition, quantity: unitCount * QUANTITY_SCALE };
}

export async function returnUnits(
  session: Session,
  orderId: string,
  unitCount: number,
  condition?: ReturnCondition,
): Promise<string> {
  const lines = [buildReturnLine(orderId, unitCount, condition)];
  return unwrapResult(await recordReturn(session, { orderId, lines }));
}

export async function getBalanceCents(session: Session, { customerId }: RouteScenario): Promise<number> {
  return (await session.reader.getRow('customers', customerId)).balanceCents;
}

export async function getDueCents(session: Session, orderId: string): Promise<number> {
  return (await session.reader.getRow('orders', orderId)).balanceDueCents;
}

export async function listReviewKinds(admin: Session): Promise<string[]> {
  const items = await admin.reader.selectFrom('reviewItems').select('kind').orderBy('kind').execute();
  return items.map((item) => item.kind);
}
