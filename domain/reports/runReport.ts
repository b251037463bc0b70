import { getCollectionsReport } from './queries/collectionsReport';
import { getExpensesReport } from './queries/expensesReport';
import { getMarginReport } from './queries/marginReport';
import { getReceivablesReport, hasAllReceivables } from './queries/receivablesReport';
import { getReconciliationReport } from './queries/reconciliationReport';
import { getReturnsReport } from './queries/returnsReport';
import { getSalesReport } from './queries/salesReport';
import { getLowStockReport, getStockReport } from './queries/stockReports';
import { hasAllTrucks } from './queries/truckPeriods';
import { getVisitsReport } from './queries/visitsReport';
import type { Report } from './report';
import { canReadReport, REPORT_DEFINITIONS, type ReportKind, type ReportRequest } from './reportRequest';
import type { Reader } from '../database/store';
import type { BusinessDate } from '../models/primitives';
import type { User } from '../models/user';

const REPORT_QUERIES: Record<ReportKind, (reader: Reader, request: ReportRequest) => Promise<Report>> = {
  sales: getSalesReport,
  collections: getCollectionsReport,
  receivables: getReceivablesReport,
  stock: getStockReport,
  lowStock: getLowStockReport,
  reconciliation: getReconciliationReport,
  returns: getReturnsReport,
  margin: getMarginReport,
  expenses: getExpensesReport,
  visits: getVisitsReport,
};

/** Limits a seller's request to their own rows. Null when the user's role may not read the report. */
export function authorizeReportRequest(
  user: Pick<User, 'id' | 'role'>,
  request: ReportRequest,
): ReportRequest | null {
  if (!canReadReport(user.role, request.kind)) {
    return null;
  }
  return user.role === 'admin' ? request : { ...request, filters: { ...request.filters, seller: user.id } };
}

export function runReport(reader: Reader, request: ReportRequest): Promise<Report> {
  return REPORT_QUERIES[request.kind](reader, request);
}

/** Whether a phone whose history starts on historyStartDate holds every row that the report reads. */
export async function hasCompleteData(
  reader: Reader,
  request: ReportRequest,
  historyStartDate: BusinessDate,
): Promise<boolean> {
  const { kind, startDate, endDate } = request;
  if ((REPORT_DEFINITIONS[kind].isBalance ? endDate : startDate) < historyStartDate) {
    return false;
  }
  switch (kind) {
    case 'receivables':
      return hasAllReceivables(reader, endDate);
    case 'reconciliation':
      return hasAllTrucks(reader, request);
    default:
      return true;
  }
}
