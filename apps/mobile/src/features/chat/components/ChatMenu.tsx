import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ConversationResponse } from '@yaylov/api-client';
import { closeConversationMutation } from '@yaylov/api-client/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useActionSheet, useConfirm, useToast } from '../../../components';
import { refetchApiQueries } from '../../../realtime';
import { ReportSheet, useBlocking } from '../../moderation';
import { CONVERSATION_QUERY_TAG } from '../queries';

export function ChatMenu({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation(['chat', 'moderation', 'common']);
  const toast = useToast();
  const confirm = useConfirm();
  const openActionSheet = useActionSheet();
  const queryClient = useQueryClient();
  const { block, unblock } = useBlocking();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const close = useMutation({
    ...closeConversationMutation(),
    onSuccess: () => refetchApiQueries(queryClient, [CONVERSATION_QUERY_TAG]),
    onError: toast.showError,
  });
  const { id, peer, subjectType, status, isPeerBlocked } = conversation;

  async function confirmClose(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('close.title'),
      message: t('close.message'),
      confirmLabel: t('close.confirm'),
    });
    if (isConfirmed) {
      close.mutate({ path: { id } });
    }
  }

  async function openMenu(): Promise<void> {
    const canClose = subjectType === 'consultation' && status !== 'closed';
    const closeAction = {
      value: 'close',
      label: t('close.action'),
      icon: 'check-circle-outline',
      tone: 'success',
    } as const;
    const choice = await openActionSheet({
      title: peer.name,
      actions: [
        ...(canClose ? [closeAction] : []),
        {
          value: 'report',
          label: t('moderation:report.action'),
          icon: 'flag-outline',
          tone: 'warning',
        },
        {
          value: isPeerBlocked ? 'unblock' : 'block',
          label: t(isPeerBlocked ? 'moderation:unblock.action' : 'moderation:block.action'),
          icon: 'account-cancel-outline',
          tone: 'danger',
        },
      ],
    });
    if (choice === 'close') await confirmClose();
    if (choice === 'report') setIsReportOpen(true);
    if (choice === 'block') await block(peer);
    if (choice === 'unblock') unblock(peer);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common:actions.more')}
        onPress={() => void openMenu()}
      />
      <ReportSheet
        target={{ type: 'user', id: peer.id }}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
