import { useNavigation } from '@react-navigation/native';
import type { LotSummary } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfile } from '../../../session';
import { tileSizes } from '../../../theme';
import { AnimalPicture } from '../../farm';
import { Countdown } from '../Countdown';
import { useLotState } from '../lotQueries';
import { applyNewerState, getDeadline, getStanding } from '../lotState';
import { STANDING_STYLES } from '../standingStyles';
import { useLotText } from '../useLotText';

interface LotCardProps extends Pick<LotSummary, 'animal' | 'region' | 'bidCount'> {
  priceUzs: number | null;
  /** The time left, or whatever replaces it. */
  timing: ReactNode;
  badge?: ReactNode;
  onPress?: () => void;
}

export function LotCard(props: LotCardProps): ReactNode {
  const { animal, region, bidCount, priceUzs, timing, badge, onPress } = props;
  const { t } = useTranslation('auction');
  const format = useFormat();
  const { getTitle, getDetails } = useLotText();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <AnimalPicture animal={animal} size="lg" />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{getTitle(animal)}</Text>
          <Text variant="caption">{getDetails(animal, region)}</Text>
          {priceUzs !== null && (
            <Text variant="bodyStrong" weight="extrabold">
              {format.money(priceUzs)}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between" isWrapping>
        {badge ?? (
          <Text variant="caption">
            {bidCount > 0 ? t('bidCount', { count: bidCount }) : t('noBids')}
          </Text>
        )}
        <Row gap="xs">
          <Icon name="clock-outline" size="sm" />
          {timing}
        </Row>
      </Row>
    </Card>
  );
}

export function LotListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column>
        {[0, 1, 2].map((index) => (
          <Card key={index}>
            <Row gap="md">
              <SkeletonBlock width={tileSizes.lg} height={tileSizes.lg} />
              <Column isFlexible>
                <SkeletonBlock width="70%" />
                <SkeletonBlock width="90%" />
                <SkeletonBlock width="50%" />
              </Column>
            </Row>
            <Divider />
            <SkeletonBlock width="30%" />
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}

/** Follows the lot's price and status while it is on screen. */
export function LiveLotCard({ lot: fetchedLot }: { lot: LotSummary }): ReactNode {
  const { t } = useTranslation('auction');
  const format = useFormat();
  const navigation = useNavigation();
  const lot = applyNewerState(fetchedLot, useLotState(fetchedLot.id));
  const standing = getStanding(lot, useProfile().id);
  const deadline = getDeadline(lot, standing);
  return (
    <LotCard
      animal={lot.animal}
      region={lot.region}
      bidCount={lot.bidCount}
      priceUzs={lot.currentPriceUzs}
      badge={
        standing === 'watching' ? null : (
          <Badge {...STANDING_STYLES[standing]} label={t(`standings.${standing}`)} />
        )
      }
      timing={
        deadline ? (
          <Countdown deadline={deadline} />
        ) : (
          <Text variant="caption">{format.relativeDate(lot.endsAt)}</Text>
        )
      }
      onPress={() => navigation.navigate('Lot', { lotId: lot.id })}
    />
  );
}
