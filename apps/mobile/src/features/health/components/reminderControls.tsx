import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SwitchRow, useToast } from '../../../components';
import { useServices } from '../../../services';
import { useDueBatches } from '../hooks';
import { useReminderSetting } from '../reminders/useReminderSetting';

/** A row for a `ListCard` in the settings. */
export function VaccinationReminderSwitch(): ReactNode {
  const { t } = useTranslation('health');
  const toast = useToast();
  const { status, setEnabled } = useReminderSetting();
  return (
    <SwitchRow
      icon="needle"
      title={t('reminder.setting')}
      subtitle={t(status === 'denied' ? 'reminder.deniedTitle' : 'reminder.settingHint')}
      isOn={status !== 'off'}
      isDisabled={status === undefined}
      onChange={(isOn) => void setEnabled(isOn).catch(toast.showError)}
    />
  );
}

/** Renders nothing unless a vaccination is planned and the phone does not allow its reminder. */
export function ReminderPermissionNotice(): ReactNode {
  const { t } = useTranslation('health');
  const toast = useToast();
  const { links } = useServices();
  const { status, requestPermission } = useReminderSetting();
  const dueBatches = useDueBatches().data;
  if (status !== 'denied' || !dueBatches?.length) return null;

  // After a refusal the system shows no further question, so its settings are the only way.
  async function allowReminders() {
    if ((await requestPermission()) === 'denied') await links.openAppSettings();
  }

  return (
    <Notice
      icon="bell-off-outline"
      title={t('reminder.deniedTitle')}
      message={t('reminder.deniedMessage')}
      onPress={() => void allowReminders().catch(toast.showError)}
    />
  );
}
