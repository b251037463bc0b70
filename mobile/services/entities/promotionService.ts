import {
  createPromotionCommand,
  updatePromotionCommand,
} from '@carreta/domain/commands/catalog/promotionCommands';
import type { PromotionFields } from '@carreta/domain/models/promotion';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function createPromotion(session: Session, fields: PromotionFields): Promise<string> {
  return runTransaction(session, async (transaction) => {
    const id = transaction.createId();
    await submitCommand(
      transaction,
      createPromotionCommand,
      { id, fields },
      { subject: 'promotion', name: fields.name },
    );
    return id;
  });
}

export function updatePromotion(
  session: Session,
  id: string,
  changes: Partial<PromotionFields>,
): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const promotion = await transaction.reader.getRow('promotions', id);
    await submitCommand(
      transaction,
      updatePromotionCommand,
      { id, changes },
      { subject: 'promotion', name: changes.name ?? promotion.name },
    );
  });
}
