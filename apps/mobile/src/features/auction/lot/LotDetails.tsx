import { useNavigation } from '@react-navigation/native';
import type { AnimalHistory, LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  KeyValueRow,
  ListCard,
  ListRow,
  SectionLabel,
  Stat,
  StatRow,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails, useAnimalText } from '../../farm';
import { useLotText } from '../useLotText';
import { BidRow } from './BidRow';

export function LotStats({ lot: { animal, bidCount } }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation('auction');
  const { getAge, getWeight } = useAnimalText();
  return (
    <StatRow>
      <Stat value={getAge(animal) ?? undefined} label={t('lot.age')} />
      <Stat
        value={getWeight(animal) ?? undefined}
        label={t(animal.isFlock ? 'lot.headWeight' : 'lot.weight')}
      />
      <Stat value={bidCount} label={t('bids.label')} />
    </StatRow>
  );
}

interface HealthRowProps {
  lotId: string;
  history: AnimalHistory;
}

export function HealthRow({ lotId, history }: HealthRowProps): ReactNode {
  const { t } = useTranslation('auction');
  const navigation = useNavigation();
  const { records } = history;
  const doses = history.vaccinations.filter(({ doneDate }) => doneDate);
  const confirmedCount = [...records, ...doses].filter((entry) => entry.confirmedByVetId).length;
  const summary = joinDetails([
    doses.length > 0 && t('health.vaccinationCount', { count: doses.length }),
    records.length > 0 && t('health.recordCount', { count: records.length }),
    confirmedCount > 0 && t('health.confirmed', { number: confirmedCount }),
  ]);
  return (
    <ListRow
      icon={confirmedCount > 0 ? 'shield-check' : 'clipboard-pulse-outline'}
      tone={confirmedCount > 0 ? 'success' : 'neutral'}
      title={t('health.title')}
      subtitle={summary || t('health.empty')}
      onPress={() => navigation.navigate('LotHealth', { lotId })}
    />
  );
}

export function LatestBids({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const navigation = useNavigation();
  if (lot.bids.length === 0) return null;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('BidHistory', { lotId: lot.id }),
  };
  return (
    <>
      <SectionLabel
        title={t('bids.title')}
        action={lot.bidCount > lot.bids.length ? seeAllAction : undefined}
      />
      <ListCard>
        {lot.bids.map((bid) => (
          <BidRow key={bid.number} bid={bid} />
        ))}
      </ListCard>
    </>
  );
}

export function LotFacts({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const format = useFormat();
  const { getDealCounts } = useLotText();
  const { animal, seller, region } = lot;
  return (
    <>
      <SectionLabel title={t('lot.about')} />
      {lot.description && (
        <Card>
          <Text>{lot.description}</Text>
        </Card>
      )}
      <ListCard>
        {seller && (
          <ListRow
            leading={<Avatar name={seller.name ?? ''} size="sm" />}
            title={seller.name ?? t('lot.seller')}
            subtitle={getDealCounts(seller)}
          />
        )}
        <KeyValueRow label={t('list.region')} value={region && t(`common:regions.${region}`)} />
        <KeyValueRow label={t('lot.tag')} value={animal.tag} />
        <KeyValueRow label={t('lot.name')} value={animal.name} />
        <KeyValueRow label={t('lot.breed')} value={animal.breed} />
        <KeyValueRow
          label={t('lot.weighedOn')}
          value={animal.weighedOn && format.date(animal.weighedOn)}
        />
        <KeyValueRow label={t('lot.startPrice')} value={format.money(lot.startPriceUzs)} />
        <KeyValueRow label={t('lot.step')} value={format.money(lot.stepUzs)} />
        <KeyValueRow label={t('lot.endsAt')} value={format.dateTime(lot.endsAt)} />
      </ListCard>
    </>
  );
}
