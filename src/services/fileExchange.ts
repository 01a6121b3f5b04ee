export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, without a byte-order mark. */
  readText(): Promise<string>;
}

export interface FileExchange {
  /** Offers the file through the share sheet, and resolves when the sheet closes. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the app's cache. */
  deleteCachedFiles(): Promise<void>;
}
