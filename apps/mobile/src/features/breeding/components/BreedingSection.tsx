import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionGrid,
  ActionTile,
  ListCard,
  ListRow,
  SectionLabel,
  useShowMore,
} from '../../../components';
import type { Breeding } from '../../../database';
import { useFormat, useToday } from '../../../i18n';
import {
  type Animal,
  AnimalRow,
  getAnimalTitle,
  joinDetails,
  useAnimal,
  useAnimals,
} from '../../farm';
import { useBreedings, useOffspringIds } from '../hooks';
import { canBreed, getBreedingState } from '../rules';
import { STATUS_APPEARANCES } from './statusAppearances';

const PAGE_SIZE = 10;

function RelativeRow({ relative, role }: { relative: Animal; role?: string }) {
  const navigation = useNavigation();
  // `navigate` would reuse the open AnimalDetail screen, so Back would skip this animal.
  const openRelative = () =>
    navigation.dispatch(StackActions.push('AnimalDetail', { animalId: relative.id }));
  return (
    <AnimalRow
      animal={relative}
      badge={role ? { label: role } : undefined}
      onPress={openRelative}
    />
  );
}

function Parents({ animal }: { animal: Animal }) {
  const { t } = useTranslation(['breeding', 'farm']);
  const mother = useAnimal(animal.motherId).data;
  const father = useAnimal(animal.fatherId).data;
  if (!mother && !father) return null;
  return (
    <>
      <SectionLabel title={t('family.parents')} />
      <ListCard>
        {mother && <RelativeRow relative={mother} role={t('farm:fields.motherId')} />}
        {father && <RelativeRow relative={father} role={t('farm:fields.fatherId')} />}
      </ListCard>
    </>
  );
}

function Offspring({ animal }: { animal: Animal }) {
  const { t } = useTranslation('breeding');
  const { shownCount, renderShowMoreButton } = useShowMore(PAGE_SIZE);
  const allIds = useOffspringIds(animal.id).data ?? [];
  const ids = allIds.slice(0, shownCount);
  const young = useAnimals({ ids, status: 'all' }).data ?? [];
  if (allIds.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('family.offspring', { number: allIds.length })} />
      <ListCard>
        {ids
          .flatMap((id) => young.find((relative) => relative.id === id) ?? [])
          .map((relative) => (
            <RelativeRow key={relative.id} relative={relative} />
          ))}
      </ListCard>
      {renderShowMoreButton(allIds.length)}
    </>
  );
}

function BreedingRow({ breeding, isLatest }: { breeding: Breeding; isLatest: boolean }) {
  const { t } = useTranslation('breeding');
  const navigation = useNavigation();
  const format = useFormat();
  const sire = useAnimal(breeding.sireId).data;
  const { id, animalId, method, bredOn, sireName, outcome } = breeding;
  const { status, date } =
    outcome || isLatest
      ? getBreedingState(breeding)
      : ({ status: 'repeated', date: null } as const);

  return (
    <ListRow
      {...STATUS_APPEARANCES[status]}
      title={joinDetails([t(`status.${status}`), date && format.date(date)])}
      subtitle={joinDetails([
        t(`method.${method}`),
        format.date(bredOn),
        sire ? getAnimalTitle(sire) : sireName,
      ])}
      onPress={() => navigation.navigate('BreedingForm', { animalId, breedingId: id })}
    />
  );
}

/** False for an animal that cannot breed and has no relative on record. */
export function useHasBreedingSection(animal: Animal): boolean {
  const today = useToday();
  const offspringCount = useOffspringIds(animal.id).data?.length ?? 0;
  const breedingCount = useBreedings(animal.id).data?.length ?? 0;
  const hasParent = animal.motherId !== null || animal.fatherId !== null;
  return canBreed(animal, today) || hasParent || offspringCount + breedingCount > 0;
}

export function BreedingSection({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('breeding');
  const navigation = useNavigation();
  const today = useToday();
  const breedings = useBreedings(animal.id).data ?? [];
  const params = { animalId: animal.id };
  return (
    <>
      {canBreed(animal, today) && (
        <ActionGrid>
          <ActionTile
            icon="heart-multiple-outline"
            label={t('form.title')}
            onPress={() => navigation.navigate('BreedingForm', params)}
          />
          <ActionTile
            icon="plus-circle-outline"
            tone="success"
            label={t('birth.add')}
            onPress={() => navigation.navigate('BirthForm', params)}
          />
        </ActionGrid>
      )}
      <Parents animal={animal} />
      <Offspring animal={animal} />
      {breedings.length > 0 && (
        <>
          <SectionLabel title={t('history')} />
          <ListCard>
            {breedings.map((breeding, index) => (
              <BreedingRow key={breeding.id} breeding={breeding} isLatest={index === 0} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
