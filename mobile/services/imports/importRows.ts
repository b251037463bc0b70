import { reviewedRowSchema, type ReviewedRow } from '@carreta/domain/api/imports';
import type { Session } from '../session/session';

export async function storeImportRows(
  { database }: Session,
  reviewId: string,
  rows: readonly ReviewedRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await database
    .insertInto('importRows')
    .values(
      rows.map((row) => ({
        reviewId,
        rowNumber: row.rowNumber,
        status: row.status,
        json: JSON.stringify(row),
      })),
    )
    .execute();
}

export async function deleteImportRows({ database }: Session): Promise<void> {
  await database.deleteFrom('importRows').execute();
}

interface ImportRowFilter {
  reviewId: string;
  statuses: readonly ReviewedRow['status'][];
  afterRowNumber?: number;
}

/** In the order of the file. */
export async function listImportRows(
  { database }: Session,
  { reviewId, statuses, afterRowNumber = 0 }: ImportRowFilter,
  limit: number,
): Promise<ReviewedRow[]> {
  const rows = await database
    .selectFrom('importRows')
    .select('json')
    .where('reviewId', '=', reviewId)
    .where('status', 'in', statuses)
    .where('rowNumber', '>', afterRowNumber)
    .orderBy('rowNumber')
    .limit(limit)
    .execute();
  return rows.map(({ json }) => reviewedRowSchema.parse(JSON.parse(json)));
}
