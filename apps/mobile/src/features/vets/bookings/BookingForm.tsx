import { StackActions, useNavigation } from '@react-navigation/native';
import { createBooking, type SlotResponse, type VisitPlace } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorReason } from '../../../api';
import {
  ChoiceField,
  EmptyState,
  FormCard,
  FormScreen,
  Notice,
  Screen,
  Text,
  TextField,
  useField,
  useToast,
  useZodForm,
  useDial,
} from '../../../components';
import type { Vet } from '../../../database';
import { useFormat } from '../../../i18n';
import { createId, useStore } from '../../../sync';
import { joinDetails, useSendAnimal } from '../../farm';
import { OfflineStrip } from '../OfflineStrip';
import { SharedAnimalField } from '../sharing/SharedAnimalField';
import { writeStoredValue } from '../storage';
import type { QueryState } from '../storageHooks';
import { bookingSchema, type BookingValues, VISIT_PLACES } from './bookingSchema';
import { useBookingMutation } from './hooks';
import { SlotPicker } from './SlotPicker';

export interface BookingDefaults {
  animalId?: string;
  reason?: string;
  place?: VisitPlace;
  address?: string;
}

interface BookingFormProps {
  vet: Vet;
  query: QueryState<unknown>;
  freeSlots: SlotResponse[];
  defaults: BookingDefaults;
}

function NoSlots({ vet }: { vet: Vet }): ReactNode {
  const { t } = useTranslation(['vets', 'common']);
  const dial = useDial();
  return (
    <EmptyState
      picture="calendar"
      title={t('bookingForm.noSlotsTitle')}
      message={t('bookingForm.noSlotsMessage')}
      action={{ label: t('common:actions.call'), icon: 'phone', onPress: () => dial(vet.phone) }}
    />
  );
}

export function BookingForm({ vet, query, freeSlots, defaults }: BookingFormProps): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const store = useStore();
  const sendAnimal = useSendAnimal();
  // One id for every attempt, so that a retry after a lost response books nothing twice.
  const [id] = useState(createId);
  const form = useZodForm(bookingSchema, {
    slotId: null,
    animalId: defaults.animalId ?? null,
    reason: defaults.reason ?? '',
    place: defaults.place ?? (defaults.address ? 'farm' : 'clinic'),
    address: defaults.address ?? '',
  });
  const { control } = form;
  const slotField = useField(control, 'slotId');
  const animalField = useField(control, 'animalId');
  const place = useWatch({ control, name: 'place' });
  const request = useBookingMutation((values: BookingValues) =>
    createBooking({ body: { id, ...values } }),
  );

  async function submitBooking(values: BookingValues) {
    const { animalId, address } = values;
    if (address) await store.write(({ db }) => writeStoredValue(db, 'farmAddress', address));
    await sendAnimal(animalId);
    try {
      await request.mutateAsync(values);
    } catch (error) {
      if (getErrorReason(error) !== 'slot_taken') throw error;
      form.setValue('slotId', null);
      return;
    }
    toast.show(t('bookingForm.sent'));
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: id }));
  }

  const screenProps = { title: t('bookingForm.title'), subtitle: vet.name };
  if (freeSlots.length === 0 && !form.formState.isDirty) {
    return (
      <Screen {...screenProps} onRefresh={query.refetch}>
        <NoSlots vet={vet} />
      </Screen>
    );
  }

  const slot = freeSlots.find((freeSlot) => freeSlot.id === slotField.value);
  const isSlotTaken = getErrorReason(request.error) === 'slot_taken' && slotField.value === null;
  const summary = isSlotTaken ? (
    <Notice
      isAlert
      tone="danger"
      title={t('bookingForm.slotTakenTitle')}
      message={t('bookingForm.slotTakenMessage')}
    />
  ) : (
    slot && (
      <Text variant="label" align="center">
        {joinDetails([format.dateTime(slot.start), place && t(`place.${place}`)])}
      </Text>
    )
  );
  return (
    <FormScreen
      {...screenProps}
      strip={<OfflineStrip query={query} />}
      form={form}
      onSubmit={submitBooking}
      submitLabel={t('bookingForm.submit')}
      summary={summary}
    >
      {freeSlots.length === 0 && <NoSlots vet={vet} />}
      <SlotPicker
        freeSlots={freeSlots}
        value={slotField.text || null}
        error={slotField.error && t('bookingForm.slotRequired')}
        onChange={slotField.setValue}
      />
      <FormCard title={t('bookingForm.details')}>
        <ChoiceField
          control={control}
          name="place"
          label={t('bookingForm.place')}
          hint={place === 'clinic' ? joinDetails([vet.clinic, vet.address]) : undefined}
          options={VISIT_PLACES.map((value) => ({ value, label: t(`place.${value}`) }))}
        />
        {place === 'farm' && (
          <TextField
            control={control}
            name="address"
            label={t('bookingForm.address')}
            placeholder={t('bookingForm.addressPlaceholder')}
            autoComplete="street-address"
          />
        )}
        <TextField
          multiline
          control={control}
          name="reason"
          label={t('bookingForm.reason')}
          placeholder={t('bookingForm.reasonPlaceholder')}
        />
        <SharedAnimalField value={animalField.text || null} onChange={animalField.setValue} />
      </FormCard>
    </FormScreen>
  );
}
