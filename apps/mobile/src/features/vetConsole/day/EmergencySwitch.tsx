import { type OwnVetProfile, setEmergencyAvailability } from '@yaylov/api-client';
import { addHours } from 'date-fns/addHours';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, useActionSheet, useToast } from '../../../components';
import { useFormat, useLocale } from '../../../i18n';
import { useServices } from '../../../services';
import { useServerClock } from '../../../session';
import { isOnDuty, useNow } from '../../vets';
import { useVetProfileMutation } from '../application/hooks';
import { getNextOccurrence } from './dutyEnd';

const DUTY_HOUR_COUNTS = [2, 6, 12, 24];

export function EmergencySwitch({ vet }: { vet: OwnVetProfile }): ReactNode {
  const { t } = useTranslation(['vetConsole', 'common']);
  const { DatePicker } = useServices();
  const locale = useLocale();
  const format = useFormat();
  const toast = useToast();
  const clock = useServerClock();
  const showActionSheet = useActionSheet();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const dutyEnd = isOnDuty(vet, useNow()) ? vet.emergencyUntil : null;
  const save = useVetProfileMutation((until: Date | null) =>
    setEmergencyAvailability({ body: { until: until?.toISOString() ?? null } }),
  );
  const saveDutyEnd = (until: Date | null) => save.mutate(until, { onError: toast.showError });

  async function chooseDutyEnd() {
    const choice = await showActionSheet<number | 'custom'>({
      title: t('emergency.sheetTitle'),
      actions: [
        ...DUTY_HOUR_COUNTS.map((count) => ({
          value: count,
          label: t('common:counts.hours', { count }),
          description: format.dateTime(addHours(clock.now(), count)),
          icon: 'timer-outline' as const,
        })),
        { value: 'custom', label: t('emergency.custom'), icon: 'clock-edit-outline' },
      ],
    });
    if (choice === 'custom') setIsPickingTime(true);
    else if (choice !== null) saveDutyEnd(addHours(clock.now(), choice));
  }

  return (
    <>
      <SwitchRow
        icon="phone-alert"
        tone={dutyEnd ? 'success' : 'danger'}
        title={t('emergency.title')}
        subtitle={
          dutyEnd
            ? t('emergency.on', { time: format.dateTime(dutyEnd).toLowerCase() })
            : t('emergency.off')
        }
        isOn={dutyEnd !== null}
        isDisabled={save.isPending}
        onChange={(isOn) => (isOn ? void chooseDutyEnd() : saveDutyEnd(null))}
      />
      {isPickingTime && (
        <DatePicker
          mode="time"
          value={addHours(clock.now(), 1)}
          locale={locale}
          confirmLabel={t('common:actions.done')}
          cancelLabel={t('common:actions.cancel')}
          onCancel={() => setIsPickingTime(false)}
          onConfirm={(time) => {
            setIsPickingTime(false);
            saveDutyEnd(getNextOccurrence(time, clock.now()));
          }}
        />
      )}
    </>
  );
}
