import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useToast, useZodForm } from '../../components';
import { ANIMAL_LIMITS, WEIGHT_RANGE_KG } from '../../database';
import { fieldSchemas, useFormat, useToday } from '../../i18n';
import { useLocalQuery, useStore } from '../../sync';
import {
  type Animal,
  ANIMAL_TABLES,
  getAnimalTitle,
  joinDetails,
  recordWeights,
  useConfirmWeight,
} from '../farm';
import { findAnimalByTag } from '../scanner';
import { findNextAnimal } from './queue';

const schema = z.object({
  tag: fieldSchemas.text(ANIMAL_LIMITS.tagLength),
  weightKg: fieldSchemas.decimal(WEIGHT_RANGE_KG),
});

type Entry = z.output<typeof schema>;

export interface SavedWeighing {
  /** The animal as it was before this weighing. */
  animal: Animal;
  weightKg: number;
}

interface WeighingRoundState {
  form: UseFormReturn<z.input<typeof schema>, unknown, Entry>;
  /** The animal that wears the typed tag. */
  animal: Animal | null | undefined;
  /** Newest first. */
  savedWeighings: SavedWeighing[];
  saveEntry: (entry: Entry) => Promise<void>;
  skipAnimal: () => void;
}

export function useWeighingRound(animals: Animal[]): WeighingRoundState {
  const { t } = useTranslation('weighingMode');
  const today = useToday();
  const format = useFormat();
  const store = useStore();
  const toast = useToast();
  const confirmWeight = useConfirmWeight();
  const [savedWeighings, setSavedWeighings] = useState<SavedWeighing[]>([]);
  const getEmptyEntry = (animal?: Animal) => ({ tag: animal?.tag ?? '', weightKg: '' });
  const form = useZodForm(schema, getEmptyEntry(findNextAnimal(animals, undefined, today)));
  const tag = useWatch({ control: form.control, name: 'tag' });
  const { data: currentAnimal } = useLocalQuery({
    queryKey: ['animalByTag', tag],
    tables: ANIMAL_TABLES,
    queryFn: (db) => findAnimalByTag(db, tag),
    // The list has the suggested animal already, so it shows without a gap.
    placeholderData: animals.find((animal) => animal.tag === tag),
  });

  async function saveEntry({ tag: enteredTag, weightKg }: Entry) {
    const animal = await findAnimalByTag(store.db, enteredTag);
    if (animal?.status !== 'active') {
      form.setError('tag', { message: t(animal ? 'formerAnimal' : 'unknownTag') });
      return;
    }
    const weight = { weightKg, weighedOn: today };
    if (!(await confirmWeight(animal, weight))) return;

    const undo = await store.write((writer) =>
      recordWeights(writer, [{ ...weight, animalId: animal.id }]),
    );
    const saved = { animal, weightKg };
    setSavedWeighings((weighings) => [saved, ...weighings]);
    form.reset(getEmptyEntry(findNextAnimal(animals, animal.id, today)), { keepFieldsRef: true });
    form.setFocus('weightKg');
    toast.show(joinDetails([getAnimalTitle(animal), format.quantity(weightKg, 'kg')]), {
      onUndo: async () => {
        await store.write(undo);
        setSavedWeighings((weighings) => weighings.filter((weighing) => weighing !== saved));
        if (!form.getValues('weightKg')) form.reset(getEmptyEntry(animal));
      },
    });
  }

  return {
    form,
    animal: currentAnimal,
    savedWeighings,
    saveEntry,
    skipAnimal: () => form.reset(getEmptyEntry(findNextAnimal(animals, currentAnimal?.id, today))),
  };
}
