import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateField,
  FormCard,
  FormScreen,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { HEALTH_RECORD_TYPES, type HealthRecord, type HealthRecordType } from '../../../database';
import { useToday } from '../../../i18n';
import { useStore } from '../../../sync';
import { type Animal, getAnimalTitle } from '../../farm';
import { useUndoableWrite } from '../undoableWrites';
import { pickChangedFields } from '../pickChangedFields';
import { RECORD_APPEARANCE } from '../records/recordTypes';
import { MedicineCards } from './MedicineCards';
import { NotesCard } from './NotesCard';
import {
  createRecordSchema,
  getMedicineFields,
  getRecordValues,
  type MedicineFields,
  type RecordOutput,
} from './recordSchema';
import { useRevalidation } from './useRevalidation';

interface RecordFormProps {
  animal: Animal;
  /** The record to edit. */
  record?: HealthRecord;
  initialType?: HealthRecordType;
}

export function RecordForm({
  animal,
  record,
  initialType = 'illness',
}: RecordFormProps): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const store = useStore();
  const toast = useToast();
  const writeWithUndo = useUndoableWrite();
  const [openedRecord] = useState(record);
  const form = useZodForm(
    createRecordSchema(today),
    getRecordValues(record ?? { type: initialType, date: today }),
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' }) ?? initialType;
  useRevalidation(form);

  async function saveRecord(output: RecordOutput) {
    const { type, date, diagnosis, vetName, notes } = output;
    const fields = { type, date, diagnosis, vetName, notes };
    const medicine = getMedicineFields(output, animal.species);
    if (openedRecord) {
      // The medicine's fields make sense only together, so one change saves them all.
      const medicineChanges = pickChangedFields<MedicineFields>(openedRecord, medicine);
      const changes = {
        ...pickChangedFields<typeof fields>(openedRecord, fields),
        ...(Object.keys(medicineChanges).length > 0 ? medicine : {}),
      };
      await store.write((writer) => writer.update('healthRecord', openedRecord.id, changes));
      toast.show(t('common:saved'));
    } else {
      await writeWithUndo(t('record.saved'), async (writer) => {
        const newRecord = { ...fields, ...medicine, animalId: animal.id };
        const recordId = await writer.create('healthRecord', newRecord);
        return (undoWriter) => undoWriter.delete('healthRecord', [recordId]);
      });
    }
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(record ? 'record.editTitle' : 'record.newTitle')}
        subtitle={getAnimalTitle(animal)}
        form={form}
        onSubmit={saveRecord}
      >
        <FormCard title={t('record.mainCard')}>
          <ChoiceField
            control={control}
            name="type"
            label={t('record.type')}
            options={HEALTH_RECORD_TYPES.map((value) => ({
              value,
              label: t(`type.${value}`),
              icon: RECORD_APPEARANCE[value].icon,
            }))}
          />
          <TextField
            control={control}
            name="diagnosis"
            label={t(`record.diagnosis.${type}`)}
            placeholder={t(`record.diagnosisPlaceholder.${type}`)}
          />
          <DateField control={control} name="date" label={t('record.date')} maxDate={today} />
        </FormCard>
        <MedicineCards animal={animal} />
        <NotesCard />
      </FormScreen>
    </FormProvider>
  );
}
