import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/dialogs';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Evaluated at the moment of leaving; true lets the screen close without a question. */
  canLeave?: () => boolean;
}

/** Asks before the back arrow, gesture or button closes a screen that has changes. */
export function UnsavedChangesGuard({ hasChanges, canLeave }: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, ({ data }) => {
    if (canLeave?.()) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return null;
}
