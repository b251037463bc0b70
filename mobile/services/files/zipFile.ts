import type { ArchivePage } from '@carreta/domain/api/eBilling';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { SharedFile } from '../device/deviceServices';

function addFiles(zip: Zip, { files }: ArchivePage): void {
  for (const { path, base64 } of files) {
    const file = new ZipDeflate(path);
    zip.add(file);
    // atob yields one Latin-1 character per byte.
    file.push(strToU8(atob(base64), true), true);
  }
}

/** Downloads and compresses one page at a time. */
export function createZipFile(
  name: string,
  firstPage: ArchivePage,
  readPage: (cursor: string) => Promise<ArchivePage>,
): SharedFile {
  return {
    name,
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
        page = await readPage(page.nextCursor);
        addFiles(zip, page);
      }
      zip.end();
    },
  };
}
