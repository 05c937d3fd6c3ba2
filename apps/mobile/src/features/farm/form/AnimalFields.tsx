import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, FormCard, NumberField, TextField } from '../../../components';
import { useToday } from '../../../i18n';
import { PhotoField } from '../../photos';
import { GroupPickerField } from '../components/GroupPickerField';
import { SEXES } from '../types';
import { useSpeciesOptions } from '../useSpeciesOptions';
import type { AnimalDraft, AnimalFormValues } from './animalForm';
import { BirthFields } from './BirthFields';
import { BreedField } from './BreedField';

interface AnimalFieldsProps {
  form: UseFormReturn<AnimalFormValues, unknown, AnimalDraft>;
  isFlock?: boolean;
  tagHint?: string;
}

export function AnimalFields({ form, isFlock, tagHint }: AnimalFieldsProps): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const today = useToday();
  const { control } = form;
  const { field: group } = useController({ control, name: 'groupId' });

  const speciesOptions = useSpeciesOptions();
  const sexOptions = SEXES.map((sex) => ({ value: sex, label: t(`common:sex.${sex}`) }));

  return (
    <>
      <FormCard>
        {isFlock ? (
          <TextField control={control} name="name" label={t('fields.flockName')} />
        ) : (
          <TextField
            control={control}
            name="tag"
            label={t('fields.tag')}
            hint={tagHint}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        )}
        <ChoiceField
          control={control}
          name="species"
          label={t('fields.species')}
          options={speciesOptions}
          variant="pictures"
        />
        <ChoiceField control={control} name="sex" label={t('fields.sex')} options={sexOptions} />
      </FormCard>
      <FormCard title={t('form.ageSection')}>
        <BirthFields form={form} />
        <NumberField
          control={control}
          name="weightKg"
          label={t(isFlock ? 'fields.flockWeightKg' : 'fields.weightKg')}
          unit={t('common:units.kg')}
          isOptional
        />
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
        <BreedField control={control} />
        <GroupPickerField
          label={t('fields.groupName')}
          value={group.value}
          onChange={group.onChange}
          isOptional
        />
        <DateField
          control={control}
          name="acquiredOn"
          label={t('fields.acquiredOn')}
          hint={t('form.acquiredHint')}
          maxDate={today}
          isOptional
        />
        <TextField control={control} name="notes" label={t('fields.notes')} multiline isOptional />
      </FormCard>
    </>
  );
}
