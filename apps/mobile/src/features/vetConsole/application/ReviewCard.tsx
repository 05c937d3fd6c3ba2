import { useNavigation } from '@react-navigation/native';
import type { OwnVetProfile } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../components';
import { useIsScheduleEmpty } from '../schedule/hooks';

function PendingState(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const isScheduleEmpty = useIsScheduleEmpty();
  const addHours = {
    label: t('review.pending.action'),
    variant: 'secondary',
    onPress: () => navigation.navigate('WorkingHoursForm', {}),
  } as const;
  return (
    <EmptyState
      isCompact
      picture="clipboard"
      title={t('review.pending.title')}
      message={t(isScheduleEmpty ? 'review.pending.messageWithoutHours' : 'review.pending.message')}
      action={isScheduleEmpty ? addHours : undefined}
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
      {status === 'pending' ? (
        <PendingState />
      ) : (
        <EmptyState
          isCompact
          picture={status === 'missing' ? 'stethoscope' : 'warning'}
          title={t(`review.${status}.title`)}
          message={t(`review.${status}.message`, { reason: vet?.statusReason ?? '' })}
          action={{
            label: t(`review.${status}.action`),
            onPress: () => navigation.navigate('VetApplication'),
          }}
        />
      )}
    </Card>
  );
}
