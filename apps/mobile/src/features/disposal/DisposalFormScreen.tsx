import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoiceField,
  DateField,
  EmptyState,
  FormCard,
  FormScreen,
  LoadedScreen,
  MoneyField,
  Screen,
  Text,
  TextField,
  useZodForm,
} from '../../components';
import { ANIMAL_LIMITS } from '../../database';
import { fieldSchemas, useToday } from '../../i18n';
import type { CalendarDate } from '../../text';
import {
  type Animal,
  DISPOSAL_REASONS,
  disposeAnimals,
  getAnimalTitle,
  getExactBirthDate,
  joinDetails,
  listAnimals,
  sumHeadCounts,
  useSnapshotQuery,
} from '../farm';
import { useUndoableWrite } from '../health';
import { useWithdrawalWarning } from './useWithdrawalWarning';

/** No animal can leave before it was born or bought. */
function getEarliestDate(animals: readonly Animal[]): CalendarDate | undefined {
  return animals
    .flatMap((animal) => animal.acquiredOn ?? getExactBirthDate(animal) ?? [])
    .sort()
    .at(-1);
}

function createSchema(dateLimits: { min?: CalendarDate; max: CalendarDate }) {
  return z.object({
    reason: fieldSchemas.choice(DISPOSAL_REASONS),
    date: fieldSchemas.date(dateLimits),
    totalPriceUzs: fieldSchemas.optionalMoney(),
    cause: fieldSchemas.optionalText(ANIMAL_LIMITS.disposalCauseLength),
  });
}

function DisposalForm({ animals }: { animals: Animal[] }) {
  const { t } = useTranslation(['disposal', 'farm', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const write = useUndoableWrite();
  const [minDate] = useState(() => getEarliestDate(animals));
  const form = useZodForm(createSchema({ min: minDate, max: today }), {
    reason: 'sold',
    date: today,
    totalPriceUzs: '',
    cause: '',
  });
  const { control } = form;
  const [reason, date] = useWatch({ control, name: ['reason', 'date'] });
  const animalIds = animals.map(({ id }) => id);
  const { notice, confirmDisposal } = useWithdrawalWarning(animalIds, reason, date ?? today);

  const headCount = sumHeadCounts(animals);
  const onlyAnimal = animals.length === 1 ? animals[0] : undefined;
  const subject = joinDetails([
    onlyAnimal && getAnimalTitle(onlyAnimal),
    headCount > 1 && t('common:counts.head', { count: headCount }),
  ]);
  const isSale = reason === 'sold';

  return (
    <FormScreen
      title={t('title')}
      subtitle={subject}
      form={form}
      onSubmit={async (values) => {
        if (!(await confirmDisposal())) return;
        const disposal = { ...values, ...(isSale ? { cause: null } : { totalPriceUzs: null }) };
        await write(`${t(`farm:disposalReason.${values.reason}`)}: ${subject}`, (writer) =>
          disposeAnimals(writer, animalIds, disposal),
        );
        navigation.goBack();
      }}
    >
      {notice}
      <FormCard>
        <ChoiceField
          control={control}
          name="reason"
          label={t('reason')}
          options={DISPOSAL_REASONS.map((value) => ({
            value,
            label: t(`farm:disposalReason.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="date"
          label={t('farm:fields.date')}
          minDate={minDate}
          maxDate={today}
        />
        {isSale ? (
          <MoneyField
            control={control}
            name="totalPriceUzs"
            label={t(headCount > 1 ? 'totalPrice' : 'price')}
            isOptional
          />
        ) : (
          <TextField control={control} name="cause" label={t('cause')} isOptional />
        )}
      </FormCard>
      <Text variant="caption">{t(onlyAnimal?.isFlock ? 'flockHint' : 'hint')}</Text>
    </FormScreen>
  );
}

export function DisposalFormScreen({
  route,
}: StaticScreenProps<{ animalIds: readonly string[] }>): ReactNode {
  const { t } = useTranslation('disposal');
  const { animalIds } = route.params;
  const query = useSnapshotQuery(['disposalCandidates', animalIds], (db) =>
    listAnimals(db, { ids: animalIds }),
  );
  return (
    <LoadedScreen title={t('title')} query={query}>
      {(animals) =>
        animals.length > 0 ? (
          <DisposalForm animals={animals} />
        ) : (
          <Screen title={t('title')}>
            <EmptyState picture="paws" title={t('noAnimals')} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
