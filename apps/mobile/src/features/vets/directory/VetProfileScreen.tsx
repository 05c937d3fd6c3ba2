import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SwitchRow,
  useToast,
  useDial,
} from '../../../components';
import type { Vet } from '../../../database';
import { useFormat } from '../../../i18n';
import { useOwnVetContact, useSaveOwnVetContact } from '../emergency/ownVetContact';
import { useNow } from '../useNow';
import { MapFrame } from './MapFrame';
import { getDistanceKm, isOnDuty } from './ranking';
import { useLastPosition } from './usePosition';
import { VetIdentity } from './VetIdentity';
import { VetLoader } from './VetLoader';

const CLINIC_SPAN_DEGREES = 0.02;

function OwnVetSwitch({ vet }: { vet: Vet }): ReactNode {
  const { t } = useTranslation('vets');
  const toast = useToast();
  const { contact } = useOwnVetContact();
  const save = useSaveOwnVetContact();

  async function setOwnVet(isOwnVet: boolean) {
    await save.mutateAsync(isOwnVet ? { name: vet.name, phone: vet.phone, vetId: vet.id } : null);
    // The switch may have replaced a number that the farmer typed in.
    toast.show(t(isOwnVet ? 'ownVet.saved' : 'ownVet.removed'), {
      onUndo: () => save.mutateAsync(contact),
    });
  }

  return (
    <SwitchRow
      icon="star-outline"
      tone="warning"
      title={t('profile.isOwnVet')}
      subtitle={t('profile.isOwnVetHint')}
      isOn={contact?.vetId === vet.id}
      onChange={(isOn) => void setOwnVet(isOn).catch(toast.showError)}
    />
  );
}

function VetProfile({ vet, animalId }: { vet: Vet; animalId?: string }): ReactNode {
  const { t } = useTranslation(['vets', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const dial = useDial();
  const now = useNow();
  const position = useLastPosition();
  const formParams = { vetId: vet.id, animalId };

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <Button
          label={t('actions.book')}
          onPress={() => navigation.navigate('BookingForm', formParams)}
        />
      }
    >
      <Card>
        <VetIdentity rankedVet={{ vet, distanceKm: position && getDistanceKm(position, vet) }} />
      </Card>
      {vet.emergencyUntil && isOnDuty(vet, now) && (
        <Notice
          tone="success"
          icon="phone-in-talk-outline"
          title={t('onDutyUntil')}
          message={t('until', { time: format.dateTime(vet.emergencyUntil).toLowerCase() })}
        />
      )}
      <ListCard>
        <ListRow
          icon="phone"
          tone="success"
          title={t('common:actions.call')}
          subtitle={format.phone(vet.phone)}
          onPress={() => dial(vet.phone)}
        />
        <ListRow
          icon="message-text-outline"
          title={t('actions.consult')}
          subtitle={t('profile.consultHint')}
          onPress={() => navigation.navigate('ConsultationForm', formParams)}
        />
        <OwnVetSwitch vet={vet} />
      </ListCard>
      <ListCard>
        <ListRow
          icon="hospital-building"
          tone="info"
          title={vet.clinic}
          subtitle={vet.address ?? t(`common:regions.${vet.region}`)}
        />
      </ListCard>
      {position && (
        <MapFrame
          label={t('profile.map')}
          center={vet}
          spanDegrees={CLINIC_SPAN_DEGREES}
          markers={[{ id: vet.id, title: vet.clinic, coordinates: vet }]}
        />
      )}
    </Screen>
  );
}

export function VetProfileScreen({
  route: { params },
}: StaticScreenProps<{ vetId: string; animalId?: string }>): ReactNode {
  const { t } = useTranslation('vets');
  return (
    <VetLoader vetId={params.vetId} title={t('profile.title')}>
      {(vet) => <VetProfile vet={vet} animalId={params.animalId} />}
    </VetLoader>
  );
}
