import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, QueryView, Screen, useToast } from '../../../components';
import { animals, rejections } from '../../../database';
import { useLocalMutation, useLocalQuery, useSyncEngine, useSyncStatus } from '../../../sync';
import { ProblemCard } from '../components/ProblemCard';
import { SyncDetails, SyncSummary } from '../components/SyncSummary';
import { dismissRejectedPhotos, listProblems } from '../problems';

function RejectedPhotosNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('syncStatus');
  const dismiss = useLocalMutation((writer) => dismissRejectedPhotos(writer.db));
  return (
    <Notice tone="danger" title={t('photos.title', { count })} message={t('photos.message')}>
      <Button
        isCompact
        variant="text"
        label={t('photos.dismiss')}
        onPress={() => dismiss.mutate()}
      />
    </Notice>
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const toast = useToast();
  const status = useSyncStatus();
  const { syncNow } = useSyncEngine();
  const sync = useMutation({ mutationFn: syncNow, onError: (error) => toast.showError(error) });
  const problemsQuery = useLocalQuery({
    queryKey: ['syncProblems'],
    tables: [rejections, animals],
    queryFn: listProblems,
  });

  const syncButton = (
    <Button
      icon="sync"
      variant="secondary"
      label={t('syncNow')}
      isLoading={sync.isPending}
      onPress={() => sync.mutate()}
    />
  );

  return (
    <Screen title={t('title')}>
      <QueryView query={problemsQuery}>
        {(problems) => (
          <>
            <SyncSummary status={status} />
            {problems.map((problem) => (
              <ProblemCard key={problem.id} problem={problem} />
            ))}
            {status.rejectedPhotoCount > 0 && (
              <RejectedPhotosNotice count={status.rejectedPhotoCount} />
            )}
            <SyncDetails status={status} />
            {syncButton}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
