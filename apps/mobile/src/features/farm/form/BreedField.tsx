import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Column, TextField, useField } from '../../../components';
import { animals } from '../../../database';
import { useLocalQuery } from '../../../sync';
import { matchesSearch, normalizeSearchText } from '../../../text';
import { listUsedBreeds } from '../animalQueries';
import type { Species } from '../types';
import type { AnimalDraft, AnimalFormValues } from './animalForm';

const MAX_SUGGESTION_COUNT = 5;

/** Catalogue keys of the breeds kept in Uzbekistan. */
const LOCAL_BREEDS = {
  cattle: [
    'blackPied',
    'redSteppe',
    'local',
    'holstein',
    'simmental',
    'brownSwiss',
    'bushuyev',
    'aulieata',
    'kazakhWhitehead',
    'santaGertrudis',
    'angus',
  ],
  sheep: ['karakul', 'hissar', 'jaidara', 'edilbay'],
  goat: ['local'],
  horse: ['karabair', 'lokai'],
  poultry: ['local'],
  other: [],
} as const satisfies Record<Species, readonly string[]>;

/** The farm's own breeds come first, then the local ones; typing narrows both. */
function useBreedSuggestions(species: Species | null, text: string): string[] {
  const { t } = useTranslation('farm');
  const { data: usedBreeds = [] } = useLocalQuery({
    queryKey: ['usedBreeds', species],
    tables: [animals],
    queryFn: async (db) => (species ? listUsedBreeds(db, species) : []),
  });
  const localBreeds = species ? LOCAL_BREEDS[species].map((key) => t(`breeds.${key}`)) : [];
  const breedsByKey = new Map(
    [...usedBreeds, ...localBreeds].map((breed) => [normalizeSearchText(breed), breed]),
  );
  breedsByKey.delete(normalizeSearchText(text));
  return [...breedsByKey.values()]
    .filter((breed) => matchesSearch(breed, text))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function BreedField({
  control,
}: {
  control: Control<AnimalFormValues, unknown, AnimalDraft>;
}): ReactElement {
  const { t } = useTranslation('farm');
  const { text, setValue } = useField(control, 'breed');
  const suggestions = useBreedSuggestions(useWatch({ control, name: 'species' }), text);

  return (
    <Column gap="xs">
      <TextField
        control={control}
        name="breed"
        label={t('fields.breed')}
        autoCorrect={false}
        isOptional
      />
      {suggestions.length > 0 && (
        <ChipGroup isWrapping label={t('form.breedSuggestions')}>
          {suggestions.map((breed) => (
            <Chip key={breed} label={breed} onPress={() => setValue(breed)} />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
