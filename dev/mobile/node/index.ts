import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Services } from '@yaylov/mobile/src/services/types';

import type { DeviceState } from '../fakes/deviceState';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { FAKE_OPERATOR } from '../fakes/operator';
import { createFakePushService, type FakePushService } from '../fakes/push';
import { createFileStorage } from './fileStorage';
import { createFakeSocketServer, type FakeSocketServer } from './socketServer';
import { createSqlDriver } from './sqlDriver';

/** Every service that draws nothing, so that this module loads without React Native. */
export type HeadlessServices = Omit<Services, 'MapView' | 'DatePicker' | 'barcodeScanner'>;

export interface NodeDevice extends FakeDevice {
  services: HeadlessServices & { push: FakePushService };
  socketServer: FakeSocketServer;
  recordedErrors: unknown[];
  setTime(time: string | number): void;
  deleteFiles(): void;
}

export interface NodeDeviceOptions {
  apiUrl?: string;
  /** The Google subject that signing in yields. */
  subject?: string;
  state?: Partial<DeviceState>;
}

/** A phone for Jest and benchmarks. Its clock is the system's until setTime fixes it. */
export function createNodeDevice(options: NodeDeviceOptions = {}): NodeDevice {
  const { apiUrl = 'https://api.test', subject = 'farmer-1' } = options;
  const device = createFakeDevice(options.state);
  const directory = mkdtempSync(join(tmpdir(), 'yaylov-device-'));
  const secrets = new Map<string, string>();
  const recordedErrors: unknown[] = [];
  const socketServer = createFakeSocketServer();
  let fixedTime: number | undefined;

  return {
    ...device,
    socketServer,
    recordedErrors,
    setTime(time) {
      fixedTime = new Date(time).getTime();
    },
    deleteFiles: () => rmSync(directory, { force: true, recursive: true }),
    services: {
      ...device.services,
      apiUrl,
      operator: FAKE_OPERATOR,
      push: createFakePushService(),
      WebSocket: socketServer.WebSocket,
      clock: { getTime: () => fixedTime ?? Date.now() },
      googleSignIn: { signIn: async () => `dev:${subject}`, signOut: async () => undefined },
      crashReporter: { recordError: (error) => void recordedErrors.push(error) },
      sqlDriver: createSqlDriver(directory),
      fileStorage: createFileStorage(directory),
      imagePicker: {
        pickImage: async () => ({ status: 'cancelled' }),
        getPendingImageUri: async () => null,
      },
      secureStorage: {
        getItem: async (key) => secrets.get(key) ?? null,
        setItem: async (key, value) => void secrets.set(key, value),
        deleteItem: async (key) => void secrets.delete(key),
      },
      documents: {
        pickDocument: async () => null,
        shareFile: async (file) => void device.state.sharedFiles.push(file),
        deleteSharedFiles: async () => void device.state.sharedFiles.splice(0),
        sharePdf: async (name, content) =>
          void device.state.sharedFiles.push({ name, mimeType: 'application/pdf', content }),
      },
    },
  };
}
