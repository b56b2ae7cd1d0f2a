export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused unread. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface FileTransfer {
  /** Resolves to an empty array when the viewer cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  saveFile: (file: TextFile) => Promise<void>;
}
