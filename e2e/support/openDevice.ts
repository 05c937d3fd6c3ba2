import type { Browser } from '@playwright/test';

import { getLanguage, type Locale } from '../../apps/mobile/src/i18n/locale';
import { createNetworkLink } from '../../dev/harness/networkLink';
import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from '../../dev/mobile/browser/previewGlobals';
import type { DeviceState } from '../../dev/mobile/fakes/deviceState';
import { createApiUser } from './apiUser';
import { Device } from './Device';

export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 390, height: 844 };

export interface DeviceOptions {
  /** Signs in and waits for Home. A subject outside the seed gets a completed, empty account. */
  subject?: string;
  locale?: Locale;
  state?: Partial<DeviceState>;
}

export interface Deployment {
  browser: Pick<Browser, 'newContext'>;
  previewUrl: string;
  serverUrl: string;
}

/** Opens the preview on a new phone. Closing the page's context releases everything. */
export async function openDevice(
  { browser, previewUrl, serverUrl }: Deployment,
  { subject, locale = 'uz', state = {} }: DeviceOptions,
): Promise<Device> {
  const link = await createNetworkLink(serverUrl);
  const previewOptions: PreviewOptions = { apiUrl: link.url, state };
  const localStorage = [
    { name: PREVIEW_OPTIONS_KEY, value: JSON.stringify(previewOptions) },
    { name: 'locale', value: locale },
  ];
  const context = await browser.newContext({
    viewport: LARGE_PHONE,
    hasTouch: true,
    timezoneId: 'Asia/Tashkent',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  context.on('close', () => void link.close());
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error('Uncaught error in the app:', error));
  page.on('console', (message) => {
    if (message.type() === 'error' && !/Failed to load resource|WebSocket/.test(message.text())) {
      console.error('Error logged by the app:', message.text());
    }
  });
  const device = new Device(page, link, locale);
  await page.goto(previewUrl);
  if (subject) {
    await createApiUser(serverUrl, subject, getLanguage(locale));
    await device.signIn(subject);
    await device.waitForHome();
  }
  return device;
}
