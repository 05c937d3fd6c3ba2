import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { ConversationRow } from '../../chat';
import { useConsultations } from '../../vets';

const MAX_CONSULTATION_ROW_COUNT = 5;

export function ConsultationSection(): ReactNode {
  const { t } = useTranslation(['vetConsole', 'common']);
  const navigation = useNavigation();
  const conversations = useConsultations('vet', { isClosed: false }).query.data ?? [];
  if (conversations.length === 0) return null;
  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('BookingList', { party: 'vet', section: 'consultations' }),
  };
  return (
    <>
      <SectionLabel
        title={t('day.consultations')}
        action={conversations.length > MAX_CONSULTATION_ROW_COUNT ? seeAll : undefined}
      />
      <ListCard>
        {conversations.slice(0, MAX_CONSULTATION_ROW_COUNT).map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListCard>
    </>
  );
}
