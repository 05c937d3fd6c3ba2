import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SectionLabel, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfile } from '../../../session';
import type { Animal } from '../../farm';
import { AnimalWithdrawalNotice } from '../../health';
import { LotCard } from '../list/LotCard';

interface LotPreviewProps {
  animal: Animal;
  priceUzs: number | null;
  endsAt: Date | null;
}

export function LotPreview({ animal, priceUzs, endsAt }: LotPreviewProps): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const format = useFormat();
  const { region } = useProfile();
  return (
    <>
      <SectionLabel title={t('form.preview')} />
      <LotCard
        animal={animal}
        region={region}
        bidCount={0}
        priceUzs={priceUzs}
        timing={
          <Text variant="label" color="textSecondary">
            {endsAt ? format.dateTime(endsAt) : t('common:notSpecified')}
          </Text>
        }
      />
      <AnimalWithdrawalNotice animal={animal} />
      <Notice
        icon="eye-outline"
        title={t('form.shared.title')}
        message={t('form.shared.message')}
      />
    </>
  );
}
