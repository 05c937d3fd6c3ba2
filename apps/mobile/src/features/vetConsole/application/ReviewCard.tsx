import { useNavigation } from '@react-navigation/native';
import type { OwnVetProfile } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Notice } from '../../../components';

const PICTURES = {
  missing: 'stethoscope',
  pending: 'clipboard',
  rejected: 'warning',
  revoked: 'warning',
} as const;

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

/** The next step of a vet who is not verified. Renders nothing for one who is. */
export function ReviewCard({ vet }: { vet: OwnVetProfile | null }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const status = vet?.status ?? 'missing';
  if (status === 'verified') return null;
  return (
    <Card>
      <EmptyState
        isCompact
        picture={PICTURES[status]}
        title={t(`review.${status}.title`)}
        message={t(`review.${status}.message`, { reason: vet?.statusReason ?? '' })}
        action={{
          label: t(`review.${status}.action`),
          variant: status === 'pending' ? 'secondary' : 'primary',
          onPress: () =>
            navigation.navigate(status === 'pending' ? 'VetSchedule' : 'VetApplication'),
        }}
      />
    </Card>
  );
}
