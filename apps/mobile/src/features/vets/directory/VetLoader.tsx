import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadedScreen } from '../../../components';
import type { Vet } from '../../../database';
import { useVet } from './hooks';
import { useFindVetAction } from './useFindVetAction';

interface VetLoaderProps {
  vetId: string;
  /** The screen's title while there is no vet to show. */
  title: string;
  children: (vet: Vet) => ReactNode;
}

/** Renders a whole screen about one vet, or that screen's loading, offline and missing states. */
export function VetLoader({ vetId, title, children }: VetLoaderProps): ReactNode {
  const { t } = useTranslation('vets');
  const findVet = useFindVetAction();
  const missingVet = (
    <EmptyState
      picture="stethoscope"
      title={t('profile.missingTitle')}
      message={t('profile.missingMessage')}
      action={findVet}
    />
  );
  return (
    <LoadedScreen title={title} query={useVet(vetId)} empty={missingVet}>
      {children}
    </LoadedScreen>
  );
}
