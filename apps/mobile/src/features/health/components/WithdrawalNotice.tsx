import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useHealthText } from '../useHealthText';
import { listRestrictions, type Withdrawal } from '../withdrawal/rules';

interface WithdrawalNoticeProps {
  withdrawal: Withdrawal | null | undefined;
  onPress?: () => void;
}

/** Renders nothing when every product is free. */
export function WithdrawalNotice({ withdrawal, onPress }: WithdrawalNoticeProps): ReactNode {
  const { t } = useTranslation('health');
  const { getWithdrawalText } = useHealthText();
  const restrictions = listRestrictions(withdrawal ?? {});
  if (!withdrawal || restrictions.length === 0) return null;

  const isProhibited = restrictions.some(([, { status }]) => status === 'prohibited');
  return (
    <Notice
      tone={isProhibited ? 'danger' : 'warning'}
      icon="timer-sand"
      title={t('withdrawal.title')}
      message={getWithdrawalText(withdrawal)}
      onPress={onPress}
    />
  );
}
