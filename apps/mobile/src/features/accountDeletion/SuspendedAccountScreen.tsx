import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useConfirm, useToast } from '../../components';
import { useProfileRefresh, useSession } from '../../session';
import { OperatorCard } from '../privacy';

/** Shown instead of the app to a suspended account, until a profile refresh succeeds. */
export function SuspendedAccountScreen(): ReactNode {
  const { t } = useTranslation(['accountDeletion', 'account']);
  const confirm = useConfirm();
  const toast = useToast();
  const { profile, requestDeletion, signOut } = useSession();
  const deletion = useMutation({ mutationFn: requestDeletion, onError: toast.showError });
  useProfileRefresh();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('confirm.title'),
      message: t('suspended.confirmMessage'),
      confirmLabel: t('confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const footer = (
    <>
      <Button
        variant="outline"
        label={t('account:signOut.action')}
        onPress={() => void signOut().catch(toast.showError)}
      />
      <Button
        variant="dangerOutline"
        label={t('title')}
        isLoading={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );

  return (
    <Screen
      title={t('suspended.screenTitle')}
      subtitle={profile?.email ?? undefined}
      footer={footer}
    >
      <EmptyState
        isCompact
        picture="lock"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      <OperatorCard />
    </Screen>
  );
}
