import { test as base } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import type { Locale } from '../../apps/mobile/src/i18n/locale';
import { startApiServer, type ApiServer, type ServerData } from '../../dev/harness/apiServer';
import { createApiUser } from './apiUser';
import type { Device } from './Device';
import { openDevice, type DeviceOptions } from './openDevice';

interface Fixtures {
  /** The locale of a device that names none. */
  appLocale: Locale;
  /** The real API on a fresh copy of the seed data. */
  server: ApiServer;
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** An HTTP client of `subject`, to arrange or inspect the server's state. */
  openApi: (subject: string) => Promise<AxiosInstance>;
}

export const test = base.extend<Fixtures>({
  appLocale: ['uz', { option: true }],

  server: async ({}, provide) => {
    const template = JSON.parse(process.env.SERVER_TEMPLATE ?? '') as ServerData;
    const server = await startApiServer({ template });
    await provide(server);
    await server.stop();
  },

  openDevice: async ({ browser, server, appLocale }, provide) => {
    const previewUrl = process.env.PREVIEW_URL ?? '';
    await provide((options) =>
      openDevice({ browser, previewUrl, serverUrl: server.url }, { locale: appLocale, ...options }),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  openApi: async ({ server }, provide) => {
    await provide((subject) => createApiUser(server.url, subject));
  },
});

export { expect } from '@playwright/test';
