import type { OwnVetProfile } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

export function RefusalNotice({ vet }: { vet: OwnVetProfile }): ReactNode {
  const { t } = useTranslation('vetConsole');
  if (vet.status !== 'rejected' && vet.status !== 'revoked') return null;
  return (
    <Notice
      tone="danger"
      title={t(`review.${vet.status}.title`)}
      message={t(`review.${vet.status}.message`, { reason: vet.statusReason ?? '' })}
    />
  );
}
