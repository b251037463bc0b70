import { approveSettlementCommand } from './approveSettlement';
import { closeRouteRunCommand } from './closeRouteRun';
import { recordVisitCommand } from './recordVisit';
import { startRouteRunCommand } from './startRouteRun';
import type { Command } from '../command';
import { recordExpenseCommand } from '../expenses/recordExpense';
import { voidExpenseCommand } from '../expenses/voidExpense';
import { resolveReviewItemCommand } from '../reviews/resolveReviewItem';

export const routeRunCommands: Command[] = [
  startRouteRunCommand,
  recordVisitCommand,
  closeRouteRunCommand,
  approveSettlementCommand,
  recordExpenseCommand,
  voidExpenseCommand,
  resolveReviewItemCommand,
];
