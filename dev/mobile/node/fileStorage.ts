import { existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '@yaylov/mobile/src/services/types';

export function createFileStorage(directory: string): FileStorage {
  const resolvePath = (path: string): string => join(directory, path);
  const deletePath = (path: string): Promise<void> =>
    rm(resolvePath(path), { force: true, recursive: true });
  return {
    saveFile: (sourceUri, path) => cp(fileURLToPath(sourceUri), resolvePath(path)),
    getFileUri: async (path) =>
      existsSync(resolvePath(path)) ? pathToFileURL(resolvePath(path)).href : null,
    async appendImage(formData, fieldName, path) {
      const blob = new Blob([await readFile(resolvePath(path))], { type: 'image/jpeg' });
      formData.append(fieldName, blob, 'photo.jpg');
    },
    deleteFile: deletePath,
    deleteDirectory: deletePath,
  };
}
