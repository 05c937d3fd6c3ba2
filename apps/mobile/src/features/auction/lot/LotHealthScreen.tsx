import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getLotOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen } from '../../../components';
import { SharedHistoryView } from '../../health';
import { useLotText } from '../useLotText';

export function LotHealthScreen({ route }: StaticScreenProps<{ lotId: string }>): ReactNode {
  const { t } = useTranslation('auction');
  const { getTitle } = useLotText();
  const query = useQuery(getLotOptions({ path: { id: route.params.lotId } }));
  return (
    <Screen
      title={query.data ? getTitle(query.data.animal) : t('lot.title')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ history }) =>
          history ? (
            <SharedHistoryView history={history} />
          ) : (
            <EmptyState picture="lock" title={t('health.closed')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
