import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  KeyValueRow,
  ListCard,
  ListRow,
  SectionLabel,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { useLotText } from '../useLotText';

export function LotFacts({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const format = useFormat();
  const { getBreed, getDealCounts } = useLotText();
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
        <KeyValueRow label={t('lot.breed')} value={getBreed(animal)} />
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
