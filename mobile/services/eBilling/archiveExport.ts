import { readArchiveEndpoint, type ArchivePage } from '@carreta/domain/api/eBilling';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { SharedFile } from '../device/deviceServices';
import type { Session } from '../session/session';

function addFiles(zip: Zip, { files }: ArchivePage): void {
  for (const { path, base64 } of files) {
    const file = new ZipDeflate(path);
    zip.add(file);
    // atob yields one Latin-1 character per byte.
    file.push(strToU8(atob(base64), true), true);
  }
}

/** A ZIP file of a month's (YYYY-MM) signed documents and replies, or null when the month has none. */
export async function createArchiveFile({ api }: Session, month: string): Promise<SharedFile | null> {
  const firstPage = await api.sendRequest(readArchiveEndpoint, { month });
  if (firstPage.files.length === 0) {
    return null;
  }
  return {
    name: `comprobantes-${month}.zip`,
    mimeType: 'application/zip',
    async writeContent(write) {
      const zip = new Zip((error, chunk) => {
        if (error) {
          throw error;
        }
        write(chunk);
      });
      let page = firstPage;
      addFiles(zip, page);
      while (page.nextCursor !== null) {
        page = await api.sendRequest(readArchiveEndpoint, { month, cursor: page.nextCursor });
        addFiles(zip, page);
      }
      zip.end();
    },
  };
}
