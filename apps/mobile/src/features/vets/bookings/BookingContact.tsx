import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { BookingResponse, Party } from '@yaylov/api-client';
import { openBookingConversationMutation } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, Column, Row, Text, useToast, useDial } from '../../../components';
import { useFormat } from '../../../i18n';
import { useBookingText } from './useBookingText';

/** The other party, with a call and a chat about this booking. */
export function BookingContact(props: { booking: BookingResponse; party: Party }): ReactNode {
  const { booking, party } = props;
  const { t } = useTranslation(['vets', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const dial = useDial();
  const name = useBookingText().getPeerName(booking);
  const phone = party === 'vet' ? booking.farmerPhone : booking.vetPhone;
  const openChat = useMutation({
    ...openBookingConversationMutation(),
    onSuccess: ({ id }) => navigation.navigate('Chat', { conversationId: id }),
    onError: toast.showError,
  });

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size="sm" />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">{name}</Text>
          {phone && <Text variant="caption">{format.phone(phone)}</Text>}
        </Column>
      </Row>
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon="message-text-outline"
          label={t('actions.write')}
          isLoading={openChat.isPending}
          style={styles.button}
          onPress={() => openChat.mutate({ path: { id: booking.id } })}
        />
        {phone && (
          <Button
            isCompact
            variant="secondary"
            icon="phone"
            label={t('common:actions.call')}
            style={styles.button}
            onPress={() => dial(phone)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
