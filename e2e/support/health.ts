import { addCalendarDays } from '../../apps/mobile/src/text';
import type { Device } from './Device';
import { searchFor } from './reference';

const TASHKENT_OFFSET_MS = 5 * 60 * 60 * 1000;

/** The calendar date in Tashkent, `dayOffset` days from today. */
export function getDateFromToday(dayOffset: number): string {
  const today = new Date(Date.now() + TASHKENT_OFFSET_MS).toISOString().slice(0, 10);
  return addCalendarDays(today, dayOffset);
}

export async function openAnimal(phone: Device, tag: string): Promise<void> {
  await phone.openTab('farm');
  await searchFor(phone, tag);
  await phone.pressButton(new RegExp(`^${tag}`));
}

/** Fills in the last feed of the open plan form. */
export async function fillFeedItem(phone: Device, feed: string, kgPerDay: string): Promise<void> {
  await phone.getByRole('textbox', phone.t('feeding:form.feed'), true).last().fill(feed);
  await phone.fillField(phone.t('feeding:form.kgPerDay'), kgPerDay);
}
