import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, Column, Row, Text, useDial, useToast } from '../../../components';
import { useFormat } from '../../../i18n';

interface ContactCardProps {
  name: string;
  phone: string | null;
  /** Requests the conversation with this person, which the server creates if it is missing. */
  openConversation: () => Promise<{ data: { id: string } }>;
  /** Shown under the phone number. */
  details?: ReactNode;
  /** Shown under the buttons. */
  children?: ReactNode;
}

/** The other party of an order, a deal or a booking, with a call and a chat. */
export function ContactCard(props: ContactCardProps): ReactNode {
  const { name, phone, openConversation, details, children } = props;
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const dial = useDial();
  const conversation = useMutation({ mutationFn: openConversation, onError: toast.showError });

  function openChat(): void {
    // Unlike the hook's callback, this one is skipped once the user has left the screen.
    conversation.mutate(undefined, {
      onSuccess: ({ data }) => navigation.navigate('Chat', { conversationId: data.id }),
    });
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column gap="xs" align="flex-start" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          {phone && <Text variant="caption">{format.phone(phone)}</Text>}
          {details}
        </Column>
      </Row>
      <Row isWrapping>
        {phone && (
          <Button
            isCompact
            variant="outline"
            icon="phone-outline"
            label={t('contact.call')}
            onPress={() => dial(phone)}
            style={styles.button}
          />
        )}
        <Button
          isCompact
          variant="outline"
          icon="message-text-outline"
          label={t('contact.write')}
          isLoading={conversation.isPending}
          onPress={openChat}
          style={styles.button}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
