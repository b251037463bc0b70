import {
  createCustomerCommand,
  updateCustomerCommand,
} from '@carreta/domain/commands/customers/customerCommands';
import type { CustomerFields } from '@carreta/domain/models/customer';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

/** With a routeId, the customer becomes that route's last stop. */
export function createCustomer(
  session: Session,
  fields: CustomerFields,
  routeId: string | null,
): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createCustomerCommand,
      { id, fields, routeId },
      { subject: 'customer', name: fields.name },
    );
    return id;
  });
}

export function updateCustomer(
  session: Session,
  id: string,
  changes: Partial<CustomerFields>,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const customer = await transaction.reader.getRow('customers', id);
    await submitCommand(
      transaction,
      updateCustomerCommand,
      { id, changes },
      { subject: 'customer', name: changes.name ?? customer.name },
    );
  });
}
