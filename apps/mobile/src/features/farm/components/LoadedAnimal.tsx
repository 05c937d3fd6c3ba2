import type { ReactNode } from 'react';

import { LoadedScreen } from '../../../components';
import { useAnimal } from '../hooks';
import type { Animal } from '../types';
import { MissingAnimal } from './MissingAnimal';

interface LoadedAnimalProps {
  /** The header of the loading, error and not-found states. */
  title: string;
  animalId: string;
  /** Renders a whole screen. */
  children: (animal: Animal) => ReactNode;
}

export function LoadedAnimal({ title, animalId, children }: LoadedAnimalProps): ReactNode {
  return (
    <LoadedScreen title={title} query={useAnimal(animalId)} empty={<MissingAnimal />}>
      {children}
    </LoadedScreen>
  );
}
