import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components';
import { vaccinations } from '../../../database';
import { useLocalQuery, useRestoreStatus } from '../../../sync';
import { useHeadCount } from '../../farm';
import { hasAnyVaccination } from '../vaccinations/queries';

/** Invites a farmer who has animals but no vaccination to schedule one. */
export function FirstVaccinationCard(): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const restoreStatus = useRestoreStatus();
  const headCount = useHeadCount().data;
  const hasVaccination = useLocalQuery({
    queryKey: ['hasAnyVaccination'],
    tables: [vaccinations],
    queryFn: hasAnyVaccination,
  }).data;
  if (!headCount || hasVaccination !== false || restoreStatus === 'loading') return null;

  return (
    <ListCard>
      <ListRow
        picture="calendar"
        title={t('vaccination.addFirst')}
        subtitle={t('vaccination.addFirstHint')}
        onPress={() => navigation.navigate('VaccinationForm')}
      />
    </ListCard>
  );
}
