import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { DueBatchRow, useDueSummary } from '../../health';

const MAX_VACCINATION_ROW_COUNT = 5;

/** What is overdue or due within 7 days. Renders nothing when there is no task. */
export function UpcomingTasks(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { batches } = useDueSummary();
  if (batches.length === 0) return null;

  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Health' }),
  };
  return (
    <>
      <SectionLabel
        title={t('upcomingTasks')}
        action={batches.length > MAX_VACCINATION_ROW_COUNT ? seeAllAction : undefined}
      />
      <ListCard>
        {batches.slice(0, MAX_VACCINATION_ROW_COUNT).map((batch) => (
          <DueBatchRow key={batch.firstVaccinationId} batch={batch} />
        ))}
      </ListCard>
    </>
  );
}
