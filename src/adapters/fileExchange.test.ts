import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { fileExchange } from './fileExchange';

const mockFiles = new Map<string, Buffer>();
const PICKED_URI = 'file:///cache/DocumentPicker/1.json';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    readonly uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
  }

  class File extends Entry {
    get size() {
      return mockFiles.get(this.uri)?.length ?? 0;
    }
    create({ overwrite }: { overwrite?: boolean }) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    }
    write(bytes: Uint8Array) {
      mockFiles.set(this.uri, Buffer.from(bytes));
    }
    /** Keeps a byte-order mark, as Android does. */
    text() {
      return Promise.resolve(mockFiles.get(this.uri)?.toString());
    }
  }

  class Directory extends Entry {
    get exists() {
      return this.listFileUris().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.listFileUris()) mockFiles.delete(uri);
    }
    listFileUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
  }

  return {
    File,
    Directory,
    Paths: { cache: 'file:///cache', document: { parentDirectory: 'file:///app' } },
  };
});

function pickText(text: string) {
  mockFiles.set(PICKED_URI, Buffer.from(text));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: PICKED_URI, lastModified: 0 }],
  });
  return fileExchange.pickFile();
}

function shareText(text: string) {
  return fileExchange.shareFile({ name: 'sets.csv', mimeType: 'text/csv', text });
}

beforeEach(() => mockFiles.clear());

test('a shared file is written to the cache as UTF-8, with its byte-order mark', async () => {
  await shareText('\uFEFFÜ');

  const uri = 'file:///cache/exports/sets.csv';
  expect(mockFiles.get(uri)?.toString('hex')).toBe('efbbbfc39c');
  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'text/csv' });
});

test('sharing the same name again replaces the file', async () => {
  await shareText('first');
  await shareText('second');

  expect([...mockFiles.values()].map(String)).toEqual(['second']);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFile()).toBeNull();
});

test('a picked file has its size even when the picker reports none', async () => {
  expect(await pickText('Ü')).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
});

test('a picked file is read without its byte-order mark', async () => {
  const file = await pickText('\uFEFF{"a":"Ü"}');

  expect(await file?.readText()).toBe('{"a":"Ü"}');
});

test('deleting cached files removes shared and picked copies only', async () => {
  mockFiles.set('file:///cache/font.ttf', Buffer.from(''));
  await shareText('text');
  await pickText('text');

  await fileExchange.deleteCachedFiles();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('deleting cached files removes the copy that the iOS picker made', async () => {
  mockFiles.set('file:///app/tmp/app.askesis-Inbox/backup.json', Buffer.from('text'));

  await fileExchange.deleteCachedFiles();

  expect(mockFiles.size).toBe(0);
});

test('deleting cached files succeeds when there are none', async () => {
  await expect(fileExchange.deleteCachedFiles()).resolves.toBeUndefined();
});
