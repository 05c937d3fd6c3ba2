import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getOwnScheduleOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  Column,
  EmptyState,
  Icon,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../../components';
import { OfflineStrip } from '../../vets';
import {
  countSlots,
  formatTimeRange,
  getHoursKey,
  groupPeriods,
  type WorkingHours,
} from './periods';

function HoursCard({ hours }: { hours: WorkingHours }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('WorkingHoursForm', { hoursKey: getHoursKey(hours) })}>
      <Row>
        <Column isFlexible gap="xxs">
          <Text variant="title">{formatTimeRange(hours)}</Text>
          <Text variant="caption">
            {t('schedule.slotCount', { count: countSlots(hours), minutes: hours.slotMinutes })}
          </Text>
        </Column>
        <Icon name="pencil-outline" color="primary" />
      </Row>
      <Row isWrapping gap="xs">
        {hours.weekdays.map((weekday) => (
          <Badge key={weekday} tone="primary" label={t(`weekdaysShort.${weekday}`)} />
        ))}
      </Row>
    </Card>
  );
}

export function VetScheduleScreen(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const query = useQuery({
    ...getOwnScheduleOptions(),
    select: ({ periods }) => groupPeriods(periods),
  });
  const addHours = {
    label: t('schedule.add'),
    onPress: () => navigation.navigate('WorkingHoursForm', {}),
  };
  return (
    <Screen
      title={t('menu.schedule')}
      strip={<OfflineStrip query={query} />}
      floatingAction={query.data?.length ? addHours : undefined}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        empty={
          <EmptyState
            picture="calendar"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
            action={addHours}
          />
        }
      >
        {(schedule) => (
          <>
            {schedule.map((hours) => (
              <HoursCard key={getHoursKey(hours)} hours={hours} />
            ))}
            <Text variant="caption" align="center">
              {t('schedule.hint')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
