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

/** The real services that work in a browser, and fakes for the rest. */
export function createBrowserServices(defaultApiUrl: string): DeviceServices {
  const options = JSON.parse(
    localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? '{}',
  ) as Partial<PreviewOptions>;
  const device = createFakeDevice({ isOnline: navigator.onLine, ...options.state });
  window.fakeDevice = device;
  window.addEventListener('online', () => device.setOnline(true));
  window.addEventListener('offline', () => device.setOnline(false));
  // On a phone, a multiline input grows with its text.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');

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
