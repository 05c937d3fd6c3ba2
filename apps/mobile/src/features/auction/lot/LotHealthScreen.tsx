import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getLotOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen } from '../../../components';
import { SharedHistoryView } from '../../health';

export function LotHealthScreen({ route }: StaticScreenProps<{ lotId: string }>): ReactNode {
  const { t } = useTranslation('auction');
  const query = useQuery({
    ...getLotOptions({ path: { id: route.params.lotId } }),
    select: (lot) => lot.history,
  });
  return (
    <Screen title={t('health.title')} onRefresh={query.refetch}>
      <QueryView query={query} empty={<EmptyState picture="lock" title={t('health.closed')} />}>
        {(history) => <SharedHistoryView history={history} />}
      </QueryView>
    </Screen>
  );
}
