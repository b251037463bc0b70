import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from './deviceServices';

export const nativeFiles: FileService = {
  async shareFile({ name, mimeType, writeContent }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await writeContent((chunk) => file.write(chunk, { append: true }));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async pickFile() {
    // Android providers label CSV and certificate files inconsistently, so a type filter would hide them.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBase64: () => file.base64(),
      readBytes: () => file.bytes(),
    };
  },
};
