import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { LotParty, LotResponse } from '@yaylov/api-client';
import { openDealConversationMutation } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Row,
  Text,
  useDial,
  useToast,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfile } from '../../../session';
import { useLotText } from '../useLotText';

function ConfirmationRow({ label, isConfirmed }: { label: string; isConfirmed: boolean }) {
  const { t } = useTranslation('auction');
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="label">{label}</Text>
      <Badge
        tone={isConfirmed ? 'success' : 'warning'}
        icon={isConfirmed ? 'check' : 'timer-sand'}
        label={t(isConfirmed ? 'deal.confirmed' : 'deal.awaited')}
      />
    </Row>
  );
}

interface DealCardProps {
  lot: LotResponse;
  counterparty: LotParty;
}

export function DealCard({ lot, counterparty }: DealCardProps): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const dial = useDial();
  const toast = useToast();
  const { getDealCounts } = useLotText();
  const isSeller = lot.sellerId === useProfile().id;
  const { name, phone } = counterparty;
  const chat = useMutation({
    ...openDealConversationMutation(),
    onSuccess: ({ id }) => navigation.navigate('Chat', { conversationId: id }),
    onError: (error) => toast.showError(error),
  });

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name ?? ''} />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          {phone && <Text variant="bodySmall">{format.phone(phone)}</Text>}
          <Text variant="caption">{getDealCounts(counterparty)}</Text>
        </Column>
      </Row>
      <Row isWrapping>
        {phone && (
          <Button
            {...CONTACT_BUTTON_PROPS}
            icon="phone-outline"
            label={t('common:actions.call')}
            onPress={() => dial(phone)}
          />
        )}
        <Button
          {...CONTACT_BUTTON_PROPS}
          icon="message-text-outline"
          label={t('deal.message')}
          isLoading={chat.isPending}
          onPress={() => chat.mutate({ path: { id: lot.id } })}
        />
      </Row>
      {lot.status === 'ended' && (
        <>
          <Divider />
          <ConfirmationRow
            label={t(isSeller ? 'you' : 'lot.seller')}
            isConfirmed={lot.sellerConfirmed}
          />
          <ConfirmationRow
            label={t(isSeller ? 'deal.buyer' : 'you')}
            isConfirmed={lot.buyerConfirmed}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
const CONTACT_BUTTON_PROPS = { isCompact: true, variant: 'outline', style: styles.button } as const;
