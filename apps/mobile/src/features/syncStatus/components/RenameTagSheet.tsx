import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Sheet, Text, TextField, useToast, useZodForm } from '../../../components';
import { type Animal, ANIMAL_LIMITS } from '../../../database';
import { fieldSchemas, getErrorMessage } from '../../../i18n';
import { useStore } from '../../../sync';
import { updateAnimal } from '../../farm';

const schema = z.object({ tag: fieldSchemas.text(ANIMAL_LIMITS.tagLength) });

interface RenameTagProps {
  animal: Animal;
  onClose: () => void;
}

function RenameTagForm({ animal, onClose }: RenameTagProps): ReactNode {
  const { t } = useTranslation(['syncStatus', 'common']);
  const store = useStore();
  const toast = useToast();
  const form = useZodForm(schema, { tag: animal.tag ?? '' });

  const submit = form.handleSubmit(async ({ tag }) => {
    try {
      await store.write((writer) => updateAnimal(writer, animal.id, { tag }));
    } catch (error) {
      form.setError('tag', { message: getErrorMessage(error) });
      return;
    }
    toast.show(t('common:saved'));
    onClose();
  });

  return (
    <>
      <Text color="textSecondary">{t('rename.message')}</Text>
      <TextField
        control={form.control}
        name="tag"
        label={t('rename.label')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common:actions.save')} onPress={() => void submit()} />
    </>
  );
}

export function RenameTagSheet({
  isOpen,
  ...formProps
}: RenameTagProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation('syncStatus');
  return (
    <Sheet isOpen={isOpen} title={t('rename.title')} onClose={formProps.onClose}>
      <RenameTagForm {...formProps} />
    </Sheet>
  );
}
