import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, FormCard, FormScreen, useZodForm } from '../../../components';
import type { Vaccination } from '../../../database';
import { useFormat, useToday } from '../../../i18n';
import { useServices } from '../../../services';
import { getReminderTime, VACCINATION_REMINDERS } from '../reminders/schedule';
import { useReminderSetting } from '../reminders/useReminderSetting';
import { suggestDueDate } from '../vaccinations/rules';
import type { VaccinationFields } from '../vaccinations/writes';
import { NotesCard } from './NotesCard';
import { RepetitionFields } from './RepetitionFields';
import {
  createVaccinationSchema,
  getVaccinationFields,
  getVaccinationValues,
  type VaccinationOutput,
} from './vaccinationSchema';
import { type Recipient, VaccineField } from './VaccineField';

interface VaccinationFormProps {
  subtitle?: string;
  recipients: readonly Recipient[];
  /** The vaccination to edit. */
  vaccination?: Vaccination;
  /** Shown above the vaccine, to choose the recipients. */
  recipientField?: ReactNode;
  /** Resolves to false when nothing was saved and the form stays open. */
  onSave: (fields: Required<VaccinationFields>) => Promise<boolean>;
}

export function VaccinationForm(props: VaccinationFormProps): ReactNode {
  const { subtitle, recipients, vaccination, recipientField, onSave } = props;
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { clock, crashReporter } = useServices();
  const reminderSetting = useReminderSetting();
  const form = useZodForm(
    createVaccinationSchema(today),
    getVaccinationValues(vaccination ?? { dueDate: suggestDueDate(today) }, today),
  );
  const { control } = form;
  const [isDone, dueDate] = useWatch({ control, name: ['isDone', 'dueDate'] });

  function getReminderHint() {
    if (dueDate === null || reminderSetting.status === 'off') return undefined;
    const fireAt = getReminderTime(VACCINATION_REMINDERS, dueDate, new Date(clock.getTime()));
    return fireAt ? t('reminder.hint', { time: format.dateTime(fireAt) }) : undefined;
  }

  async function saveVaccination(output: VaccinationOutput) {
    const fields = getVaccinationFields(output);
    if (!(await onSave(fields))) return;
    navigation.goBack();
    if (!fields.doneDate || fields.repeatIntervalMonths || fields.boosterAfterDays) {
      reminderSetting
        .requestPermission()
        .catch((error: unknown) => crashReporter.recordError(error));
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(vaccination ? 'vaccination.editTitle' : 'vaccination.newTitle')}
        subtitle={subtitle}
        form={form}
        onSubmit={saveVaccination}
      >
        <FormCard title={t('vaccination.mainCard')}>
          {recipientField}
          <VaccineField recipients={recipients} suggestsDate={!vaccination} />
        </FormCard>
        <FormCard title={t('vaccination.dateCard')}>
          <ChoiceField
            isLabelHidden
            control={control}
            name="isDone"
            label={t('vaccination.status')}
            options={[
              { value: false, label: t('vaccination.plan') },
              { value: true, label: t('vaccination.alreadyDone') },
            ]}
          />
          {isDone ? (
            <DateField
              key="doneDate"
              control={control}
              name="doneDate"
              label={t('vaccination.doneDate')}
              maxDate={today}
            />
          ) : (
            <DateField
              key="dueDate"
              control={control}
              name="dueDate"
              label={t('vaccination.dueDate')}
              hint={getReminderHint()}
            />
          )}
          <RepetitionFields />
        </FormCard>
        <NotesCard />
      </FormScreen>
    </FormProvider>
  );
}
