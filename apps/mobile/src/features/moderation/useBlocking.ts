import { useMutation, useQueryClient } from '@tanstack/react-query';
import { blockUser, type ChatUser, unblockUser } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { refetchApiQueries } from '../../realtime';

interface Blocking {
  /** Asks first. */
  block: (user: ChatUser) => Promise<void>;
  unblock: (user: ChatUser) => void;
  isPending: boolean;
}

export function useBlocking(): Blocking {
  const { t } = useTranslation('moderation');
  const toast = useToast();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ user, isBlocked }: { user: ChatUser; isBlocked: boolean }) =>
      (isBlocked ? blockUser : unblockUser)({ path: { id: user.id } }),
    onSuccess: async (_response, { isBlocked }) => {
      await refetchApiQueries(queryClient, ['blockedUsers', 'conversations']);
      toast.show(t(isBlocked ? 'block.done' : 'unblock.done'));
    },
    onError: toast.showError,
  });

  return {
    isPending,
    async block(user) {
      const isConfirmed = await confirm({
        title: t('block.title'),
        message: t('block.message', { name: user.name }),
        confirmLabel: t('block.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        mutate({ user, isBlocked: true });
      }
    },
    unblock: (user) => mutate({ user, isBlocked: false }),
  };
}
