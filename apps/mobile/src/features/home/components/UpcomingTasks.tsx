import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { DueBatchRow, useDueSummary } from '../../health';
import { AppointmentRow, useUpcomingAppointments } from '../../vets';

const MAX_APPOINTMENT_ROW_COUNT = 3;
const MAX_VACCINATION_ROW_COUNT = 5;

/** Vaccinations that are overdue or due within 7 days, and vet visits. Renders nothing when there is no task. */
export function UpcomingTasks(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { batches } = useDueSummary();
  const appointments = useUpcomingAppointments() ?? [];
  if (batches.length === 0 && appointments.length === 0) return null;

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
        {appointments.slice(0, MAX_APPOINTMENT_ROW_COUNT).map((booking) => (
          <AppointmentRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  );
}
