import {
  createPriceListCommand,
  setPriceOverrideCommand,
  updatePriceListCommand,
  type PriceOverride,
} from '@carreta/domain/commands/catalog/priceListCommands';
import type { PriceListFields } from '@carreta/domain/models/priceList';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createPriceList(session: Session, name: string): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createPriceListCommand,
      { id, fields: { name, archivedAt: null } },
      { subject: 'priceList', name },
    );
    return id;
  });
}

export function updatePriceList(
  session: Session,
  id: string,
  changes: Partial<PriceListFields>,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const priceList = await transaction.reader.getRow('priceLists', id);
    await submitCommand(
      transaction,
      updatePriceListCommand,
      { id, changes },
      { subject: 'priceList', name: changes.name ?? priceList.name },
    );
  });
}

export function setPriceOverride(session: Session, override: PriceOverride): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { name } = await transaction.reader.getRow('priceLists', override.priceListId);
    await submitCommand(transaction, setPriceOverrideCommand, override, { subject: 'priceList', name });
  });
}
