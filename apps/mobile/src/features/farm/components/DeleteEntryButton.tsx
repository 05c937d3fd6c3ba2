import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';

interface DeleteEntryButtonProps {
  form: { reset: () => void };
  /** Resolves to whether the entry was deleted. */
  onDelete: () => Promise<boolean>;
}

/** The header action of a form that edits an entry. It closes the form after the deletion. */
export function DeleteEntryButton({ form, onDelete }: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function deleteEntry() {
    // A form with unsaved changes would ask before it closes.
    form.reset();
    if (await onDelete()) navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('actions.delete')}
      onPress={() => void deleteEntry()}
    />
  );
}
