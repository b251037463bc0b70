import type { ImportOptions, ImportPreview } from '@carreta/domain/api/imports';
import type { ImportKind } from '@carreta/domain/models/import';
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

export async function previewFile(...parameters: Parameters<typeof requestPreview>): Promise<ImportPreview> {
  return unwrapResult(await requestPreview(...parameters));
}

/** Previews a file, saves its new and changed rows, and syncs. */
export async function importFile(
  admin: Session,
  kind: ImportKind,
  content: FileContent,
): Promise<ImportPreview> {
  const preview = await previewFile(admin, kind, content);
  await saveImport(admin, kind, preview.rows);
  await synchronizeSession(admin);
  return preview;
}
