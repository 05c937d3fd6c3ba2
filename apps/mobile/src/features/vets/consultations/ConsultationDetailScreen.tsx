import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ConsultationResponse, setConsultationAnimal } from '@yaylov/api-client';
import { getConsultationOptions, getConsultationQueryKey } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListCard, ListRow, Notice, QueryView, Screen } from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfile } from '../../../session';
import { joinDetails } from '../../farm';
import { getParty } from '../bookings/rules';
import { OfflineStrip } from '../OfflineStrip';
import { SharingSection } from '../sharing/SharingSection';

function ConsultationDetail({ consultation }: { consultation: ConsultationResponse }): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const format = useFormat();
  const { id, vetId, vetName, farmerName, title, createdAt, status, animal } = consultation;
  const party = getParty(consultation, useProfile().id);
  const peerName = (party === 'vet' ? farmerName : vetName) ?? t('deletedUser');
  const openVet = () => navigation.navigate('VetProfile', { vetId });

  async function saveAnimal(animalId: string | null) {
    const { data } = await setConsultationAnimal({ path: { id }, body: { animalId } });
    queryClient.setQueryData(getConsultationQueryKey({ path: { id } }), data);
  }

  return (
    <>
      {status === 'closed' && (
        <Notice tone="neutral" icon="lock-outline" message={t('consultation.closed')} />
      )}
      <ListCard>
        <ListRow
          leading={<Avatar name={peerName} />}
          title={peerName}
          subtitle={joinDetails([format.dateTime(createdAt), title])}
          onPress={party === 'farmer' ? openVet : undefined}
        />
      </ListCard>
      <SharingSection
        subject={{ type: 'consultation', id }}
        party={party}
        isOpen={status !== 'closed'}
        animal={animal}
        saveAnimal={saveAnimal}
      />
    </>
  );
}

/** The subject of a consultation's chat: the other party and the attached animal. */
export function ConsultationDetailScreen({
  route,
}: StaticScreenProps<{ consultationId: string }>): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const id = route.params.consultationId;
  const query = useQuery(getConsultationOptions({ path: { id } }));
  return (
    <Screen
      title={t('consultation.title')}
      strip={<OfflineStrip query={query} />}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('consultation.openChat')}
          onPress={() => navigation.navigate('Chat', { conversationId: id }, { pop: true })}
        />
      }
    >
      <QueryView query={query}>
        {(consultation) => <ConsultationDetail consultation={consultation} />}
      </QueryView>
    </Screen>
  );
}
