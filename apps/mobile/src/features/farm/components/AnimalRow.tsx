import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, type ListRowProps } from '../../../components';
import { getAnimalTitle, useAnimalSummary, useAnimalText } from '../animalText';
import type { Animal } from '../types';
import { AnimalPicture } from './AnimalPicture';

/** A `ListRow` filled in from `animal`; any of its props can be overridden. */
export function AnimalRow({
  animal,
  badge,
  ...rowProps
}: Partial<ListRowProps> & { animal: Animal }): ReactElement {
  const { t } = useTranslation('farm');
  const getSummary = useAnimalSummary();
  const { getStatus } = useAnimalText();
  const shownBadge = animal.status === 'active' ? badge : { label: getStatus(animal) };
  const hasFreeEnd = !shownBadge && !rowProps.action && rowProps.isSelected === undefined;

  return (
    <ListRow
      leading={<AnimalPicture animal={animal} />}
      title={getAnimalTitle(animal)}
      subtitle={getSummary(animal)}
      badge={shownBadge}
      trailing={
        animal.isDirty && hasFreeEnd ? (
          <Icon name="cloud-upload-outline" label={t('unsent')} />
        ) : undefined
      }
      {...rowProps}
    />
  );
}
