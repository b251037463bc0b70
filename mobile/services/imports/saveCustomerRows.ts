import type { ImportRow } from '@carreta/domain/api/imports';
import {
  createCustomerCommand,
  updateCustomerCommand,
} from '@carreta/domain/commands/customers/customerCommands';
import { updateRouteCommand } from '@carreta/domain/commands/routes/routeCommands';
import { listRouteStops } from '@carreta/domain/commands/routes/routeStops';
import { groupBy } from '@carreta/domain/utils/collections';
import { submitCommand, type Transaction } from '../commands/transaction';

async function appendStops(
  transaction: Transaction,
  routeId: string,
  newCustomerIds: readonly string[],
): Promise<void> {
  const { name } = await transaction.reader.getRow('routes', routeId);
  const stops = await listRouteStops(transaction.reader, routeId);
  const customerIds = [...stops.map((stop) => stop.customerId), ...newCustomerIds];
  await submitCommand(
    transaction,
    updateRouteCommand,
    { id: routeId, changes: {}, stops: { customerIds, removedCustomerIds: [] } },
    { subject: 'route', name },
  );
}

export async function saveCustomerRows(transaction: Transaction, rows: readonly ImportRow[]): Promise<void> {
  const customers: { id: string; routeId: string | null }[] = [];
  for (const { name, action } of rows) {
    if (action?.type === 'createCustomer') {
      const id = transaction.createId();
      await submitCommand(
        transaction,
        createCustomerCommand,
        { id, fields: action.fields, routeId: null },
        { subject: 'customer', name },
      );
      customers.push({ id, routeId: action.routeId });
    } else if (action?.type === 'updateCustomer') {
      const { id, changes, routeId } = action;
      await submitCommand(transaction, updateCustomerCommand, { id, changes }, { subject: 'customer', name });
      customers.push({ id, routeId });
    }
  }
  for (const [routeId, group] of groupBy(customers, (customer) => customer.routeId)) {
    if (routeId !== null) {
      await appendStops(
        transaction,
        routeId,
        group.map((customer) => customer.id),
      );
    }
  }
}
