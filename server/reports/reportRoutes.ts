import { runReportEndpoint } from '@carreta/domain/api/reports';
import { authorizeReportRequest, runReport } from '@carreta/domain/reports/runReport';
import { createCompanyReader } from '../database/companyScope';
import { HttpError } from '../http/errors';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerReportRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute(runReportEndpoint, async (input, { userId, role, companyId }) => {
    const request = authorizeReportRequest({ id: userId, role }, input);
    if (!request) {
      throw new HttpError(403, 'forbidden', `role "${role}" may not read the report of kind "${input.kind}"`);
    }
    return database.readSnapshot(
      (connection) => runReport(createCompanyReader(connection, companyId), request),
      { prefersIndexScans: true },
    );
  });
}
