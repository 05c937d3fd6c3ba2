import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../i18n';
import { useServices } from '../../../services';
import { useSession } from '../../../session';
import { joinDetails } from '../../farm';
import { useDueBatches } from '../hooks';
import { useHealthText } from '../useHealthText';
import { listReminderDays, REMINDER_DATA, type Reminder, replaceReminders } from './schedule';
import { useReminderSetting } from './useReminderSetting';

const MAX_LINE_COUNT = 4;

/** Returns null while the vaccinations or the setting are loading. */
function useExpectedReminders(): Reminder[] | null {
  const { t } = useTranslation('health');
  const { clock } = useServices();
  const { status } = useReminderSetting();
  const { getVaccineName, getCohortName, getHeadCount } = useHealthText();
  const dueBatches = useDueBatches().data;
  // Renders again at midnight, when a further day fits into the limited number of reminders.
  useToday();

  if (status === undefined || dueBatches === undefined) return null;
  if (status !== 'on') return [];
  return listReminderDays(dueBatches, new Date(clock.getTime())).map(({ batches, dueDate }) => {
    const lines = batches
      .slice(0, MAX_LINE_COUNT)
      .map((batch) =>
        joinDetails([getVaccineName(batch), getCohortName(batch), getHeadCount(batch.headCount)]),
      );
    const hiddenCount = batches.length - lines.length;
    if (hiddenCount > 0) lines.push(t('reminder.more', { number: hiddenCount }));
    return { dueDate, title: t('reminder.title'), body: lines.join('\n') };
  });
}

function useScheduledReminders(reminders: Reminder[] | null): void {
  const { localNotifications, crashReporter } = useServices();
  const serializedReminders = JSON.stringify(reminders);
  useEffect(() => {
    const expectedReminders = JSON.parse(serializedReminders) as Reminder[] | null;
    if (expectedReminders === null) return;
    replaceReminders(localNotifications, expectedReminders).catch((error: unknown) =>
      crashReporter.recordError(error),
    );
  }, [serializedReminders, localNotifications, crashReporter]);
}

function useOpenListOnPress(): void {
  const navigation = useNavigation();
  const { localNotifications } = useServices();
  // State, because the press that launched the app arrives before the navigator has mounted.
  const [pressCount, setPressCount] = useState(0);
  useEffect(
    () =>
      localNotifications.onPress(({ type }) => {
        if (type === REMINDER_DATA.type) setPressCount((count) => count + 1);
      }),
    [localNotifications],
  );
  useEffect(() => {
    if (pressCount > 0) navigation.navigate('Tabs', { screen: 'Health' }, { pop: true });
  }, [pressCount, navigation]);
}

/** Keeps the phone's reminders in step with the records, the language and the setting. */
export function useVaccinationReminders(): void {
  useScheduledReminders(useExpectedReminders());
  useOpenListOnPress();
}

/** Call it above the signed-in screens: they also unmount when Android closes the activity. */
export function useCancelRemindersOnSignOut(): void {
  useScheduledReminders(useSession().status === 'signedOut' ? [] : null);
}
