import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, Screen, useToast } from '../../components';
import { getErrorMessage, useFormat } from '../../i18n';
import { useSession } from '../../session';

/** Shown instead of the app to an account that awaits deletion. */
export function PendingDeletionScreen({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation('accountDeletion');
  const format = useFormat();
  const toast = useToast();
  const { profile, cancelDeletion, signOut } = useSession();
  const cancellation = useMutation({
    mutationFn: cancelDeletion,
    onSuccess: () => toast.show(t('pending.cancelled')),
  });

  const footer = (
    <>
      {cancellation.isError && (
        <Notice
          isAlert
          tone="danger"
          title={t('pending.failed')}
          message={getErrorMessage(cancellation.error)}
        />
      )}
      <Button
        label={t('pending.cancel')}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      <Button
        variant="outline"
        label={t('pending.signOut')}
        onPress={() => void signOut().catch(toast.showError)}
      />
    </>
  );

  return (
    <Screen title={t('screenTitle')} subtitle={profile?.email ?? undefined} footer={footer}>
      <EmptyState
        picture="calendar"
        title={t('pending.title', { date: format.date(dueAt) })}
        message={t('pending.message')}
      />
    </Screen>
  );
}
