import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { SlotResponse } from '@yaylov/api-client';
import {
  blockOwnSlotsMutation,
  listOwnSlotsOptions,
  listOwnSlotsQueryKey,
} from '@yaylov/api-client/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SwitchRow,
  Text,
  useToast,
} from '../../../components';
import type { CalendarDate } from '../../../text';
import {
  DayPicker,
  groupSlotsByDate,
  OfflineStrip,
  useBookingText,
  useOpenBookings,
} from '../../vets';

function TakenSlotRow({ slot }: { slot: SlotResponse }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const { getTimeRange, getPeerName } = useBookingText();
  const booking = useOpenBookings('vet').data?.find(({ slotId }) => slotId === slot.id);
  return (
    <ListRow
      title={getTimeRange(slot)}
      subtitle={booking && getPeerName(booking)}
      badge={{ label: t('slots.taken'), tone: 'info' }}
      onPress={booking && (() => navigation.navigate('BookingDetail', { bookingId: booking.id }))}
    />
  );
}

function DaySlots({ slots }: { slots: SlotResponse[] }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const queryClient = useQueryClient();
  const toast = useToast();
  const { getTimeRange } = useBookingText();
  const block = useMutation({
    ...blockOwnSlotsMutation(),
    onError: toast.showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: listOwnSlotsQueryKey() }),
  });
  const setBlocked = (changedSlots: SlotResponse[], isBlocked: boolean) =>
    block.mutate({ body: { slotIds: changedSlots.map(({ id }) => id), isBlocked } });
  const isDayBlocked = slots.every(({ isBlocked }) => isBlocked);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={isDayBlocked ? 'calendar-check-outline' : 'calendar-remove-outline'}
        label={t(isDayBlocked ? 'slots.unblockDay' : 'slots.blockDay')}
        isLoading={block.isPending}
        onPress={() => setBlocked(slots, !isDayBlocked)}
      />
      <ListCard>
        {slots.map((slot) =>
          slot.taken ? (
            <TakenSlotRow key={slot.id} slot={slot} />
          ) : (
            <SwitchRow
              key={slot.id}
              title={getTimeRange(slot)}
              subtitle={t(slot.isBlocked ? 'slots.blocked' : 'slots.free')}
              isOn={!slot.isBlocked}
              onChange={(isOn) => setBlocked([slot], !isOn)}
            />
          ),
        )}
      </ListCard>
      <Text variant="caption" align="center">
        {t('slots.hint')}
      </Text>
    </>
  );
}

/** Exceptions to the weekly schedule: a blocked slot or a day off. */
export function VetSlotsScreen(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const query = useQuery(listOwnSlotsOptions());
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const slotsByDate = groupSlotsByDate(query.data?.items ?? []);
  const dates = [...slotsByDate.keys()];
  const date = dates.find((candidate) => candidate === chosenDate) ?? dates[0];

  return (
    <Screen
      title={t('menu.slots')}
      strip={<OfflineStrip query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() =>
          date === undefined ? (
            <EmptyState
              picture="calendar"
              title={t('schedule.emptyTitle')}
              message={t('schedule.emptyMessage')}
              action={{
                label: t('schedule.add'),
                onPress: () => navigation.navigate('WorkingHoursForm', {}),
              }}
            />
          ) : (
            <>
              <DayPicker dates={dates} value={date} onChange={setChosenDate} />
              <DaySlots slots={slotsByDate.get(date) ?? []} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
