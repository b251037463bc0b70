import { createRouteCommand, updateRouteCommand } from '@carreta/domain/commands/routes/routeCommands';
import type { StopChanges } from '@carreta/domain/commands/routes/routeStops';
import type { RouteFields } from '@carreta/domain/models/route';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createRoute(session: Session, fields: RouteFields, customerIds: string[]): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createRouteCommand,
      { id, fields, customerIds },
      { subject: 'route', name: fields.name },
    );
    return id;
  });
}

export function updateRoute(
  session: Session,
  id: string,
  changes: Partial<RouteFields>,
  stops?: StopChanges,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const route = await transaction.reader.getRow('routes', id);
    await submitCommand(
      transaction,
      updateRouteCommand,
      { id, changes, stops },
      { subject: 'route', name: changes.name ?? route.name },
    );
  });
}
