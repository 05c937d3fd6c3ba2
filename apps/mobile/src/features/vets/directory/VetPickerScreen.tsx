import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { getAnimalTitle, useAnimal } from '../../farm';
import { OfflineStrip } from '../OfflineStrip';
import { useVetList } from './hooks';
import { usePosition } from './usePosition';
import { VetList } from './VetList';

export function VetPickerScreen({ route }: StaticScreenProps<{ animalId?: string }>): ReactNode {
  const { t } = useTranslation('vets');
  const { animalId } = route.params;
  const { data: animal } = useAnimal(animalId ?? null);
  const position = usePosition();
  const list = useVetList(position.coordinates);
  return (
    <Screen
      title={t('list.pickTitle')}
      subtitle={animal ? getAnimalTitle(animal) : undefined}
      isScrollable={false}
      strip={<OfflineStrip query={list.query} />}
    >
      <VetList list={list} position={position} animalId={animalId} />
    </Screen>
  );
}
