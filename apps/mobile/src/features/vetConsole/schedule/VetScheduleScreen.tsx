import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getOwnScheduleOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Icon, QueryView, Row, Screen, Text } from '../../../components';
import { OfflineStrip } from '../../vets';
import { EmptySchedule } from './EmptySchedule';
import {
  countSlots,
  formatTimeRange,
  getHoursKey,
  groupPeriods,
  type WorkingHours,
} from './periods';
import { useWeekdayLabel } from './useWeekdayLabel';

function HoursCard({ hours }: { hours: WorkingHours }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const getWeekdayLabel = useWeekdayLabel();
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
          <Badge key={weekday} tone="primary" label={getWeekdayLabel(weekday)} />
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
      title={t('schedule.title')}
      strip={<OfflineStrip query={query} />}
      floatingAction={query.data?.length ? addHours : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query} empty={<EmptySchedule />}>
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
