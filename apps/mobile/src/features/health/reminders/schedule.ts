import { set } from 'date-fns';

import type { LocalNotification, LocalNotifications } from '../../../services/types';
import { addCalendarDays, type CalendarDate, toLocalDate } from '../../../text';

/** iOS keeps 64 scheduled notifications per app, and birth reminders share them. */
export const MAX_REMINDER_COUNT = 45;
/** Early enough in the day before to buy the vaccine or call the vet. */
const REMINDER_HOUR = 9;
const REMINDER_ID_PREFIX = 'vaccination-';

export const REMINDER_DATA = { type: 'vaccinationReminder' };

export interface ReminderDay<Batch> {
  dueDate: CalendarDate;
  fireAt: Date;
  batches: Batch[];
}

export interface Reminder extends Pick<LocalNotification, 'title' | 'body'> {
  dueDate: CalendarDate;
}

export function getReminderTime(dueDate: CalendarDate): Date {
  return set(toLocalDate(addCalendarDays(dueDate, -1)), { hours: REMINDER_HOUR });
}

/** Returns the next days that need a reminder. `batches` are ordered by `dueDate`. */
export function listReminderDays<Batch extends { dueDate: CalendarDate }>(
  batches: readonly Batch[],
  now: Date,
): ReminderDay<Batch>[] {
  const days: ReminderDay<Batch>[] = [];
  for (const batch of batches) {
    const { dueDate } = batch;
    const lastDay = days.at(-1);
    if (lastDay?.dueDate === dueDate) {
      lastDay.batches.push(batch);
    } else {
      days.push({ dueDate, fireAt: getReminderTime(dueDate), batches: [batch] });
    }
  }
  return days.filter(({ fireAt }) => fireAt > now).slice(0, MAX_REMINDER_COUNT);
}

async function writeReminders(
  notifications: LocalNotifications,
  reminders: readonly Reminder[],
): Promise<void> {
  const getId = (reminder: Reminder) => REMINDER_ID_PREFIX + reminder.dueDate;
  const expectedIds = new Set(reminders.map(getId));
  for (const id of await notifications.getScheduledIds()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) await notifications.cancel(id);
  }
  for (const reminder of reminders) {
    const { title, body, dueDate } = reminder;
    const fireAt = getReminderTime(dueDate);
    await notifications.schedule({ id: getId(reminder), title, body, data: REMINDER_DATA }, fireAt);
  }
}

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Makes the phone's scheduled vaccination reminders equal `reminders`. Calls run in order. */
export function replaceReminders(
  notifications: LocalNotifications,
  reminders: readonly Reminder[],
): Promise<void> {
  const replacement = lastReplacement.then(() => writeReminders(notifications, reminders));
  lastReplacement = replacement.catch(() => undefined);
  return replacement;
}
