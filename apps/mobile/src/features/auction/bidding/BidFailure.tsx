import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorReason } from '../../../api';
import { Notice } from '../../../components';
import { getErrorMessage } from '../../../i18n';

export function BidFailure({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('auction');
  if (!error) return null;
  // Without an answer the bid may still have been placed.
  const isUnanswered = ['network', 'timeout'].includes(getErrorReason(error));
  return (
    <Notice
      isAlert
      tone="danger"
      title={t(isUnanswered ? 'bid.unanswered.title' : 'bid.rejected')}
      message={isUnanswered ? t('bid.unanswered.message') : getErrorMessage(error)}
    />
  );
}
