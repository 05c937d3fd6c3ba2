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
  LoadedScreen,
  NumberField,
  useZodForm,
} from '../../components';
import { type FlockChange, flockChanges } from '../../database';
import { fieldSchemas, useToday } from '../../i18n';
import { useWithdrawalWarning } from '../disposal';
import {
  type Animal,
  DeleteEntryButton,
  getAnimalTitle,
  listFlockChanges,
  LoadedAnimal,
  recordFlockChange,
  updateFlockChange,
  useSnapshotQuery,
} from '../farm';
import { useDeleteRows, useUndoableWrite } from '../health';
import { type ChangeKind, getFlockChangeLimits } from './flockChangeLimits';

const REASONS = {
  addition: ['bought', 'born'],
  loss: ['sold', 'slaughtered', 'died', 'lost'],
} as const;

interface FlockChangeFormProps {
  flock: Animal;
  kind: ChangeKind;
  /** Undefined for a new change. */
  editedChange: FlockChange | undefined;
  otherChanges: FlockChange[];
}

function FlockChangeForm({ flock, kind, editedChange, otherChanges }: FlockChangeFormProps) {
  const { t } = useTranslation(['flocks', 'farm', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const write = useUndoableWrite();
  const deleteRows = useDeleteRows();
  const isFirstCount = editedChange?.reason === 'initial';
  const limits = getFlockChangeLimits(kind, otherChanges, isFirstCount, today);
  const form = useZodForm(
    z.object({
      reason: fieldSchemas.choice(flockChanges.reason.enumValues),
      headCount: fieldSchemas.integer(limits.headCount),
      date: fieldSchemas.date(limits.date),
    }),
    {
      reason: editedChange?.reason ?? null,
      headCount: editedChange ? String(Math.abs(editedChange.headCountChange)) : '',
      date: editedChange?.date ?? today,
    },
  );
  const { control } = form;
  const [reason, date] = useWatch({ control, name: ['reason', 'date'] });
  const { notice, confirmDisposal } = useWithdrawalWarning([flock.id], reason, date ?? today);
  const formatHeads = (count: number) => t('common:counts.head', { count });

  return (
    <FormScreen
      title={t(isFirstCount ? 'reasons.initial' : `${kind}.title`)}
      subtitle={getAnimalTitle(flock)}
      actions={
        editedChange && (
          <DeleteEntryButton
            form={form}
            onDelete={() => deleteRows('flockChange', [editedChange.id])}
          />
        )
      }
      form={form}
      onSubmit={async (values) => {
        if (!(await confirmDisposal())) return;
        const change = { ...values, animalId: flock.id };
        await write(
          `${t(`reasons.${change.reason}`)}: ${formatHeads(change.headCount)}`,
          (writer) =>
            editedChange
              ? updateFlockChange(writer, editedChange, change)
              : recordFlockChange(writer, change),
        );
        navigation.goBack();
      }}
    >
      <FormCard>
        {!isFirstCount && (
          <ChoiceField
            control={control}
            name="reason"
            label={t('reason')}
            options={REASONS[kind].map((value) => ({ value, label: t(`reasons.${value}`) }))}
          />
        )}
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
          minDate={limits.date.min}
          maxDate={limits.date.max}
        />
      </FormCard>
    </FormScreen>
  );
}

/** Edits the change `changeId`, or adds one. */
export function FlockChangeFormScreen({
  route,
}: StaticScreenProps<{ animalId: string; kind: ChangeKind; changeId?: string }>): ReactNode {
  const { t } = useTranslation('flocks');
  const { animalId, kind, changeId } = route.params;
  const title = t(`${kind}.title`);
  const query = useSnapshotQuery(['flockChangeForm', animalId], (db) =>
    listFlockChanges(db, animalId),
  );

  return (
    <LoadedAnimal title={title} animalId={animalId}>
      {(flock) => (
        <LoadedScreen title={title} query={query}>
          {(changes) => (
            <FlockChangeForm
              flock={flock}
              kind={kind}
              editedChange={changes.find(({ id }) => id === changeId)}
              otherChanges={changes.filter(({ id }) => id !== changeId)}
            />
          )}
        </LoadedScreen>
      )}
    </LoadedAnimal>
  );
}
