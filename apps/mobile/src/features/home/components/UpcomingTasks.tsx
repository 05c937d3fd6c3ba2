import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import { DueBatchRow, useDueSummary } from '../../health';
import { AppointmentRow, useUpcomingAppointments } from '../../vets';

const MAX_APPOINTMENT_ROW_COUNT = 3;
const MAX_VACCINATION_ROW_COUNT = 5;

/** Stands in for the list while every planned vaccination is more than 7 days away. */
function NextVaccinationCard({
  nextDueDate,
  onPress,
}: {
  nextDueDate: CalendarDate;
  onPress: () => void;
}) {
  const { t } = useTranslation('home');
  const format = useFormat();
  return (
    <ListCard>
      <ListRow
        picture="calendar"
        title={t('nextVaccination')}
        subtitle={format.date(nextDueDate)}
        onPress={onPress}
      />
    </ListCard>
  );
}

/** Vaccinations that are overdue or due within 7 days, and vet visits. */
export function UpcomingTasks(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { batches, nextDueDate } = useDueSummary();
  const appointments = useUpcomingAppointments() ?? [];
  const openHealthTab = () => navigation.navigate('Tabs', { screen: 'Health' });
  if (batches.length === 0 && appointments.length === 0) {
    return nextDueDate && <NextVaccinationCard nextDueDate={nextDueDate} onPress={openHealthTab} />;
  }

  const seeAllAction = { label: t('common:actions.seeAll'), onPress: openHealthTab };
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
