import {
  setDiscountLimitCommand,
  updateCompanyCommand,
} from '@carreta/domain/commands/company/companyCommands';
import type { CompanyFields } from '@carreta/domain/models/company';
import type { Decimal } from '@carreta/domain/models/primitives';
import type { User } from '@carreta/domain/models/user';
import { selectSellerRouteIds, selectSellerTruckIds } from '@carreta/domain/queries/sellerScope';
import { runTransaction, submitCommand } from '../commands/transaction';
import type { Session } from '../session/session';

/** Leaves out deleted accounts, which have no email. */
export function listUsers({ reader }: Session): Promise<User[]> {
  return reader
    .selectFrom('users')
    .selectAll()
    .where('email', 'is not', null)
    .orderBy('deactivatedAt')
    .orderBy('name')
    .execute();
}

export interface TeamMember {
  user: User;
  routeNames: string[];
  truckNames: string[];
}

export async function getTeamMember({ reader }: Session, userId: string): Promise<TeamMember> {
  const routes = await selectSellerRouteIds(reader, userId).select('name').orderBy('name').execute();
  const trucks = await selectSellerTruckIds(reader, userId).select('name').orderBy('name').execute();
  return {
    user: await reader.getRow('users', userId),
    routeNames: routes.map((route) => route.name),
    truckNames: trucks.map((truck) => truck.name),
  };
}

export function setDiscountLimit(
  session: Session,
  { id, name }: User,
  maxDiscountPercent: Decimal,
): Promise<void> {
  return runTransaction(session, (transaction) =>
    submitCommand(
      transaction,
      setDiscountLimitCommand,
      { id, changes: { maxDiscountPercent } },
      { subject: 'user', name },
    ),
  );
}

export function updateCompany(session: Session, changes: Partial<CompanyFields>): Promise<void> {
  return runTransaction(session, (transaction) =>
    submitCommand(
      transaction,
      updateCompanyCommand,
      { id: transaction.company.id, changes },
      { subject: 'company' },
    ),
  );
}
