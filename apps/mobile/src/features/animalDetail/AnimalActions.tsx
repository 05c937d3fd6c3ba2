import type { ReactElement } from 'react';

import { ActionGrid } from '../../components';
import { AuctionTile } from '../auction';
import { DoseActionTile } from '../doseCalculator';
import type { Animal } from '../farm';
import { AnimalHealthTiles } from '../health';
import { BookVetTile } from '../vets';
import { YieldTiles } from '../yields';

/** The tiles of an animal that is on the farm. */
export function AnimalActions({ animal }: { animal: Animal }): ReactElement {
  return (
    <ActionGrid>
      <AnimalHealthTiles animal={animal} />
      <DoseActionTile animal={animal} />
      <BookVetTile animal={animal} />
      <AuctionTile animalId={animal.id} />
      <YieldTiles targetType="animal" targetId={animal.id} />
    </ActionGrid>
  );
}
