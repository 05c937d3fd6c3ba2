import { readFile } from 'node:fs/promises';

import axios, { type AxiosInstance } from 'axios';

import type { ApiServer } from '../../dev/harness/apiServer';
import type { Device } from './Device';

const SECONDS_PER_DAY = 24 * 60 * 60;

export async function openSettingsRow(phone: Device, name: string): Promise<void> {
  await phone.pressButton(phone.t('home:openSettings'));
  await phone.pressButton(name);
}

/** Presses `buttonName` and returns the file that the app shares. */
export async function receiveSharedFile(phone: Device, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(buttonName),
  ]);
  return readFile(await download.path());
}

/** Confirms on the open deletion screen, and waits for the sign-in screen. */
export async function confirmDeletion(phone: Device): Promise<void> {
  await phone.pressButton(phone.t('accountDeletion:title'));
  await phone.pressButton(phone.t('accountDeletion:confirm.action'));
  await phone.getByText(phone.t('account:signIn.deletionMessage')).waitFor();
}

/** Suspends the seeded seller `seller-4` through the open report of their product. */
export async function suspendReportedSeller(adminApi: AxiosInstance): Promise<void> {
  const { data } = await adminApi.get('/admin/reports?isResolved=false&search=seller-4');
  const resolution = { action: 'suspend', reason: 'Firibgarlik' };
  await adminApi.post(`/admin/reports/${data.items[0].id}/resolve`, resolution);
}

/** Moves the server's clock and runs its jobs. */
export async function advanceServerDays(server: ApiServer, dayCount: number): Promise<void> {
  const body = { advanceSeconds: dayCount * SECONDS_PER_DAY };
  await axios.post(`${server.url}/dev/clock`, body, { proxy: false });
}
