import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import {
  DateField,
  EmptyState,
  FormCard,
  FormScreen,
  LoadedScreen,
  Notice,
  NumberField,
  QueryView,
  useZodForm,
} from '../../components';
import { ANIMAL_LIMITS } from '../../database';
import { fieldSchemas, useToday } from '../../i18n';
import type { CalendarDate } from '../../text';
import { type Animal, getAnimalTitle } from '../farm';
import { PRODUCT_ICONS, useRestrictedAnimals, useUndoableWrite } from '../health';
import { useDayTotals, useQuantityText, useTargetAnimals } from './hooks';
import { saveDayTotal } from './queries';
import type { DayTotal, YieldProduct, YieldSource } from './rules';
import { YieldHistory } from './YieldHistory';

function createSchema(product: YieldProduct, today: CalendarDate) {
  const createQuantitySchema = product === 'egg' ? fieldSchemas.integer : fieldSchemas.decimal;
  return z.object({
    quantity: createQuantitySchema({ min: 0, max: ANIMAL_LIMITS.maxYieldQuantity }),
    date: fieldSchemas.date({ max: today }),
  });
}

function getSourceName({ targetType }: YieldSource, [animal]: Animal[]): string | undefined {
  if (!animal) return undefined;
  return targetType === 'group' ? (animal.groupName ?? undefined) : getAnimalTitle(animal);
}

interface YieldFormProps {
  source: YieldSource;
  animals: Animal[];
  /** Opens the keyboard at once and closes the screen after the save. */
  isQuickEntry?: boolean;
}

function YieldForm({ source, animals, isQuickEntry }: YieldFormProps) {
  const { t } = useTranslation(['yields', 'farm']);
  const { product } = source;
  const navigation = useNavigation();
  const today = useToday();
  const write = useUndoableWrite();
  const formatQuantity = useQuantityText(product);
  const entriesQuery = useDayTotals(source);
  const emptyValues = { quantity: '', date: today };
  const form = useZodForm(createSchema(product, today), emptyValues);
  const { control } = form;
  const date = useWatch({ control, name: 'date' }) ?? today;
  const animalIds = animals.map(({ id }) => id);
  const restriction = useRestrictedAnimals(animalIds, [product], date).description;
  const savedEntry = entriesQuery.data?.find((entry) => entry.date === date);

  async function submitForm(entry: DayTotal) {
    await write(t('saved', { quantity: formatQuantity(entry.quantity) }), (writer) =>
      saveDayTotal(writer, source, entry),
    );
    if (isQuickEntry) return navigation.goBack();
    form.reset(emptyValues);
    Keyboard.dismiss();
  }

  return (
    <FormScreen
      title={t(`${product}.title`)}
      subtitle={getSourceName(source, animals)}
      form={form}
      onSubmit={submitForm}
    >
      {restriction && (
        <Notice
          isAlert
          tone="warning"
          icon={PRODUCT_ICONS[product]}
          title={t(`${product}.withdrawal`)}
          message={restriction}
        />
      )}
      <FormCard>
        <NumberField
          control={control}
          name="quantity"
          label={t(`${product}.quantity`)}
          unit={t(`${product}.unit`)}
          hint={savedEntry && t('replaces', { quantity: formatQuantity(savedEntry.quantity) })}
          isInteger={product === 'egg'}
          autoFocus={isQuickEntry}
        />
        <DateField control={control} name="date" label={t('farm:fields.date')} maxDate={today} />
      </FormCard>
      <QueryView
        isCompact
        query={entriesQuery}
        empty={<EmptyState isCompact picture={product} title={t('empty')} />}
      >
        {(entries) => <YieldHistory source={source} animalIds={animalIds} entries={entries} />}
      </QueryView>
    </FormScreen>
  );
}

export function YieldScreen({
  route,
}: StaticScreenProps<YieldSource & Pick<YieldFormProps, 'isQuickEntry'>>): ReactNode {
  const { t } = useTranslation('yields');
  const { isQuickEntry, ...source } = route.params;
  return (
    <LoadedScreen title={t(`${source.product}.title`)} query={useTargetAnimals(source)}>
      {(animals) => <YieldForm source={source} animals={animals} isQuickEntry={isQuickEntry} />}
    </LoadedScreen>
  );
}
