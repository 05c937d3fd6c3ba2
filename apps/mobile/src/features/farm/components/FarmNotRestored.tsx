import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useAddAnimalAction } from '../useAddAnimalAction';

/** Replaces "add your first animal" until the first sync, because the account may have a herd. */
export function FarmNotRestored({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation('farm');
  const addAnimalAction = useAddAnimalAction();
  return (
    <EmptyState
      isCompact={isCompact}
      picture="antenna"
      title={t('notRestored.title')}
      message={t('notRestored.message')}
      action={{ ...addAnimalAction, variant: 'secondary' }}
    />
  );
}
