import type { Company } from '@carreta/domain/models/company';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { User } from '@carreta/domain/models/user';
import { getCompany } from '@carreta/domain/queries/company';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import type { Session } from './session';
import { getSyncState } from '../database/syncState';

export interface Profile {
  user: User;
  company: Company;
  isAdmin: boolean;
  today: BusinessDate;
  /** The first day for which the phone holds every document. */
  historyStartDate: BusinessDate;
}

/** Null until the first sync has finished. */
export async function findProfile({
  database,
  reader,
  runtime,
  userId,
  email,
}: Session): Promise<Profile | null> {
  const { historyStartDate, clockOffsetMs } = await getSyncState(database);
  if (historyStartDate === null) {
    return null;
  }
  const company = await getCompany(reader);
  const user = await reader.getRow('users', userId);
  const today = getBusinessDate(new Date(runtime.getTime().getTime() + clockOffsetMs), company.timeZone);
  return { user: { ...user, email }, company, isAdmin: user.role === 'admin', today, historyStartDate };
}
