import {
  REVIEW_STATUSES,
  type ImportOptions,
  type ImportPreview,
  type ImportReview,
} from '@carreta/domain/api/imports';
import { MAX_IMPORT_ROWS, type ImportKind } from '@carreta/domain/models/import';
import { listImportRows } from '@carreta/mobile/services/imports/importRows';
import { previewImport, type PreviewResult } from '@carreta/mobile/services/imports/previewImport';
import { saveImport } from '@carreta/mobile/services/imports/saveImport';
import type { Session } from '@carreta/mobile/services/session/session';
import { synchronizeSession } from '@carreta/mobile/services/sync/synchronizeSession';
import { unwrapResult } from './builders';

type FileContent = string | Uint8Array;

export function requestPreview(
  admin: Session,
  kind: ImportKind,
  content: FileContent,
  options: Partial<ImportOptions> = {},
): Promise<PreviewResult> {
  const bytes = new Uint8Array(Buffer.from(content));
  const file = { sizeBytes: bytes.length, readBytes: async (): Promise<typeof bytes> => bytes };
  return previewImport(admin, file, { kind, ...options }, () => synchronizeSession(admin));
}

/** A review together with all of its stored rows. */
type CompleteReview = ImportReview & ImportPreview;

export async function previewFile(...parameters: Parameters<typeof requestPreview>): Promise<CompleteReview> {
  const [admin] = parameters;
  const review = unwrapResult(await requestPreview(...parameters));
  const rows = await listImportRows(
    admin,
    { reviewId: review.id, statuses: REVIEW_STATUSES },
    MAX_IMPORT_ROWS,
  );
  return {
    ...review,
    rows: rows.filter((row) => row.status !== 'faulty'),
    errors: rows.flatMap((row) => (row.status === 'faulty' ? row.issues : [])),
  };
}

/** Previews a file, saves its new and changed rows, and syncs. */
export async function importFile(
  admin: Session,
  kind: ImportKind,
  content: FileContent,
): Promise<CompleteReview> {
  const preview = await previewFile(admin, kind, content);
  await saveImport(admin, preview);
  await synchronizeSession(admin);
  return preview;
}
