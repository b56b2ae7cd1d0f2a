import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from '@/domain/services/FileTransfer';

export const fileTransfer: FileTransfer = {
  async pickFiles() {
    // No MIME filter: Android's document providers disagree on the MIME type of a CSV file.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },
  async saveFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
