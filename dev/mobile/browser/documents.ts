import { getDocumentAsync } from 'expo-document-picker';

import type { Documents, SharedFile } from '@yaylov/mobile/src/services';

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
}

/** Sharing becomes a download; a PDF is downloaded as the HTML that a phone would print. */
export const documents: Documents = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareFile: downloadFile,
  // A download leaves no copy in the page.
  deleteSharedFiles: () => Promise.resolve(),
  sharePdf: (name, html) =>
    downloadFile({ name: `${name}.html`, mimeType: 'text/html', content: html }),
};
