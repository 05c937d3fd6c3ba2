import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { OpenLotNotice } from '../auction';
import { PregnancyCard, TaggingNotice } from '../breeding';
import { DisposalCard } from '../disposal';
import { type Animal, getAnimalTitle, MissingAnimal, useAnimal } from '../farm';
import { FlockCountCard } from '../flocks';
import { AnimalWithdrawalNotice } from '../health';
import { AnimalActions } from './AnimalActions';
import { AnimalMenu } from './AnimalMenu';
import { AnimalSections } from './AnimalSections';
import { ProfileCard } from './ProfileCard';

function AnimalDetail({ animal }: { animal: Animal }) {
  return (
    <>
      <ProfileCard animal={animal} />
      <DisposalCard animal={animal} />
      <AnimalWithdrawalNotice animal={animal} />
      <TaggingNotice animal={animal} />
      <PregnancyCard animal={animal} />
      {animal.isFlock && animal.status === 'active' && <FlockCountCard animal={animal} />}
      <OpenLotNotice animalId={animal.id} />
      {animal.status === 'active' && <AnimalActions animal={animal} />}
      <AnimalSections animal={animal} />
    </>
  );
}

/** Composes what every feature knows about one animal. */
export function AnimalDetailScreen({
  route,
}: StaticScreenProps<{ animalId: string }>): ReactElement {
  const { t } = useTranslation('farm');
  const query = useAnimal(route.params.animalId);
  return (
    <Screen
      title={query.data ? getAnimalTitle(query.data) : t('animal')}
      actions={query.data && <AnimalMenu animal={query.data} />}
    >
      <QueryView query={query} empty={<MissingAnimal />}>
        {(animal) => <AnimalDetail key={animal.id} animal={animal} />}
      </QueryView>
    </Screen>
  );
}
