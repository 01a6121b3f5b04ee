import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import type { FileExchange } from '../services/fileExchange';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function listCopyDirectories(): Directory[] {
  const directories = [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].map(
    (name) => new Directory(Paths.cache, name),
  );
  if (Platform.OS !== 'ios') return directories;
  // The system picker makes a copy of its own, which expo-document-picker leaves behind.
  const inboxName = `${appConfig.expo.ios.bundleIdentifier}-Inbox`;
  return [...directories, new Directory(Paths.document.parentDirectory, 'tmp', inboxName)];
}

export const fileExchange: FileExchange = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    // As bytes, so that no native string conversion can drop a CSV file's byte-order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      // `text` decodes natively; TextDecoder is a polyfill that would block the JavaScript thread.
      readText: async () => (await file.text()).replace(/^\uFEFF/, ''),
    };
  },

  deleteCachedFiles() {
    for (const directory of listCopyDirectories()) {
      if (directory.exists) directory.delete();
    }
    return Promise.resolve();
  },
};
