import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components';
import { useToday } from '../../i18n';
import type { CalendarDate } from '../../text';
import { type Animal, type AnimalTarget, hasReachedAge } from '../farm';
import { getApplicableProducts } from '../health';
import { useTargetAnimals } from './hooks';
import type { YieldProduct } from './rules';

/** Keeps the tiles off the young. */
const MIN_AGE_MONTHS = { milk: 12, egg: 4 };
const TILE_ICONS = { milk: 'cup-water', egg: 'egg-outline' } as const;

function canYield(animal: Animal, product: YieldProduct, today: CalendarDate): boolean {
  return (
    getApplicableProducts(animal).includes(product) &&
    hasReachedAge(animal, MIN_AGE_MONTHS[product], today)
  );
}

/** One tile for each product that the animal, or a member of the group, can give. */
export function YieldTiles(target: AnimalTarget): ReactNode {
  const { t } = useTranslation('yields');
  const navigation = useNavigation();
  const today = useToday();
  const animals = useTargetAnimals(target).data ?? [];
  return (['milk', 'egg'] as const)
    .filter((product) => animals.some((animal) => canYield(animal, product, today)))
    .map((product) => (
      <ActionTile
        key={product}
        icon={TILE_ICONS[product]}
        tone="info"
        label={t(`${product}.title`)}
        onPress={() => navigation.navigate('YieldDetail', { ...target, product })}
      />
    ));
}
