import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  DateField,
  FieldFrame,
  FormCard,
  FormScreen,
  LoadedScreen,
  Stepper,
  useZodForm,
} from '../../../components';
import { ANIMAL_LIMITS } from '../../../database';
import { fieldSchemas, getErrorMessage, useToday } from '../../../i18n';
import { getTagKey } from '../../../sync';
import type { CalendarDate } from '../../../text';
import {
  type Animal,
  FarmError,
  getAnimalTitle,
  getExactBirthDate,
  LoadedAnimal,
  SEXES,
  SexField,
  suggestTags,
  TagField,
  useSnapshotQuery,
  WeightField,
} from '../../farm';
import { useUndoableWrite } from '../../health';
import { type Birth, recordBirth } from '../writes';

const MAX_YOUNG_COUNT = 12;
const MAX_BIRTH_WEIGHT_KG = 100;

function createSchema(mother: Animal, today: CalendarDate) {
  return z.object({
    birthDate: fieldSchemas.date({ min: getExactBirthDate(mother), max: today }),
    young: z.array(
      z.object({
        tag: fieldSchemas.text(ANIMAL_LIMITS.tagLength),
        sex: z.enum(SEXES),
        weightKg: fieldSchemas.optionalDecimal({
          min: ANIMAL_LIMITS.minWeightKg,
          max: MAX_BIRTH_WEIGHT_KG,
        }),
      }),
    ),
  });
}

function buildNewbornValues(tag = '') {
  return { tag, sex: 'unknown', weightKg: '' } as const;
}

function BirthForm({ mother, suggestedTags }: { mother: Animal; suggestedTags: string[] }) {
  const { t } = useTranslation(['breeding', 'farm']);
  const navigation = useNavigation();
  const today = useToday();
  const write = useUndoableWrite();
  const form = useZodForm(createSchema(mother, today), {
    birthDate: today,
    young: [buildNewbornValues(suggestedTags[0])],
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'young' });

  function changeYoungCount(count: number) {
    if (count < fields.length) return remove(count);
    const usedTags = form.getValues('young').map(({ tag }) => tag);
    const nextTag = suggestedTags.find((tag) => !usedTags.includes(tag));
    append(buildNewbornValues(nextTag), { shouldFocus: false });
  }

  async function submitForm(birth: Birth) {
    const tags = birth.young.map(({ tag }) => tag ?? '');
    try {
      await write(t('birth.saved', { tags: tags.join(', ') }), (writer) =>
        recordBirth(writer, mother, birth, today),
      );
    } catch (error) {
      if (!(error instanceof FarmError)) throw error;
      const index = tags.map(getTagKey).lastIndexOf(getTagKey(error.value));
      const message = getErrorMessage(error);
      return form.setError(`young.${index}.tag`, { message }, { shouldFocus: true });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('birth.title')}
      subtitle={getAnimalTitle(mother)}
      form={form}
      onSubmit={submitForm}
    >
      <FormCard>
        <DateField
          control={control}
          name="birthDate"
          label={t('farm:fields.date')}
          minDate={getExactBirthDate(mother)}
          maxDate={today}
        />
        <FieldFrame label={t('birth.count')}>
          <Stepper
            label={t('birth.count')}
            value={fields.length}
            onChange={changeYoungCount}
            min={1}
            max={MAX_YOUNG_COUNT}
          />
        </FieldFrame>
      </FormCard>
      {fields.map(({ id }, index) => (
        <FormCard
          key={id}
          title={fields.length > 1 ? t('birth.newborn', { number: index + 1 }) : undefined}
        >
          <SexField control={control} name={`young.${index}.sex`} sexes={['female', 'male']} />
          <TagField control={control} name={`young.${index}.tag`} hint={t('birth.tagHint')} />
          <WeightField control={control} name={`young.${index}.weightKg`} isOptional />
        </FormCard>
      ))}
    </FormScreen>
  );
}

export function BirthFormScreen({ route }: StaticScreenProps<{ animalId: string }>): ReactNode {
  const { t } = useTranslation('breeding');
  const tagsQuery = useSnapshotQuery(['suggestedNewbornTags'], (db) =>
    suggestTags(db, MAX_YOUNG_COUNT),
  );
  return (
    <LoadedAnimal title={t('birth.title')} animalId={route.params.animalId}>
      {(mother) => (
        <LoadedScreen title={t('birth.title')} query={tagsQuery}>
          {(tags) => <BirthForm mother={mother} suggestedTags={tags} />}
        </LoadedScreen>
      )}
    </LoadedAnimal>
  );
}
