import { runReportEndpoint } from '@carreta/domain/api/reports';
import { getDayRange } from '@carreta/domain/reports/dateRanges';
import type { Measure } from '@carreta/domain/reports/figures';
import type { Report, ReportRow } from '@carreta/domain/reports/report';
import {
  buildReportRequest,
  type ReportKind,
  type ReportRequest,
} from '@carreta/domain/reports/reportRequest';
import { loadReport } from '@carreta/mobile/services/reports/reportService';
import type { Session } from '@carreta/mobile/services/session/session';
import { expect } from 'vitest';
import { synchronizeSessions } from './accounts';

/** By default for the day on which the server fixture's clock starts. */
export function buildTestRequest(kind: ReportKind, overrides: Partial<ReportRequest> = {}): ReportRequest {
  return { ...buildReportRequest(kind, getDayRange('2027-01-12')), ...overrides };
}

/** Syncs the session, runs the report on its SQLite and on the server's PostgreSQL, and asserts that they agree. */
export async function runOnBothDatabases(
  session: Session,
  kind: ReportKind,
  overrides: Partial<ReportRequest> = {},
): Promise<Report> {
  await synchronizeSessions(session);
  const { request, source, ...phoneReport } = await loadReport(session, buildTestRequest(kind, overrides));
  expect(source).toBe('phone');
  expect(await session.api.sendRequest(runReportEndpoint, request)).toEqual(phoneReport);
  return phoneReport;
}

/** Each row as its document number, name or id, followed by the given figures. */
export function tabulateRows(rows: readonly ReportRow[], ...measures: Measure[]): (string | number)[][] {
  return rows.map((row) => [
    row.document?.reference ?? row.name ?? row.id,
    ...measures.map((measure) => row.figures[measure] ?? 0),
  ]);
}
