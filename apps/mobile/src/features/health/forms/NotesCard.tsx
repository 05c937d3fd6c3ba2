import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard, TextField } from '../../../components';

/** Needs a `FormProvider` whose values include `vetName` and `notes`. */
export function NotesCard({ isForVet = false }: { isForVet?: boolean }): ReactNode {
  const { t } = useTranslation('health');
  const { control } = useFormContext<{ vetName: string; notes: string }>();
  return (
    <FormCard title={t('details.title')}>
      {!isForVet && (
        <TextField
          isOptional
          control={control}
          name="vetName"
          label={t('details.vetName')}
          autoCapitalize="words"
        />
      )}
      <TextField
        isOptional
        multiline
        control={control}
        name="notes"
        label={t(isForVet ? 'details.advice' : 'details.notes')}
        hint={t(isForVet ? 'details.adviceHint' : 'details.notesHint')}
      />
    </FormCard>
  );
}
