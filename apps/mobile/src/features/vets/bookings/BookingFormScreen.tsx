import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { listVetSlotsOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, useDial } from '../../../components';
import type { Vet } from '../../../database';
import { VetLoader } from '../directory/VetLoader';
import { useStoredValue } from '../storageHooks';
import { BookingForm, type BookingDefaults } from './BookingForm';

function SlotLoader({ vet, defaults }: { vet: Vet; defaults: BookingDefaults }): ReactNode {
  const { t } = useTranslation('vets');
  const dial = useDial();
  const query = useQuery(listVetSlotsOptions({ path: { id: vet.id } }));
  const farmAddress = useStoredValue('farmAddress');

  if (query.data && farmAddress.isLoaded) {
    return (
      <BookingForm
        vet={vet}
        query={query}
        freeSlots={query.data.items.filter((slot) => !slot.taken)}
        defaults={{ address: farmAddress.value, ...defaults }}
      />
    );
  }
  const callButton = (
    <Button icon="phone" label={t('bookingForm.bookByPhone')} onPress={() => dial(vet.phone)} />
  );
  return (
    <Screen
      title={t('bookingForm.title')}
      subtitle={vet.name}
      footer={(query.isPaused || query.isError) && callButton}
    >
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function BookingFormScreen({
  route,
}: StaticScreenProps<{ vetId: string } & Readonly<BookingDefaults>>): ReactNode {
  const { t } = useTranslation('vets');
  const { vetId, ...defaults } = route.params;
  return (
    <VetLoader vetId={vetId} title={t('bookingForm.title')}>
      {(vet) => <SlotLoader vet={vet} defaults={defaults} />}
    </VetLoader>
  );
}
