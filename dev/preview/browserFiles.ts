import type { FileService } from '@carreta/mobile/services/device/deviceServices';

async function readBytes(file: File): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await file.arrayBuffer());
}

async function readBase64(file: File): Promise<string> {
  const bytes = await readBytes(file);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Sharing downloads the file, and picking opens the browser's file dialog. */
export const browserFiles: FileService = {
  async shareFile({ name, mimeType, writeContent }) {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => chunks.push(typeof chunk === 'string' ? chunk : new Uint8Array(chunk)));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    link.click();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readBase64: () => readBase64(file),
                readBytes: () => readBytes(file),
              }
            : null,
        );
      });
      input.click();
    }),
};
