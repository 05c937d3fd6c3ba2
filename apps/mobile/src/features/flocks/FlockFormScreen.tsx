import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  DateField,
  FormCard,
  FormScreen,
  NumberField,
  Text,
  TextField,
  useToast,
  useZodForm,
} from '../../components';
import { ANIMAL_LIMITS, WEIGHT_RANGE_KG } from '../../database';
import { fieldSchemas, useToday } from '../../i18n';
import { useStore } from '../../sync';
import type { CalendarDate } from '../../text';
import { createFlock, SPECIES, SpeciesField, WeightField } from '../farm';

function createSchema(today: CalendarDate) {
  return z.object({
    name: fieldSchemas.text(ANIMAL_LIMITS.nameLength),
    headCount: fieldSchemas.integer({ min: 1, max: ANIMAL_LIMITS.maxHeadCountChange }),
    species: fieldSchemas.choice(SPECIES),
    countedOn: fieldSchemas.date({ max: today }),
    weightKg: fieldSchemas.optionalDecimal(WEIGHT_RANGE_KG),
  });
}

export function FlockFormScreen(): ReactNode {
  const { t } = useTranslation(['flocks', 'farm']);
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();
  const today = useToday();
  const form = useZodForm(createSchema(today), {
    name: '',
    headCount: '',
    species: 'poultry',
    countedOn: today,
    weightKg: '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={async (flock) => {
        await store.write((writer) => createFlock(writer, flock, today));
        toast.show(t('farm:form.saved', { title: flock.name }));
        navigation.goBack();
      }}
    >
      <Text variant="caption">{t('description')}</Text>
      <FormCard>
        <TextField
          control={control}
          name="name"
          label={t('farm:fields.flockName')}
          placeholder={t('namePlaceholder')}
        />
        <NumberField control={control} name="headCount" label={t('headCount')} isInteger />
        <SpeciesField control={control} name="species" />
        <DateField control={control} name="countedOn" label={t('countedOn')} maxDate={today} />
        <WeightField control={control} name="weightKg" isFlock isOptional />
      </FormCard>
    </FormScreen>
  );
}
