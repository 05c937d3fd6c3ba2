import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnimalPickerField } from '../components/AnimalPicker';
import { useAnimals } from '../hooks';
import type { AnimalFilter } from '../types';
import type { AnimalDraft, AnimalFormValues } from './animalForm';

const PARENT_SEXES = { motherId: 'female', fatherId: 'male' } as const;

interface ParentFieldProps {
  control: Control<AnimalFormValues, unknown, AnimalDraft>;
  name: keyof typeof PARENT_SEXES;
  /** Undefined for a new animal. */
  childId: string | undefined;
}

/** Renders nothing while there is no parent to show or choose. A parent may have left the farm. */
export function ParentField({ control, name, childId }: ParentFieldProps): ReactNode {
  const { t } = useTranslation('farm');
  const { field } = useController({ control, name });
  const species = useWatch({ control, name: 'species' });
  const filter: AnimalFilter = {
    species: species ?? undefined,
    sex: PARENT_SEXES[name],
    status: 'all',
    isFlock: false,
    excludedLineageId: childId,
  };
  const hasCandidates = Boolean(useAnimals({ ...filter, limit: 1 }).data?.length);
  if (field.value === null && (species === null || !hasCandidates)) return null;

  return (
    <AnimalPickerField
      label={t(`fields.${name}`)}
      value={field.value}
      onChange={field.onChange}
      filter={filter}
      isOptional
    />
  );
}
