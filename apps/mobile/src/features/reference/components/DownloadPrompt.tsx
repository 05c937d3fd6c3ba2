import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import { EmptyState, ListSkeleton } from '../../../components';
import { useReferenceRefresh } from '../useReferenceRefresh';

/** Replaces a list while the phone has no copy of the reference. */
export function DownloadPrompt({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('reference');
  const isOnline = useIsOnline();
  const refresh = useReferenceRefresh();

  if (refresh.isFetching) return <ListSkeleton />;
  const action = { label: t('download.action'), onPress: () => void refresh.refetch() };
  return (
    <EmptyState
      picture="books"
      title={t('download.title')}
      message={isOnline && refresh.isError ? t('download.failed') : t('download.message')}
      action={isOnline ? action : undefined}
      isCompact={isCompact}
    />
  );
}
