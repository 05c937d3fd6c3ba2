import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../i18n';
import type { Standing } from '../lotState';
import { STANDING_STYLES } from '../standingStyles';
import { useRemainingSeconds } from '../useRemainingSeconds';

interface StandingNoticesProps {
  lot: LotResponse;
  standing: Standing;
}

function TimingNotice({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation('auction');
  const isOver = useRemainingSeconds(lot.endsAt) === 0;
  if (isOver) return <Notice isAlert icon="timer-sand" message={t('lot.closing')} />;
  return (
    lot.isExtended && (
      <Notice
        isAlert
        tone="warning"
        icon="timer-plus-outline"
        title={t('lot.extended.title')}
        message={t('lot.extended.message')}
      />
    )
  );
}

function useStandingMessage({ lot, standing }: StandingNoticesProps): string | null {
  const { t } = useTranslation('auction');
  const format = useFormat();
  switch (standing) {
    case 'watching':
      return null;
    case 'unsold':
      return lot.unsoldCause && t(`unsoldCauses.${lot.unsoldCause}`);
    case 'won':
    case 'buyerFound': {
      const hasConfirmed = standing === 'won' ? lot.buyerConfirmed : lot.sellerConfirmed;
      const key = `standingMessages.${hasConfirmed ? 'confirmed' : standing}` as const;
      return lot.confirmBy && t(key, { deadline: format.dateTime(lot.confirmBy) });
    }
    default:
      return t(`standingMessages.${standing}`, { minimum: format.money(lot.minimumBidUzs) });
  }
}

export function StandingNotices({ lot, standing }: StandingNoticesProps): ReactNode {
  const { t } = useTranslation('auction');
  const message = useStandingMessage({ lot, standing });
  const buyerTag = lot.deal?.buyerTag;
  return (
    <>
      {standing !== 'watching' && (
        <Notice
          isAlert
          {...STANDING_STYLES[standing]}
          title={t(`standings.${standing}`)}
          message={message}
        />
      )}
      {lot.status === 'live' && <TimingNotice lot={lot} />}
      {buyerTag && buyerTag !== lot.animal.tag && (
        <Notice
          icon="tag-outline"
          message={t('lot.retagged', { listedTag: lot.animal.tag, tag: buyerTag })}
        />
      )}
    </>
  );
}
