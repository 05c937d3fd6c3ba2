import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useSession } from '../../session';
import { countUnsentItems, readSyncCounts, useStore, useSyncEngine } from '../../sync';

/** Syncs, asks for confirmation, and requests the deletion. */
export function useDeletionRequest(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('accountDeletion');
  const confirm = useConfirm();
  const { db } = useStore();
  const { syncNow } = useSyncEngine();
  const { requestDeletion } = useSession();

  return useMutation({
    mutationFn: async () => {
      // A failed sync does not prevent the deletion: the question names what stayed unsent.
      await syncNow().catch(() => undefined);
      const unsentCount = countUnsentItems(await readSyncCounts(db));
      const isConfirmed = await confirm({
        title: t('confirm.title'),
        message:
          unsentCount > 0
            ? t('confirm.unsentMessage', { count: unsentCount })
            : t('confirm.message'),
        confirmLabel: t('confirm.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await requestDeletion();
      }
    },
  });
}
