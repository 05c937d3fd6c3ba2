import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Sheet, TextField, useZodForm } from '../../../components';
import { ANIMAL_LIMITS } from '../../../database';
import { fieldSchemas, getErrorMessage } from '../../../i18n';
import { useLocalMutation } from '../../../sync';
import { saveGroup } from '../groupQueries';
import type { AnimalGroup } from '../types';

const schema = z.object({ name: fieldSchemas.text(ANIMAL_LIMITS.groupNameLength) });

interface GroupNameSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The group to rename; without it a group is created. */
  group?: AnimalGroup;
  onSaved?: (groupId: string) => void;
}

function GroupNameForm({ group, onClose, onSaved }: Omit<GroupNameSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['farm', 'common']);
  const form = useZodForm(schema, { name: group?.name ?? '' });
  const save = useLocalMutation((writer, name: string) => saveGroup(writer, name, group?.id), {
    onError: (error) => form.setError('name', { message: getErrorMessage(error) }),
    onSuccess: (groupId) => {
      onClose();
      onSaved?.(groupId);
    },
  });
  const submitForm = () => void form.handleSubmit(({ name }) => save.mutate(name))();

  return (
    <>
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common:actions.save')} isLoading={save.isPending} onPress={submitForm} />
    </>
  );
}

export function GroupNameSheet({ isOpen, ...formProps }: GroupNameSheetProps): ReactElement {
  const { t } = useTranslation('farm');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={formProps.group ? t('groups.rename') : t('groups.new')}
    >
      <GroupNameForm {...formProps} />
    </Sheet>
  );
}
