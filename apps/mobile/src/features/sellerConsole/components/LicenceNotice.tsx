import type { SellerResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

const APPEARANCES = {
  none: { tone: 'info', icon: 'certificate-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check-decagram' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface LicenceNoticeProps {
  seller: SellerResponse | null;
  onPress?: () => void;
}

export function LicenceNotice({ seller, onPress }: LicenceNoticeProps): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const status = seller?.licenceStatus ?? 'none';
  return (
    <Notice
      {...APPEARANCES[status]}
      title={t(`licence.${status}.title`)}
      message={t(`licence.${status}.message`, { reason: seller?.licenceRejectionReason })}
      onPress={onPress}
    />
  );
}
