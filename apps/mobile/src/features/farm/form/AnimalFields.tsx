import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard, TextField } from '../../../components';
import { PhotoField } from '../../photos';
import type { Animal } from '../types';
import type { AnimalDraft, AnimalFormValues } from './animalForm';
import { BirthFields } from './BirthFields';
import { BreedField } from './BreedField';
import {
  AcquiredOnField,
  GroupField,
  SexField,
  SpeciesField,
  TagField,
  WeightField,
} from './fields';
import { ParentField } from './ParentField';

interface AnimalFieldsProps {
  form: UseFormReturn<AnimalFormValues, unknown, AnimalDraft>;
  /** Undefined for a new animal. */
  animal?: Pick<Animal, 'id' | 'isFlock'>;
  tagHint?: string;
}

export function AnimalFields({ form, animal, tagHint }: AnimalFieldsProps): ReactElement {
  const { t } = useTranslation('farm');
  const { control } = form;
  const species = useWatch({ control, name: 'species' });
  const isFlock = animal?.isFlock ?? false;

  return (
    <>
      <FormCard>
        {isFlock ? (
          <TextField control={control} name="name" label={t('fields.flockName')} />
        ) : (
          <TagField control={control} name="tag" hint={tagHint} />
        )}
        <SpeciesField control={control} name="species" />
        <SexField control={control} name="sex" />
      </FormCard>
      <FormCard title={t('form.ageSection')}>
        <BirthFields form={form} />
        <WeightField control={control} name="weightKg" isFlock={isFlock} isOptional />
      </FormCard>
      <FormCard title={t('form.detailsSection')}>
        <PhotoField form={form} name="photoId" label={t('fields.photo')} isOptional />
        {!isFlock && (
          <TextField
            control={control}
            name="name"
            label={t('fields.name')}
            autoCorrect={false}
            isOptional
          />
        )}
        <BreedField control={control} name="breed" species={species} />
        <GroupField control={control} name="groupId" />
        {!isFlock && (
          <>
            <ParentField control={control} name="motherId" childId={animal?.id} />
            <ParentField control={control} name="fatherId" childId={animal?.id} />
          </>
        )}
        <AcquiredOnField control={control} name="acquiredOn" />
        <TextField control={control} name="notes" label={t('fields.notes')} multiline isOptional />
      </FormCard>
    </>
  );
}
