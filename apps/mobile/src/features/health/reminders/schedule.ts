import { set } from 'date-fns/set';

import type { LocalNotification, LocalNotifications } from '../../../services/types';
import { groupBy } from '../../../sync';
import { addCalendarDays, type CalendarDate, toLocalDate } from '../../../text';

const REMINDER_HOUR = 9;

export interface ReminderKind {
  idPrefix: string;
  data: { type: string };
  /** The tab that a press opens. */
  tab: 'Home' | 'Health';
  leadDayCount: number;
  /** iOS keeps 64 scheduled notifications per app, so the kinds' counts add up to less. */
  maxCount: number;
}

/** The morning before leaves time to buy the vaccine or call the vet. */
export const VACCINATION_REMINDERS: ReminderKind = {
  idPrefix: 'vaccination-',
  data: { type: 'vaccinationReminder' },
  tab: 'Health',
  leadDayCount: 1,
  maxCount: 45,
};

/** A week ahead, because a birth can come several days early. */
export const BIRTH_REMINDERS: ReminderKind = {
  idPrefix: 'birth-',
  data: { type: 'birthReminder' },
  tab: 'Home',
  leadDayCount: 7,
  maxCount: 15,
};

export interface ReminderDay<Entry> {
  dueDate: CalendarDate;
  fireAt: Date;
  entries: Entry[];
}

export interface Reminder extends Pick<LocalNotification, 'title' | 'body'> {
  dueDate: CalendarDate;
  fireAtMs: number;
}

/**
 * Returns the morning `leadDayCount` days before `dueDate`, or once that has passed the morning of
 * `dueDate`. Returns null when both are before `now`.
 */
export function getReminderTime(kind: ReminderKind, dueDate: CalendarDate, now: Date): Date | null {
  const times = [addCalendarDays(dueDate, -kind.leadDayCount), dueDate].map((date) =>
    set(toLocalDate(date), { hours: REMINDER_HOUR }),
  );
  return times.find((time) => time > now) ?? null;
}

/** Returns the next days that need a reminder. `entries` are ordered by `dueDate`. */
export function listReminderDays<Entry extends { dueDate: CalendarDate }>(
  kind: ReminderKind,
  entries: readonly Entry[],
  now: Date,
): ReminderDay<Entry>[] {
  return [...groupBy(entries, ({ dueDate }) => dueDate)]
    .flatMap(([dueDate, dayEntries]) => {
      const fireAt = getReminderTime(kind, dueDate, now);
      return fireAt ? [{ dueDate, fireAt, entries: dayEntries }] : [];
    })
    .slice(0, kind.maxCount);
}

async function writeReminders(
  notifications: LocalNotifications,
  kind: ReminderKind,
  reminders: readonly Reminder[],
): Promise<void> {
  const getId = (reminder: Reminder) => kind.idPrefix + reminder.dueDate;
  const expectedIds = new Set(reminders.map(getId));
  for (const id of await notifications.getScheduledIds()) {
    if (id.startsWith(kind.idPrefix) && !expectedIds.has(id)) await notifications.cancel(id);
  }
  for (const reminder of reminders) {
    const { title, body, fireAtMs } = reminder;
    const fireAt = new Date(fireAtMs);
    await notifications.schedule({ id: getId(reminder), title, body, data: kind.data }, fireAt);
  }
}

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Makes the phone's scheduled reminders of `kind` equal `reminders`. Calls run in order. */
export function replaceReminders(
  notifications: LocalNotifications,
  kind: ReminderKind,
  reminders: readonly Reminder[],
): Promise<void> {
  const replacement = lastReplacement.then(() => writeReminders(notifications, kind, reminders));
  lastReplacement = replacement.catch(() => undefined);
  return replacement;
}
