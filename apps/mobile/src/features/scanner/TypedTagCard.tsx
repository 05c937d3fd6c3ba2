import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormCard, IconButton, useZodForm } from '../../components';
import { ANIMAL_LIMITS } from '../../database';
import { fieldSchemas } from '../../i18n';
import { TagField } from '../farm';

const schema = z.object({ tag: fieldSchemas.text(ANIMAL_LIMITS.tagLength) });

/** The alternative for a worn barcode or a denied camera. */
export function TypedTagCard({ onSubmit }: { onSubmit: (tag: string) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(schema, { tag: '' });
  const submitForm = () => void form.handleSubmit(({ tag }) => onSubmit(tag))();
  return (
    <FormCard>
      <TagField
        control={form.control}
        name="tag"

        enterKeyHint="search"
        onSubmitEditing={submitForm}
        action={<IconButton icon="magnify" label={t('actions.search')} onPress={submitForm} />}
      />
    </FormCard>
  );
}
