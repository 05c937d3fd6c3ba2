import type { FileStorage } from '@yaylov/mobile/src/services';

const openCache = (): Promise<Cache> => caches.open('files');

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

/** Keeps files in the Cache API, so that they survive a page reload. */
export const fileStorage: FileStorage = {
  async saveFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
  },

  async getFileUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async appendImage(formData, fieldName, path) {
    const blob = await readBlob(path);
    if (!blob) {
      throw new Error(`No file is stored at path ${path}`);
    }
    formData.append(fieldName, blob, 'photo.jpg');
  },

  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },

  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) {
        await cache.delete(request);
      }
    }
  },
};
