import { resolveReviewItemCommand } from '@carreta/domain/commands/reviews/resolveReviewItem';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

export function resolveReviewItem(session: Session, id: string): Promise<void> {
  return runTransaction(session, async (transaction) => {
    const { referenceNumber } = await transaction.reader.getRow('reviewItems', id);
    await submitCommand(
      transaction,
      resolveReviewItemCommand,
      { id },
      { subject: 'reviewItem', number: referenceNumber },
    );
  });
}
