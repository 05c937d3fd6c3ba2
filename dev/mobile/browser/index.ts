import type { DeviceServices } from '@yaylov/mobile/src/services/device';
import { clock } from '@yaylov/mobile/src/services/device/clock';
import { imagePicker } from '@yaylov/mobile/src/services/device/imagePicker';
import { sqlDriver } from '@yaylov/mobile/src/services/device/sqlDriver';

import { createBarcodeScanner } from '../fakes/barcodeScanner';
import { DatePicker } from '../fakes/DatePicker';
import { createFakeDevice } from '../fakes/fakeDevice';
import { MapView } from '../fakes/MapView';
import { documents } from './documents';
import { fileStorage } from './fileStorage';
import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from './previewGlobals';

/**
 * On a phone, a multiline input grows with its text, and a covered screen keeps its layout. The
 * browser's stack sets `display: none` instead, under which a list of zero-height rows mounts all.
 */
const PHONE_LAYOUT_CSS = `
  textarea { field-sizing: content }
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }`;

/** The real services that work in a browser, and fakes for the rest. */
export function createBrowserServices(defaultApiUrl: string): DeviceServices {
  const options = JSON.parse(
    localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? '{}',
  ) as Partial<PreviewOptions>;
  const device = createFakeDevice({ isOnline: navigator.onLine, ...options.state });
  window.fakeDevice = device;
  window.addEventListener('online', () => device.setOnline(true));
  window.addEventListener('offline', () => device.setOnline(false));
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_LAYOUT_CSS}</style>`);

  return {
    ...device.services,
    apiUrl: options.apiUrl ?? defaultApiUrl,
    clock,
    WebSocket,
    sqlDriver,
    fileStorage,
    documents,
    MapView,
    DatePicker,
    barcodeScanner: createBarcodeScanner(device.state),
    imagePicker: {
      ...imagePicker,
      pickImage: async (source) =>
        source === 'camera' && device.state.deniedPermissions.includes('camera')
          ? { status: 'denied' }
          : imagePicker.pickImage(source),
    },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
  };
}
