import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileStorage: FileStorage = {
  async saveFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  },

  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async appendImage(formData, fieldName, path) {
    const { uri, name } = new File(Paths.document, path);
    // React Native's XMLHttpRequest streams a {uri, name, type} part from disk.
    formData.append(fieldName, { uri, name, type: 'image/jpeg' } as unknown as Blob);
  },

  async deleteFile(path) {
    deleteIfPresent(new File(Paths.document, path));
  },

  async deleteDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },
};
