import {
  createImportReviewEndpoint,
  previewImportEndpoint,
  takeImportPageEndpoint,
  type ImportOptions,
  type ImportPreview,
} from '@carreta/domain/api/imports';
import { getCompany } from '@carreta/domain/queries/company';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { readValues } from './cells/readValues';
import { buildImportError } from './importErrors';
import { createImportReview, takeImportPage } from './importReviews';
import { planRows } from './planning/planRows';
import { readTable } from './tables/readTable';
import { createCompanyReader } from '../database/companyScope';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

async function buildPreview(
  { database, clock }: ServerContext,
  companyId: string,
  options: ImportOptions,
  fileBytes: Buffer,
): Promise<ImportPreview> {
  const company = await getCompany(createCompanyReader(database.connection, companyId));
  const today = getBusinessDate(clock.getTime(), company.timeZone);

  const { dataRows, headerIssues, ...layout } = await readTable(fileBytes, options, company);
  const readableRows = headerIssues.length === 0 ? dataRows : [];
  const { valueRows, cellIssues, ...ambiguities } = readValues(readableRows, layout.columns, {
    company,
    options,
  });
  const { rows, planIssues } = await database.readSnapshot((connection) =>
    planRows({ reader: createCompanyReader(connection, companyId), company, today, options }, valueRows),
  );

  const errors = [...headerIssues, ...cellIssues, ...planIssues]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map(buildImportError);
  return { ...layout, ...ambiguities, rows, errors };
}

export function registerImportRoutes(router: Router, context: ServerContext): void {
  router.addFileRoute(previewImportEndpoint, (options, { companyId }, fileBytes) =>
    buildPreview(context, companyId, options, fileBytes),
  );

  router.addFileRoute(createImportReviewEndpoint, async (options, { companyId }, fileBytes) => {
    const preview = await buildPreview(context, companyId, options, fileBytes);
    return createImportReview(context, companyId, options.kind, preview);
  });

  router.addRoute(takeImportPageEndpoint, async (page, { companyId }) => ({
    rows: await takeImportPage(context, { ...page, companyId }),
  }));
}
