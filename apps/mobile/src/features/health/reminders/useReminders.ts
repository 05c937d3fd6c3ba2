import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../i18n';
import { useServices } from '../../../services';
import { useSession } from '../../../session';
import type { CalendarDate } from '../../../text';
import {
  BIRTH_REMINDERS,
  listReminderDays,
  type Reminder,
  type ReminderKind,
  replaceReminders,
  VACCINATION_REMINDERS,
} from './schedule';
import { useReminderSetting } from './useReminderSetting';

const MAX_LINE_COUNT = 4;

interface ReminderText<Entry> {
  getTitle: (dueDate: CalendarDate, fireAt: Date) => string;
  getLine: (entry: Entry) => string;
}

/** Returns null while the entries or the setting are loading. */
function useExpectedReminders<Entry extends { dueDate: CalendarDate }>(
  kind: ReminderKind,
  entries: readonly Entry[] | undefined,
  { getTitle, getLine }: ReminderText<Entry>,
): Reminder[] | null {
  const { t } = useTranslation('health');
  const { clock } = useServices();
  const { status } = useReminderSetting();
  // Renders again at midnight, when a further day fits into the limited number of reminders.
  useToday();

  if (status === undefined || entries === undefined) return null;
  if (status !== 'on') return [];
  return listReminderDays(kind, entries, new Date(clock.getTime())).map((day) => {
    const { dueDate, fireAt } = day;
    const lines = day.entries.slice(0, MAX_LINE_COUNT).map(getLine);
    const hiddenCount = day.entries.length - lines.length;
    if (hiddenCount > 0) lines.push(t('reminder.more', { number: hiddenCount }));
    return {
      dueDate,
      fireAtMs: fireAt.getTime(),
      title: getTitle(dueDate, fireAt),
      body: lines.join('\n'),
    };
  });
}

function useScheduledReminders(kind: ReminderKind, reminders: Reminder[] | null): void {
  const { localNotifications, crashReporter } = useServices();
  const serializedReminders = JSON.stringify(reminders);
  useEffect(() => {
    const expectedReminders = JSON.parse(serializedReminders) as Reminder[] | null;
    if (expectedReminders === null) return;
    replaceReminders(localNotifications, kind, expectedReminders).catch((error: unknown) =>
      crashReporter.recordError(error),
    );
  }, [kind, serializedReminders, localNotifications, crashReporter]);
}

function useOpenTabOnPress(kind: ReminderKind): void {
  const navigation = useNavigation();
  const { localNotifications } = useServices();
  // State, because the press that launched the app arrives before the navigator has mounted.
  const [pressCount, setPressCount] = useState(0);
  useEffect(
    () =>
      localNotifications.onPress(({ type }) => {
        if (type === kind.data.type) setPressCount((count) => count + 1);
      }),
    [kind, localNotifications],
  );
  useEffect(() => {
    if (pressCount > 0) navigation.navigate('Tabs', { screen: kind.tab }, { pop: true });
  }, [kind, pressCount, navigation]);
}

/**
 * Keeps the phone's reminders of `kind` in step with `entries`, the language and the setting.
 * `entries` are ordered by `dueDate`, and those of one day share a reminder.
 */
export function useReminders<Entry extends { dueDate: CalendarDate }>(
  kind: ReminderKind,
  entries: readonly Entry[] | undefined,
  text: ReminderText<Entry>,
): void {
  useScheduledReminders(kind, useExpectedReminders(kind, entries, text));
  useOpenTabOnPress(kind);
}

/** Call it above the signed-in screens: they also unmount when Android closes the activity. */
export function useCancelRemindersOnSignOut(): void {
  const reminders = useSession().status === 'signedOut' ? [] : null;
  useScheduledReminders(VACCINATION_REMINDERS, reminders);
  useScheduledReminders(BIRTH_REMINDERS, reminders);
}
