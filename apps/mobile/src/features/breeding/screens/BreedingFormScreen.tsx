import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoiceField,
  DateField,
  FormCard,
  FormScreen,
  Notice,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { ANIMAL_LIMITS, breedings } from '../../../database';
import { fieldSchemas, i18n, useFormat, useToday } from '../../../i18n';
import { type CalendarDate, countDaysBetween } from '../../../text';
import {
  type Animal,
  AnimalPickerField,
  getAnimalTitle,
  getExactBirthDate,
  LoadedAnimal,
  useHeadCount,
} from '../../farm';
import { BIRTH_REMINDERS, useReminderSetting, useUndoableWrite } from '../../health';
import { getExpectedBirthDate } from '../rules';

const METHODS = breedings.method.enumValues;

function createSchema(animal: Animal, today: CalendarDate) {
  return z
    .object({
      method: fieldSchemas.choice(METHODS),
      bredOn: fieldSchemas.date({ min: getExactBirthDate(animal), max: today }),
      sireId: z.string().nullable(),
      sireName: fieldSchemas.optionalText(ANIMAL_LIMITS.sireNameLength),
      expectedBirthOn: fieldSchemas.optionalDate(),
    })
    .refine(({ bredOn, expectedBirthOn }) => !expectedBirthOn || expectedBirthOn > bredOn, {
      path: ['expectedBirthOn'],
      error: () => i18n.t('breeding:form.birthBeforeBreeding'),
    })
    .transform(({ sireId, sireName, expectedBirthOn, ...fields }) => ({
      ...fields,
      ...(fields.method === 'mating' && sireId ? { sireId } : { sireName }),
      expectedBirthOn: getExpectedBirthDate(animal.species, fields.bredOn) ?? expectedBirthOn,
    }));
}

function BreedingForm({ animal }: { animal: Animal }) {
  const { t } = useTranslation(['breeding', 'farm']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const write = useUndoableWrite();
  const reminderSetting = useReminderSetting();
  const form = useZodForm(createSchema(animal, today), {
    method: 'mating',
    bredOn: today,
    sireId: null,
    sireName: '',
    expectedBirthOn: null,
  });
  const { control } = form;
  const [method, bredOn] = useWatch({ control, name: ['method', 'bredOn'] });
  const { field: sire } = useController({ control, name: 'sireId' });
  const sireFilter = { species: animal.species, sex: 'male', isFlock: false } as const;
  const canPickSire = Boolean(useHeadCount(sireFilter).data) && method === 'mating';
  const expectedDate = getExpectedBirthDate(animal.species, bredOn ?? today);
  const { leadDayCount } = BIRTH_REMINDERS;
  const willRemind =
    reminderSetting.status !== 'off' &&
    expectedDate !== null &&
    countDaysBetween(today, expectedDate) > leadDayCount;

  return (
    <FormScreen
      title={t('form.title')}
      subtitle={getAnimalTitle(animal)}
      form={form}
      onSubmit={async (breeding) => {
        await write(t('form.saved'), async (writer) => {
          const id = await writer.create('breeding', { ...breeding, animalId: animal.id });
          return (undoWriter) => undoWriter.delete('breeding', [id]);
        });
        navigation.goBack();
        reminderSetting.requestPermission().catch(toast.showError);
      }}
    >
      <FormCard>
        <ChoiceField
          control={control}
          name="method"
          label={t('form.method')}
          options={METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        />
        <DateField
          control={control}
          name="bredOn"
          label={t('farm:fields.date')}
          minDate={getExactBirthDate(animal)}
          maxDate={today}
        />
        {expectedDate ? (
          <Notice
            icon="calendar-heart"
            title={t('expectedOn', { date: format.date(expectedDate) })}
            message={willRemind ? t('form.reminderHint', { count: leadDayCount }) : null}
          />
        ) : (
          <DateField
            control={control}
            name="expectedBirthOn"
            label={t('form.expectedBirthOn')}
            minDate={bredOn}
            isOptional
          />
        )}
        {canPickSire && (
          <AnimalPickerField
            label={t('form.sire')}
            value={sire.value}
            onChange={sire.onChange}
            filter={sireFilter}
            isOptional
          />
        )}
        {!(canPickSire && sire.value) && (
          <TextField
            control={control}
            name="sireName"
            label={t(method === 'mating' ? 'form.outsideSire' : 'form.semen')}
            isOptional
          />
        )}
      </FormCard>
    </FormScreen>
  );
}

export function BreedingFormScreen({ route }: StaticScreenProps<{ animalId: string }>): ReactNode {
  const { t } = useTranslation('breeding');
  return (
    <LoadedAnimal title={t('form.title')} animalId={route.params.animalId}>
      {(animal) => <BreedingForm animal={animal} />}
    </LoadedAnimal>
  );
}
