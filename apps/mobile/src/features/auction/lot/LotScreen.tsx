import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { LotResponse } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import {
  EmptyState,
  IconButton,
  ListCard,
  QueryView,
  Screen,
  Sheet,
  Skeleton,
  SkeletonBlock,
  StatusStrip,
} from '../../../components';
import { useSocketStatus } from '../../../realtime';
import { useProfile } from '../../../session';
import { sizes } from '../../../theme';
import { WithdrawalNotice } from '../../health';
import { ReportSheet } from '../../moderation';
import { useSuppressAlerts } from '../../notifications';
import { MaximumForm } from '../bidding/MaximumForm';
import { MaximumRow } from '../bidding/MaximumRow';
import { getStanding } from '../lotState';
import { useLotText } from '../useLotText';
import { DealCard } from './DealCard';
import { HealthRow } from './HealthRow';
import { LatestBids } from './LatestBids';
import { LotCover } from './LotCover';
import { LotFacts } from './LotFacts';
import { renderLotFooter } from './LotFooter';
import { LotStats } from './LotStats';
import { PriceCard } from './PriceCard';
import { StandingNotices } from './StandingNotices';
import { useLot } from './useLot';

function ReconnectingStrip(): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const isOnline = useIsOnline();
  return (
    useSocketStatus() === 'disconnected' && (
      <StatusStrip
        icon="wifi-off"
        isBusy={isOnline}
        message={t(isOnline ? 'lot.reconnecting' : 'common:states.staleData')}
      />
    )
  );
}

function LotSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[sizes.chart, sizes.textArea, sizes.listRow].map((height) => (
        <SkeletonBlock key={height} width="100%" height={height} />
      ))}
    </Skeleton>
  );
}

function RemovedLot(): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="lock"
      title={t('lot.removed.title')}
      message={t('lot.removed.message')}
      action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
    />
  );
}

interface LotViewProps {
  lot: LotResponse;
  onRefresh: () => Promise<unknown>;
}

function LotView({ lot, onRefresh }: LotViewProps): ReactNode {
  const { t } = useTranslation(['auction', 'moderation']);
  const { getTitle } = useLotText();
  const profileId = useProfile().id;
  const [openSheet, setOpenSheet] = useState<'maximum' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const onOpenMaximum = () => setOpenSheet('maximum');

  const standing = getStanding(lot, profileId);
  const isSeller = lot.sellerId === profileId;
  const canBid = lot.status === 'live' && !isSeller;
  const myMaxBidUzs = standing === 'leading' ? lot.myMaxBidUzs : null;
  const counterparty = lot.status === 'unsold' ? null : lot.deal?.counterparty;

  return (
    <Screen
      title={getTitle(lot.animal)}
      actions={
        !isSeller && (
          <IconButton
            icon="flag-outline"
            label={t('moderation:report.action')}
            onPress={() => setOpenSheet('report')}
          />
        )
      }
      strip={<ReconnectingStrip />}
      cover={<LotCover lot={lot} />}
      footer={renderLotFooter({ lot, standing, isSeller, onOpenMaximum })}
      onRefresh={onRefresh}
    >
      <PriceCard lot={lot} standing={standing} />
      <StandingNotices lot={lot} standing={standing} />
      {lot.history && <WithdrawalNotice withdrawal={lot.history.withdrawal} />}
      {counterparty && <DealCard lot={lot} counterparty={counterparty} />}
      <LotStats lot={lot} />
      {lot.history && (
        <ListCard>
          <HealthRow lotId={lot.id} history={lot.history} />
          {canBid && <MaximumRow maxBidUzs={myMaxBidUzs} onPress={onOpenMaximum} />}
        </ListCard>
      )}
      <LotFacts lot={lot} />
      <LatestBids lot={lot} />
      <Sheet
        isOpen={canBid && openSheet === 'maximum'}
        title={t('maximum.title')}
        onClose={closeSheet}
      >
        <MaximumForm lot={{ ...lot, myMaxBidUzs }} onSaved={closeSheet} />
      </Sheet>
      <ReportSheet
        isOpen={openSheet === 'report'}
        target={{ type: 'lot', id: lot.id }}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export function LotScreen({ route }: StaticScreenProps<{ lotId: string }>): ReactNode {
  const { t } = useTranslation('auction');
  const { lotId } = route.params;
  const { query, lot, isRemoved } = useLot(lotId);
  useSuppressAlerts(lotId);
  if (lot) return <LotView key={lotId} lot={lot} onRefresh={query.refetch} />;
  return (
    <Screen title={t('lot.title')}>
      {isRemoved ? (
        <RemovedLot />
      ) : (
        <QueryView query={query} skeleton={<LotSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
