import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker } from '../types';

const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

async function resizeImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size accounts for EXIF rotation; the picker's reported size may be 0.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    // The system photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
      return asset
        ? { status: 'picked', uri: await resizeImage(asset.uri) }
        : { status: 'cancelled' };
    } catch (error) {
      // Before Android 10 the camera also asks for storage access, and throws when it is refused.
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  async getPendingImageUri() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? resizeImage(asset.uri) : null;
  },
};
