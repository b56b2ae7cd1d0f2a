import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '@/domain/services/FileTransfer';

/** Safari reads an object URL only after the viewer has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const fileTransfer: FileTransfer = {
  async pickFiles() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
  async saveFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
