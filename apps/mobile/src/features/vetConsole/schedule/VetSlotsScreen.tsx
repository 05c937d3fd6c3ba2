import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { SlotResponse } from '@yaylov/api-client';
import {
  blockOwnSlotsMutation,
  listOwnSlotsOptions,
  listOwnSlotsQueryKey,
} from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SwitchRow,
  Text,
  useToast,
} from '../../../components';
import { DayPicker, OfflineStrip, useBookingText, useOpenBookings, useSlotDay } from '../../vets';
import { EmptySchedule } from './EmptySchedule';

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

function DaySlots({ savedSlots }: { savedSlots: SlotResponse[] }): ReactNode {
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
  // A switch moves at once, without waiting for a slow connection.
  const pendingChange = block.isPending ? block.variables.body : null;
  const slots = savedSlots.map((slot) =>
    pendingChange?.slotIds.includes(slot.id)
      ? { ...slot, isBlocked: pendingChange.isBlocked }
      : slot,
  );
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
  const query = useQuery(listOwnSlotsOptions());
  const { dates, date, daySlots, setDate } = useSlotDay(query.data?.items ?? []);

  return (
    <Screen
      title={t('slots.title')}
      strip={<OfflineStrip query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() =>
          date === undefined ? (
            <EmptySchedule />
          ) : (
            <>
              <DayPicker dates={dates} value={date} onChange={setDate} />
              <DaySlots savedSlots={daySlots} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
