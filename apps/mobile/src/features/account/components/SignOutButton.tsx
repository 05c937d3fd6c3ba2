import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useToast } from '../../../components';
import { useSession } from '../../../session';
import { countUnsentItems, useSyncStatus } from '../../../sync';

/** Asks first, and says how many records exist only on this phone. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const toast = useToast();
  const { signOut } = useSession();
  const unsentCount = countUnsentItems(useSyncStatus());

  async function confirmSignOut() {
    const question =
      unsentCount > 0
        ? {
            title: t('signOut.unsentTitle', { count: unsentCount }),
            message: t('signOut.unsentMessage'),
          }
        : { title: t('signOut.title'), message: t('signOut.message') };
    if (await confirm({ ...question, confirmLabel: t('signOut.confirm'), isDestructive: true })) {
      await signOut();
    }
  }

  return (
    <Button
      variant="dangerOutline"
      icon="logout"
      label={t('signOut.action')}
      onPress={() => void confirmSignOut().catch(toast.showError)}
    />
  );
}
