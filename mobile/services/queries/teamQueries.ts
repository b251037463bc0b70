import type { BusinessDate } from '@carreta/domain/models/primitives';
import { getDayRange } from '@carreta/domain/reports/dateRanges';
import { buildReportRequest } from '@carreta/domain/reports/reportRequest';
import { runReport } from '@carreta/domain/reports/runReport';
import type { User } from '@carreta/domain/models/user';
import { indexById } from '@carreta/domain/utils/collections';
import { listUsers } from '../entities/teamService';
import type { Session } from '../session/session';

export interface TeamListItem extends User {
  routeCount: number;
  isOnRoute: boolean;
  /** Null for a user without an invoice or credit note today. */
  todaySalesCents: number | null;
}

/** Sellers, then administrators, then deactivated users. */
function getSortOrder({ role, deactivatedAt }: User): number {
  if (deactivatedAt !== null) {
    return 2;
  }
  return role === 'seller' ? 0 : 1;
}

export async function listTeam(session: Session, today: BusinessDate): Promise<TeamListItem[]> {
  const { reader } = session;
  const users = await listUsers(session);
  const routes = await reader
    .selectFrom('routes')
    .select('sellerId')
    .where('archivedAt', 'is', null)
    .execute();
  const openRuns = await reader
    .selectFrom('routeRuns')
    .select('sellerId')
    .where('businessDate', '=', today)
    .where('closedAt', 'is', null)
    .execute();
  const sales = await runReport(reader, {
    ...buildReportRequest('sales', getDayRange(today)),
    grouping: 'seller',
  });
  const salesBySellerId = indexById(sales.rows);
  return users
    .map((user) => ({
      ...user,
      routeCount: routes.filter((route) => route.sellerId === user.id).length,
      isOnRoute: openRuns.some((run) => run.sellerId === user.id),
      todaySalesCents: salesBySellerId.get(user.id)?.figures.salesCents ?? null,
    }))
    .sort(
      (first, second) => getSortOrder(first) - getSortOrder(second) || first.name.localeCompare(second.name),
    );
}
