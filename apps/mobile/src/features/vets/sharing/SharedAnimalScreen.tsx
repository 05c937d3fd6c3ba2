import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getBookingAnimal, getConsultationAnimal, type SharedAnimal } from '@yaylov/api-client';
import { getBookingAnimalQueryKey, getConsultationAnimalQueryKey } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, KeyValueRow, ListCard, QueryView, Screen } from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';
import { SharedHistoryView } from '../../health';
import { readOrNull } from '../readOrNull';
import { SharedAnimalRow } from './SharedAnimalRow';

export interface SharingSubject {
  type: 'booking' | 'consultation';
  id: string;
}

const ENDPOINTS = {
  booking: { getQueryKey: getBookingAnimalQueryKey, fetchAnimal: getBookingAnimal },
  consultation: { getQueryKey: getConsultationAnimalQueryKey, fetchAnimal: getConsultationAnimal },
};

function AnimalProfile({ animal }: { animal: SharedAnimal }): ReactNode {
  const { t } = useTranslation(['vets', 'flocks', 'weights']);
  const format = useFormat();
  const { birthDate, weightKg, weighedOn } = animal;
  return (
    <ListCard>
      <SharedAnimalRow animal={animal} />
      {animal.isFlock && (
        <KeyValueRow label={t('flocks:total')} value={format.number(animal.headCount)} />
      )}
      <KeyValueRow
        label={t(animal.isBirthDateApproximate ? 'sharing.approximateAge' : 'sharing.age')}
        value={birthDate && format.age(birthDate)}
      />
      <KeyValueRow
        label={t(animal.isWeightEstimated ? 'sharing.estimatedWeight' : 'sharing.weight')}
        value={joinDetails([
          weightKg !== null && format.quantity(weightKg, 'kg'),
          weightKg !== null && animal.isFlock && t('weights:perHead'),
          weighedOn && format.date(weighedOn),
        ])}
      />
    </ListCard>
  );
}

export function SharedAnimalScreen({
  route,
}: StaticScreenProps<Readonly<SharingSubject>>): ReactNode {
  const { t } = useTranslation('vets');
  const { getQueryKey, fetchAnimal } = ENDPOINTS[route.params.type];
  const path = { id: route.params.id };
  const query = useQuery({
    queryKey: getQueryKey({ path }),
    queryFn: ({ signal }) => readOrNull(fetchAnimal({ path, signal })),
    // The history must not stay readable from the cache after the sharing has ended.
    gcTime: 0,
  });
  return (
    <Screen title={t('sharing.history')} onRefresh={query.refetch}>
      <QueryView
        query={query}
        empty={
          <EmptyState
            picture="lock"
            title={t('sharing.endedTitle')}
            message={t('sharing.endedMessage')}
          />
        }
      >
        {({ animal, history }) => (
          <>
            <AnimalProfile animal={animal} />
            <SharedHistoryView history={history} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
