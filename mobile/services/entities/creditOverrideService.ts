import {
  decideCreditOverrideCommand,
  grantCreditOverrideCommand,
  requestCreditOverrideCommand,
} from '@carreta/domain/commands/sales/creditOverrides';
import type { CreditOverride, CreditOverrideFields } from '@carreta/domain/models/creditOverride';
import { runTransaction, submitCommand, type Transaction } from '../commands/transaction';
import type { Session } from '../session/session';

/** Newest first. */
export function listCreditOverrides(
  { reader }: Session | Transaction,
  customerId: string,
): Promise<CreditOverride[]> {
  return reader
    .selectFrom('creditOverrides')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('occurredAt', 'desc')
    .execute();
}

/** An administrator's override is granted at once; a seller's is a request. Returns its id. */
export function createCreditOverride(session: Session, fields: CreditOverrideFields): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    const { name } = await transaction.reader.getRow('customers', fields.customerId);
    const command =
      transaction.user.role === 'admin' ? grantCreditOverrideCommand : requestCreditOverrideCommand;
    await submitCommand(
      transaction,
      command,
      { id, ...fields },
      { subject: 'creditOverride', name, amountCents: fields.amountCents },
    );
    return id;
  });
}

export function decideCreditOverride(
  session: Session,
  id: string,
  status: 'granted' | 'denied',
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { customerId, amountCents } = await transaction.reader.getRow('creditOverrides', id);
    const { name } = await transaction.reader.getRow('customers', customerId);
    await submitCommand(
      transaction,
      decideCreditOverrideCommand,
      { id, status },
      { subject: 'creditOverride', name, amountCents },
    );
  });
}
