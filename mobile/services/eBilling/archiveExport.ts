import { readArchiveEndpoint } from '@carreta/domain/api/eBilling';
import type { SharedFile } from '../device/deviceServices';
import { createZipFile } from '../files/zipFile';
import type { Session } from '../session/session';

/** A ZIP file of a month's (YYYY-MM) signed documents and replies, or null when the month has none. */
export async function createArchiveFile({ api }: Session, month: string): Promise<SharedFile | null> {
  const firstPage = await api.sendRequest(readArchiveEndpoint, { month });
  if (firstPage.files.length === 0) {
    return null;
  }
  return createZipFile(`comprobantes-${month}.zip`, firstPage, (cursor) =>
    api.sendRequest(readArchiveEndpoint, { month, cursor }),
  );
}
