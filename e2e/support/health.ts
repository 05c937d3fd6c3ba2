import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { addCalendarDays } from '../../apps/mobile/src/text';
import type { Device } from './Device';
import { openReferenceList } from './reference';

const TASHKENT_OFFSET_MS = 5 * 60 * 60 * 1000;

/** The calendar date in Tashkent, `dayOffset` days from today. */
export function getDateFromToday(dayOffset: number): string {
  const today = new Date(Date.now() + TASHKENT_OFFSET_MS).toISOString().slice(0, 10);
  return addCalendarDays(today, dayOffset);
}

/** Creates a synced row on the server, and returns its id. */
export async function createRow(
  api: AxiosInstance,
  entityType: string,
  fields: object,
): Promise<string> {
  const change = { entityType, id: randomUUID(), updatedAt: new Date().toISOString(), fields };
  const { data } = await api.post('/sync', { cursor: 0, changes: [change] });
  expect(data.rejections).toEqual([]);
  return change.id;
}

/** Fills in the last feed of the open plan form. */
export async function fillFeedItem(phone: Device, feed: string, kgPerDay: string): Promise<void> {
  await phone.getByRole('textbox', phone.t('feeding:form.feed'), true).last().fill(feed);
  await phone.fillField(phone.t('feeding:form.kgPerDay'), kgPerDay);
}

export async function listReminders(phone: Device): Promise<string[]> {
  const { scheduledNotifications } = await phone.readState();
  return scheduledNotifications.map(({ title, body }) => `${title}: ${body}`);
}

/** Waits for the first sync and the reference, then restarts the app without a network. */
export async function goOffline(phone: Device, headCount: number): Promise<Device> {
  await expect(phone.getByRole('button', `Hayvonlar: ${headCount}`)).toBeVisible();
  await openReferenceList(phone, 'medications');
  await expect(phone.getByText('Amoksitsillin 15%').first()).toBeVisible();
  await phone.setOnline(false);
  await phone.restart();
  await phone.waitForHome();
  return phone;
}
