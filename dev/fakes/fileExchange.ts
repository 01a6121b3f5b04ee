import { getDocumentAsync } from 'expo-document-picker';
import { Share } from 'react-native';

import type { FileExchange, OutgoingFile } from '../../src/services/fileExchange';

function downloadFile({ name, mimeType, text }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

/** Downloads the file in a browser, and shares its text on a phone. */
export const fakeFileExchange: FileExchange = {
  async shareFile(file) {
    if (typeof document === 'undefined')
      await Share.share({ title: file.name, message: file.text });
    else downloadFile(file);
  },

  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      sizeBytes: asset.size ?? 0,
      readText: async () => (await fetch(asset.uri)).text(),
    };
  },

  deleteCachedFiles: () => Promise.resolve(),
};
