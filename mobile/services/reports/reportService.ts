import { runReportEndpoint } from '@carreta/domain/api/reports';
import type { Report } from '@carreta/domain/reports/report';
import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import { authorizeReportRequest, hasCompleteData, runReport } from '@carreta/domain/reports/runReport';
import { getSyncState } from '../database/syncState';
import type { NamedRow } from '../queries/namedRows';
import type { Session } from '../session/session';

export interface LoadedReport extends Report {
  request: ReportRequest;
  source: 'phone' | 'server';
}

/** Asks the server when the phone lacks rows that the report needs. Without signal that throws NetworkError. */
export async function loadReport(
  { reader, database, api, userId }: Session,
  request: ReportRequest,
): Promise<LoadedReport> {
  const authorizedRequest = authorizeReportRequest(await reader.getRow('users', userId), request);
  if (!authorizedRequest) {
    throw new Error(`user "${userId}" may not read the report of kind "${request.kind}"`);
  }
  const { historyStartDate } = await getSyncState(database);
  if (historyStartDate !== null && (await hasCompleteData(reader, authorizedRequest, historyStartDate))) {
    return { ...(await runReport(reader, authorizedRequest)), request, source: 'phone' };
  }
  return { ...(await api.sendRequest(runReportEndpoint, authorizedRequest)), request, source: 'server' };
}

export async function isCustomerOnPhone({ reader }: Session, customerId: string): Promise<boolean> {
  return (await reader.findRow('customers', customerId)) !== null;
}

/** Includes archived and deactivated rows, because their documents stay in reports. */
export function listFilterRows(
  { reader }: Session,
  table: 'users' | 'routes' | 'trucks',
): Promise<NamedRow[]> {
  return reader.selectFrom(table).select(['id', 'name']).orderBy('name').execute();
}
