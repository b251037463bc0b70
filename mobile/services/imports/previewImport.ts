import {
  createImportReviewEndpoint,
  takeImportPageEndpoint,
  type ImportOptions,
  type ImportReview,
} from '@carreta/domain/api/imports';
import { FILE_REFUSAL_CODES, MAX_IMPORT_BYTES, type FileRefusalCode } from '@carreta/domain/models/import';
import { createFailure, type Result } from '@carreta/domain/models/result';
import { deleteImportRows, storeImportRows } from './importRows';
import type { PickedFile } from '../device/deviceServices';
import { catchRefusal } from '../http/catchRefusal';
import type { Session } from '../session/session';
import { countCommands } from '../sync/outbox';

export type PreviewFailure = FileRefusalCode | 'unsynced_changes';
export type PreviewResult = Result<ImportReview, PreviewFailure>;

type ImportFile = Pick<PickedFile, 'sizeBytes' | 'readBytes'>;

async function uploadFile(session: Session, file: ImportFile, options: ImportOptions): Promise<ImportReview> {
  const { review, rows } = await session.api.sendRequest(
    createImportReviewEndpoint,
    options,
    await file.readBytes(),
  );
  await storeImportRows(session, review.id, rows);
  return review;
}

async function downloadPage(session: Session, reviewId: string, pageIndex: number): Promise<void> {
  const { rows } = await session.api.sendRequest(takeImportPageEndpoint, { reviewId, pageIndex });
  await storeImportRows(session, reviewId, rows);
}

async function downloadReview(
  session: Session,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportReview> {
  const review = await uploadFile(session, file, options);
  for (let pageIndex = 1; pageIndex < review.pageCount; pageIndex++) {
    await downloadPage(session, review.id, pageIndex);
  }
  return review;
}

/** Replaces the stored import rows with those of the file, one page at a time. */
export async function previewImport(
  session: Session,
  file: ImportFile,
  options: ImportOptions,
  requestSync: () => Promise<void>,
): Promise<PreviewResult> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    return createFailure('request_too_large');
  }
  await deleteImportRows(session);
  // The server compares the file with its own data, so it would report this phone's unsent records as new.
  await requestSync();
  if ((await countCommands(session.database, 'pending')) > 0) {
    return createFailure('unsynced_changes');
  }
  return catchRefusal(downloadReview(session, file, options), FILE_REFUSAL_CODES);
}
