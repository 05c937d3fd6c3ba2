import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, Column, Row, Text, useDial } from '../../components';
import { useFormat } from '../../i18n';
import { useOpenChat } from './requests';

interface ContactCardProps {
  name: string;
  phone: string | null;
  /** What the chat is about. */
  subject: { type: 'product' | 'order'; id: string };
  /** Shown under the phone number. */
  children?: ReactNode;
}

export function ContactCard({ name, phone, subject, children }: ContactCardProps): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const dial = useDial();
  const { openChat, isOpening } = useOpenChat(subject.type, subject.id);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column gap="xs" align="flex-start" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          {phone && <Text variant="caption">{format.phone(phone)}</Text>}
          {children}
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
          label={t('contact.message')}
          isLoading={isOpening}
          onPress={openChat}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
