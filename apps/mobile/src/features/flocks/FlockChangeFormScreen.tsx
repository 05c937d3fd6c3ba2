import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoiceField,
  DateField,
  FormCard,
  FormScreen,
  NumberField,
  useZodForm,
} from '../../components';
import { ANIMAL_LIMITS } from '../../database';
import { fieldSchemas, useToday } from '../../i18n';
import { useWithdrawalWarning } from '../disposal';
import { type Animal, getAnimalTitle, LoadedAnimal, recordFlockChange } from '../farm';
import { useUndoableWrite } from '../health';
import { useFlockChanges } from './useFlockChanges';

const REASONS = {
  addition: ['bought', 'born'],
  loss: ['sold', 'slaughtered', 'died', 'lost'],
} as const;

type ChangeKind = keyof typeof REASONS;

function FlockChangeForm({ flock, kind }: { flock: Animal; kind: ChangeKind }) {
  const { t } = useTranslation(['flocks', 'farm', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const write = useUndoableWrite();
  const minDate = useFlockChanges(flock.id).data?.find(({ reason }) => reason === 'initial')?.date;
  const maxHeadCount = kind === 'loss' ? flock.headCount : ANIMAL_LIMITS.maxHeadCountChange;
  const form = useZodForm(
    z.object({
      reason: fieldSchemas.choice(REASONS[kind]),
      headCount: fieldSchemas.integer({ min: 1, max: maxHeadCount }),
      date: fieldSchemas.date({ min: minDate, max: today }),
    }),
    { reason: null, headCount: '', date: today },
  );
  const { control } = form;
  const [reason, date] = useWatch({ control, name: ['reason', 'date'] });
  const { notice, confirmDisposal } = useWithdrawalWarning([flock.id], reason, date ?? today);
  const formatHeads = (count: number) => t('common:counts.head', { count });

  return (
    <FormScreen
      title={t(`${kind}.title`)}
      subtitle={getAnimalTitle(flock)}
      form={form}
      onSubmit={async (change) => {
        if (!(await confirmDisposal())) return;
        await write(
          `${t(`reasons.${change.reason}`)}: ${formatHeads(change.headCount)}`,
          (writer) => recordFlockChange(writer, { ...change, animalId: flock.id }),
        );
        navigation.goBack();
      }}
    >
      <FormCard>
        <ChoiceField
          control={control}
          name="reason"
          label={t('reason')}
          options={REASONS[kind].map((value) => ({ value, label: t(`reasons.${value}`) }))}
        />
        {notice}
        <NumberField
          control={control}
          name="headCount"
          label={t('headCount')}
          hint={t('currentCount', { heads: formatHeads(flock.headCount) })}
          isInteger
        />
        <DateField
          control={control}
          name="date"
          label={t('farm:fields.date')}
          minDate={minDate}
          maxDate={today}
        />
      </FormCard>
    </FormScreen>
  );
}

export function FlockChangeFormScreen({
  route,
}: StaticScreenProps<{ animalId: string; kind: ChangeKind }>): ReactNode {
  const { t } = useTranslation('flocks');
  const { animalId, kind } = route.params;
  return (
    <LoadedAnimal title={t(`${kind}.title`)} animalId={animalId}>
      {(flock) => <FlockChangeForm flock={flock} kind={kind} />}
    </LoadedAnimal>
  );
}
