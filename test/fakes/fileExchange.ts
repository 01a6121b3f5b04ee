import type { FileExchange, OutgoingFile, PickedFile } from '../../src/services/fileExchange';

export interface FakeFileExchange extends FileExchange {
  /** The files in the cache, in the order in which they were shared. */
  sharedFiles: OutgoingFile[];
  /** What the picker returns; null means that the user cancels. */
  fileToPick: PickedFile | null;
}

export function createPickedFile(text: string, name = 'backup.json'): PickedFile {
  const bytes = new TextEncoder().encode(text);
  return {
    name,
    sizeBytes: bytes.length,
    readText: () => Promise.resolve(new TextDecoder().decode(bytes)),
  };
}

export function createFakeFileExchange(): FakeFileExchange {
  const fileExchange: FakeFileExchange = {
    sharedFiles: [],
    fileToPick: null,
    shareFile(file) {
      fileExchange.sharedFiles.push(file);
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(fileExchange.fileToPick),
    deleteCachedFiles() {
      fileExchange.sharedFiles = [];
      return Promise.resolve();
    },
  };
  return fileExchange;
}
