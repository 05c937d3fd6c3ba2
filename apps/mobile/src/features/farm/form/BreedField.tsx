import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SuggestionField, useField } from '../../../components';
import { animals } from '../../../database';
import { useLocalQuery } from '../../../sync';
import { normalizeSearchText } from '../../../text';
import { listUsedBreeds } from '../animalQueries';
import type { Species } from '../types';
import type { BoundFieldProps } from './fields';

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

/** The farm's own breeds come first, then the local ones. */
function useBreeds(species: Species | null): string[] {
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
  return [...breedsByKey.values()];
}

export function BreedField<Values extends FieldValues, Output>({
  control,
  name,
  species,
}: BoundFieldProps<Values, Output> & { species: Species | null }): ReactElement {
  const { t } = useTranslation('farm');
  const { text: breed } = useField(control, name);
  const breeds = useBreeds(species);

  return (
    <SuggestionField
      control={control}
      name={name}
      label={t('fields.breed')}
      listLabel={t('form.chooseBreed')}
      options={breeds.map((label) => ({ value: label, label }))}
      hasSelection={breeds.includes(breed)}
      isOptional
    />
  );
}
