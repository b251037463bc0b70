import { previewImportEndpoint, type ImportOptions, type ImportPreview } from '@carreta/domain/api/imports';
import { FILE_REFUSAL_CODES, MAX_IMPORT_BYTES, type FileRefusalCode } from '@carreta/domain/models/import';
import { createFailure, type Result } from '@carreta/domain/models/result';
import type { PickedFile } from '../device/deviceServices';
import { catchRefusal } from '../http/catchRefusal';
import type { Session } from '../session/session';
import { countCommands } from '../sync/outbox';

export type PreviewFailure = FileRefusalCode | 'unsynced_changes';
export type PreviewResult = Result<ImportPreview, PreviewFailure>;

export async function previewImport(
  { api, database }: Session,
  file: Pick<PickedFile, 'sizeBytes' | 'readBytes'>,
  options: ImportOptions,
  requestSync: () => Promise<void>,
): Promise<PreviewResult> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    return createFailure('request_too_large');
  }
  // The server compares the file with its own data, so it would report this phone's unsent records as new.
  await requestSync();
  if ((await countCommands(database, 'pending')) > 0) {
    return createFailure('unsynced_changes');
  }
  return catchRefusal(
    api.sendRequest(previewImportEndpoint, options, await file.readBytes()),
    FILE_REFUSAL_CODES,
  );
}
