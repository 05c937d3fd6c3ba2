import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { StatusStrip } from '../../components';
import type { QueryState } from './storageHooks';

/** Says that the shown data of `query` may be stale. */
export function OfflineStrip({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.isError)) return null;
  return <StatusStrip icon="cloud-off-outline" message={t('states.staleData')} />;
}
