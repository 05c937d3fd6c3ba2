import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListCard,
  ListSkeleton,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { vets } from '../../../database';
import { useFormat } from '../../../i18n';
import { useLocalQuery } from '../../../sync';
import { joinDetails } from '../../farm';
import { useDirectoryRefresh, useViewer } from '../directory/hooks';
import { listEmergencyVets } from '../directory/queries';
import { isOnDuty, type RankedVet } from '../directory/ranking';
import { useVetSummary } from '../directory/useVetSummary';
import { useStoredValue } from '../storageHooks';
import { useNow } from '../useNow';
import { CallRow } from './CallRow';
import { useOwnVetContact } from './ownVetContact';

function VetSection({ title, rankedVets }: { title: string; rankedVets: RankedVet[] }): ReactNode {
  const getSummary = useVetSummary();
  if (rankedVets.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <ListCard>
        {rankedVets.map((rankedVet) => (
          <CallRow
            key={rankedVet.vet.id}
            name={rankedVet.vet.name}
            phone={rankedVet.vet.phone}
            summary={getSummary(rankedVet)}
          />
        ))}
      </ListCard>
    </>
  );
}

function EmergencyContacts(): ReactNode {
  const { t } = useTranslation(['vets', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const getSummary = useVetSummary();
  const { contact, isLoaded } = useOwnVetContact();
  const lastPosition = useStoredValue('lastPosition');
  const viewer = useViewer(lastPosition.value ?? null);
  const ownVetId = contact?.vetId ?? null;
  const { data } = useLocalQuery({
    queryKey: ['vets', 'emergency', viewer, ownVetId, Math.floor(now / millisecondsInMinute)],
    tables: [vets],
    queryFn: (db) => listEmergencyVets(db, viewer, ownVetId, new Date(now)),
    // Until then the rows would change their order under the user's finger.
    enabled: isLoaded && lastPosition.isLoaded,
    placeholderData: keepPreviousData,
  });
  const refreshedAt = useStoredValue('directoryState').value?.refreshedAt;
  const editContact = () => navigation.navigate('OwnVetForm');

  if (!data) return <ListSkeleton />;
  const { ownVet: listedOwnVet, onDuty, others } = data;
  if (onDuty.length === 0 && others.length === 0 && !contact) {
    return (
      <EmptyState
        picture="stethoscope"
        title={t('emergency.emptyTitle')}
        message={t('emergency.emptyMessage')}
        action={{ label: t('emergency.addOwnVet'), icon: 'phone-plus', onPress: editContact }}
      />
    );
  }

  // The directory has the current number of a vet who was saved from it.
  const ownVet = listedOwnVet?.vet ?? contact;
  const ownVetSummary =
    listedOwnVet &&
    joinDetails([isOnDuty(listedOwnVet.vet, now) && t('onDuty'), getSummary(listedOwnVet)]);
  return (
    <>
      {ownVet && (
        <>
          <SectionLabel
            title={t('emergency.ownVet')}
            action={{ label: t('common:actions.edit'), onPress: editContact }}
          />
          <ListCard>
            <CallRow
              name={ownVet.name ?? t('profile.title')}
              phone={ownVet.phone}
              summary={ownVetSummary}
            />
          </ListCard>
        </>
      )}
      <VetSection title={t('emergency.onDuty')} rankedVets={onDuty} />
      <VetSection title={t('emergency.others')} rankedVets={others} />
      {!ownVet && (
        <Button
          variant="outline"
          icon="phone-plus"
          label={t('emergency.saveOwnVet')}
          onPress={editContact}
        />
      )}
      {refreshedAt !== undefined && (
        <Text variant="caption" align="center">
          {t('emergency.lastSeen', { time: format.dateTime(new Date(refreshedAt)).toLowerCase() })}
        </Text>
      )}
    </>
  );
}

/** Reads only the phone's database and asks for no permission, so nothing can delay a call. */
export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation('vets');
  useDirectoryRefresh();
  return (
    <Screen title={t('emergency.button')} subtitle={t('emergency.hint')}>
      <EmergencyContacts />
    </Screen>
  );
}
