import type { VetEntry } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  DateField,
  FormCard,
  FormScreen,
  TextField,
  useZodForm,
} from '../../../components';
import { useToday } from '../../../i18n';
import { createId } from '../../../sync';
import type { Animal } from '../../farm';
import { RECORD_APPEARANCE } from '../records/recordTypes';
import { getApplicableProducts } from '../withdrawal/rules';
import { MedicineCards } from './MedicineCards';
import { NotesCard } from './NotesCard';
import {
  createRecordSchema,
  getMedicineFields,
  getRecordValues,
  type RecordOutput,
} from './recordSchema';
import { RepetitionFields } from './RepetitionFields';
import {
  createVaccinationSchema,
  getVaccinationFields,
  getVaccinationValues,
  type VaccinationOutput,
} from './vaccinationSchema';
import { VaccineField } from './VaccineField';

const ENTRY_TYPES = ['treatment', 'vaccination'] as const;

interface HealthEntryFormProps extends Pick<Animal, 'species' | 'sex' | 'isFlock'> {
  subtitle?: string;
  submitLabel?: string;
  /** Sends the entry and navigates. A rejection is shown, and a retry has the same `id`. */
  onSubmit: (entry: VetEntry) => unknown;
}

/** A vet's screen for what they did to another person's animal. */
export function HealthEntryForm(props: HealthEntryFormProps): ReactNode {
  const { species, sex, isFlock, subtitle, submitLabel, onSubmit } = props;
  const { t } = useTranslation(['health', 'common']);
  const today = useToday();
  const [id] = useState(createId);
  const [type, setType] = useState<(typeof ENTRY_TYPES)[number]>('treatment');
  const treatmentForm = useZodForm(
    createRecordSchema(today),
    getRecordValues({ type: 'treatment', date: today }),
  );
  const vaccinationForm = useZodForm(
    createVaccinationSchema(today),
    getVaccinationValues({ dueDate: today, doneDate: today }, today),
  );

  function submitTreatment(output: RecordOutput) {
    const { date, diagnosis, notes } = output;
    const medicine = getMedicineFields(output, species);
    // The owner cannot edit a confirmed record, so an unknown period would never end.
    const unknownProducts = getApplicableProducts({ species, sex }).filter(
      (product) => medicine[`${product}Withdrawal`]?.status === 'unknown',
    );
    for (const product of unknownProducts) {
      treatmentForm.setError(`${product}Withdrawal.days`, { message: t('withdrawal.required') });
    }
    if (diagnosis === null) {
      return treatmentForm.setError('diagnosis', { message: t('common:validation.required') });
    }
    if (unknownProducts.length > 0) return;
    return onSubmit({ id, treatment: { ...medicine, date, diagnosis, notes } });
  }

  function submitVaccination(output: VaccinationOutput) {
    const { vaccine, templateId, boosterAfterDays, repeatIntervalMonths, notes } =
      getVaccinationFields(output);
    const vaccination = { vaccine, templateId, boosterAfterDays, repeatIntervalMonths, notes };
    return onSubmit({ id, vaccination: { ...vaccination, doneDate: output.doneDate } });
  }

  const screenProps = { title: t('record.newTitle'), subtitle, submitLabel };
  const typeChips = (
    <ChipRow
      isWrapping
      label={t('record.type')}
      value={type}
      options={ENTRY_TYPES.map((value) => ({
        value,
        label: t(`type.${value}`),
        icon: RECORD_APPEARANCE[value].icon,
      }))}
      onChange={setType}
    />
  );

  if (type === 'vaccination') {
    return (
      <FormProvider key={type} {...vaccinationForm}>
        <FormScreen {...screenProps} form={vaccinationForm} onSubmit={submitVaccination}>
          {typeChips}
          <FormCard title={t('vaccination.mainCard')}>
            <VaccineField recipients={[{ species }]} suggestsDate={false} />
            <DateField
              control={vaccinationForm.control}
              name="doneDate"
              label={t('vaccination.doneDate')}
              maxDate={today}
            />
            <RepetitionFields />
          </FormCard>
          <NotesCard isForVet />
        </FormScreen>
      </FormProvider>
    );
  }
  const { control } = treatmentForm;
  return (
    <FormProvider key={type} {...treatmentForm}>
      <FormScreen {...screenProps} form={treatmentForm} onSubmit={submitTreatment}>
        {typeChips}
        <FormCard title={t('record.mainCard')}>
          <TextField control={control} name="diagnosis" label={t('record.diagnosis.treatment')} />
          <DateField control={control} name="date" label={t('record.date')} maxDate={today} />
        </FormCard>
        <MedicineCards animal={{ species, sex, isFlock }} />
        <NotesCard isForVet />
      </FormScreen>
    </FormProvider>
  );
}
