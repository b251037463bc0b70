import { z } from 'zod';
import type { Reader } from '../../database/store';
import type { Expense } from '../../models/expense';
import { idSchema, type BusinessDate } from '../../models/primitives';
import type { User } from '../../models/user';
import { CommandRejectedError, defineCommand } from '../command';

/** A seller voids their own expense until its route run closes or, outside a run, on the same day. */
export async function canVoidExpense(
  reader: Reader,
  user: User,
  expense: Expense,
  today: BusinessDate,
): Promise<boolean> {
  if (user.role === 'admin') {
    return true;
  }
  if (expense.sellerId !== user.id) {
    return false;
  }
  if (expense.routeRunId === null) {
    return expense.businessDate === today;
  }
  return (await reader.findRow('routeRuns', expense.routeRunId))?.closedAt === null;
}

export const voidExpenseCommand = defineCommand({
  type: 'voidExpense',
  roles: ['admin', 'seller'],
  payloadSchema: z.strictObject({ id: idSchema }),
  async verify({ store, user, businessDate }, { id }) {
    if (!(await canVoidExpense(store, user, await store.getRow('expenses', id), businessDate))) {
      throw new CommandRejectedError('forbidden', `user "${user.id}" may not void expense "${id}"`);
    }
  },
  async apply({ store, occurredAt }, { id }) {
    if ((await store.getRow('expenses', id)).voidedAt === null) {
      await store.updateRow('expenses', id, { voidedAt: occurredAt });
    }
  },
});
