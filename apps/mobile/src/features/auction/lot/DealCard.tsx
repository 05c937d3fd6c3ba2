import { type LotParty, type LotResponse, openDealConversation } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Divider, Row, Text } from '../../../components';
import { useProfile } from '../../../session';
import { ContactCard } from '../../chat';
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
  const { t } = useTranslation('auction');
  const { getDealCounts } = useLotText();
  const isSeller = lot.sellerId === useProfile().id;
  return (
    <ContactCard
      name={counterparty.name ?? t(isSeller ? 'deal.buyer' : 'lot.seller')}
      phone={counterparty.phone}
      openConversation={() => openDealConversation({ path: { id: lot.id } })}
      details={<Text variant="caption">{getDealCounts(counterparty)}</Text>}
    >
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
    </ContactCard>
  );
}
