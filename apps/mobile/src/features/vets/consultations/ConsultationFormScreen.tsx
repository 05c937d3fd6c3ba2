import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { createConsultation } from '@yaylov/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormCard,
  FormScreen,
  ListCard,
  Notice,
  SectionLabel,
  TextField,
  useField,
  useZodForm,
  useDial,
} from '../../../components';
import type { Vet } from '../../../database';
import { fieldSchemas } from '../../../i18n';
import { ConnectionStrip, refetchApiQueries } from '../../../realtime';
import { createId } from '../../../sync';
import { ConversationRow } from '../../chat';
import { useSendAnimal } from '../../farm';
import { VetLoader } from '../directory/VetLoader';
import { SharedAnimalField } from '../sharing/SharedAnimalField';
import { useConsultations } from './useConsultations';

const schema = z.object({ text: fieldSchemas.text(2000), animalId: z.string().nullable() });

function OpenConsultations({ vetId }: { vetId: string }): ReactNode {
  const { t } = useTranslation('vets');
  const { query } = useConsultations('farmer', { isClosed: false });
  const conversations = query.data?.filter(({ peer }) => peer.id === vetId) ?? [];
  if (conversations.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('consultation.continue')} />
      <ListCard>
        {conversations.map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListCard>
      <SectionLabel title={t('consultation.newQuestion')} />
    </>
  );
}

function ConsultationForm({ vet, animalId }: { vet: Vet; animalId?: string }): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const dial = useDial();
  const sendAnimal = useSendAnimal();
  const [id] = useState(createId);
  const form = useZodForm(schema, { text: '', animalId: animalId ?? null });
  const animalField = useField(form.control, 'animalId');

  async function submitQuestion(values: z.output<typeof schema>) {
    await sendAnimal(values.animalId);
    await createConsultation({ body: { id, vetId: vet.id, ...values } });
    void refetchApiQueries(queryClient, ['conversations']);
    navigation.dispatch(StackActions.replace('Chat', { conversationId: id }));
  }

  return (
    <FormScreen
      title={t('consultation.title')}
      subtitle={vet.name}
      strip={<ConnectionStrip />}
      form={form}
      onSubmit={submitQuestion}
      submitLabel={t('consultation.submit')}
    >
      <OpenConsultations vetId={vet.id} />
      <FormCard>
        <TextField
          multiline
          control={form.control}
          name="text"
          label={t('consultation.question')}
          placeholder={t('consultation.questionPlaceholder')}
          hint={t('consultation.photoHint')}
        />
        <SharedAnimalField value={animalField.text || null} onChange={animalField.setValue} />
      </FormCard>
      <Notice
        tone="warning"
        icon="phone-alert"
        message={t('consultation.urgentHint')}
        onPress={() => dial(vet.phone)}
      />
    </FormScreen>
  );
}

export function ConsultationFormScreen({
  route: { params },
}: StaticScreenProps<{ vetId: string; animalId?: string }>): ReactNode {
  const { t } = useTranslation('vets');
  return (
    <VetLoader vetId={params.vetId} title={t('consultation.title')}>
      {(vet) => <ConsultationForm vet={vet} animalId={params.animalId} />}
    </VetLoader>
  );
}
