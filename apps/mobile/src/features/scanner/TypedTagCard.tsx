import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormCard, IconButton, TextField, useZodForm } from '../../components';
import { ANIMAL_LIMITS } from '../../database';
import { fieldSchemas } from '../../i18n';

const schema = z.object({ tag: fieldSchemas.text(ANIMAL_LIMITS.tagLength) });

/** The alternative for a worn barcode or a denied camera. */
export function TypedTagCard({ onSubmit }: { onSubmit: (tag: string) => void }): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const form = useZodForm(schema, { tag: '' });
  const submitForm = () => void form.handleSubmit(({ tag }) => onSubmit(tag))();
  return (
    <FormCard>
      <TextField
        control={form.control}
        name="tag"
        label={t('fields.tag')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={submitForm}
        action={
          <IconButton icon="magnify" label={t('common:actions.search')} onPress={submitForm} />
        }
      />
    </FormCard>
  );
}
