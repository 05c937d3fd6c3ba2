import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useAddAnimalAction } from '../../farm';

export function NoAnimalsState({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('health');
  const addAnimalAction = useAddAnimalAction();
  return (
    <EmptyState
      isCompact={isCompact}
      picture="cow"
      title={t('noAnimals.title')}
      message={t('noAnimals.message')}
      action={addAnimalAction}
    />
  );
}
