import { randomUUID } from 'node:crypto';
import {
  reviewedRowSchema,
  type ImportPreview,
  type ImportReview,
  type ReviewedRow,
} from '@carreta/domain/api/imports';
import type { ImportKind } from '@carreta/domain/models/import';
import { sumImportValueCents } from '@carreta/domain/rules/importTotals';
import { groupBy, splitIntoChunks } from '@carreta/domain/utils/collections';
import dayjs from 'dayjs';
import { HttpError } from '../http/errors';
import type { ServerContext } from '../serverContext';

const ROWS_PER_PAGE = 500;
const PAGE_RETENTION_HOURS = 1;

function listReviewedRows({ rows, errors }: ImportPreview): ReviewedRow[] {
  const faultyRows = [...groupBy(errors, (error) => error.rowNumber)].map(
    ([rowNumber, issues]): ReviewedRow => ({ rowNumber, status: 'faulty', name: issues[0]?.name, issues }),
  );
  return [...faultyRows, ...rows];
}

/** Returns the first page of rows and stores the others. */
export async function createImportReview(
  { database, clock }: ServerContext,
  companyId: string,
  kind: ImportKind,
  preview: ImportPreview,
): Promise<{ review: ImportReview; rows: ReviewedRow[] }> {
  const { rows, errors, ...layout } = preview;
  const reviewId = randomUUID();
  const reviewedRows = listReviewedRows(preview);
  const [firstPage = [], ...laterPages] = splitIntoChunks(reviewedRows, ROWS_PER_PAGE);
  const expiresAt = dayjs(clock.getTime()).add(PAGE_RETENTION_HOURS, 'hour').toISOString();
  for (const [index, page] of laterPages.entries()) {
    await database.connection
      .insertInto('importPages')
      .values({ companyId, reviewId, pageIndex: index + 1, rowsJson: JSON.stringify(page), expiresAt })
      .execute();
  }

  const countRows = (status: ReviewedRow['status']): number =>
    reviewedRows.filter((row) => row.status === status).length;
  const review = {
    ...layout,
    id: reviewId,
    kind,
    pageCount: laterPages.length + 1,
    headerErrors: errors.filter((error) => error.rowNumber === layout.headerRowNumber),
    rowCounts: {
      faulty: countRows('faulty'),
      changed: countRows('changed'),
      new: countRows('new'),
      unchanged: countRows('unchanged'),
    },
    valueCents: sumImportValueCents(rows),
  };
  return { review, rows: firstPage };
}

/** Deletes the page that it returns, because the rows may hold personal data. */
export async function takeImportPage(
  { database }: ServerContext,
  key: { companyId: string; reviewId: string; pageIndex: number },
): Promise<ReviewedRow[]> {
  const page = await database.connection
    .deleteFrom('importPages')
    .where((eb) => eb.and(key))
    .returning('rowsJson')
    .executeTakeFirst();
  if (!page) {
    throw new HttpError(404, 'not_found', `review "${key.reviewId}" has no stored page ${key.pageIndex}`);
  }
  return reviewedRowSchema.array().parse(JSON.parse(page.rowsJson));
}
