import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../types';

const A4_POINTS = { width: 595, height: 842 };

function getShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return directory;
}

export const documents: Documents = {
  async pickDocument() {
    // No MIME filter: Android file providers and messengers label CSV files inconsistently.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(getShareDirectory(), name);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const file = new File(getShareDirectory(), name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteSharedFiles() {
    getShareDirectory().delete();
    return Promise.resolve();
  },
};
