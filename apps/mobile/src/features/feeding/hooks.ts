import type { UseQueryResult } from '@tanstack/react-query';

import { type FeedItem, feedingPlans } from '../../database';
import { useFormat } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { ANIMAL_TABLES, type AnimalFilter, type AnimalTarget, getAnimalTitle } from '../farm';
import { useFeeds } from '../reference';
import { type CurrentPlan, listCurrentPlans } from './queries';

const CURRENT_PLANS_QUERY = {
  queryKey: ['feedingPlans'],
  tables: [feedingPlans, ...ANIMAL_TABLES],
  queryFn: listCurrentPlans,
};

export function useCurrentPlans(): UseQueryResult<CurrentPlan[]> {
  return useLocalQuery(CURRENT_PLANS_QUERY);
}

/** The data is null when `findPlan` finds none. */
export function usePlan(
  findPlan: (plans: CurrentPlan[]) => CurrentPlan | undefined,
): UseQueryResult<CurrentPlan | null> {
  return useLocalQuery({ ...CURRENT_PLANS_QUERY, select: (plans) => findPlan(plans) ?? null });
}

/** Returns a function that gives a feed's name in the current language, or else the stored one. */
export function useFeedName(): (item: FeedItem) => string {
  const format = useFormat();
  const feeds = useFeeds().data;
  return ({ feed, feedId }) => {
    const referenceFeed = feeds?.find(({ id }) => id === feedId);
    return referenceFeed ? format.localized(referenceFeed, 'name') : feed;
  };
}

export function getTargetName({ groupName, animalTag, animalName }: CurrentPlan): string {
  return groupName ?? getAnimalTitle({ tag: animalTag, name: animalName });
}

/** Selects the active animals of `target`, and none for null. */
export function getMemberFilter(target: AnimalTarget | null): AnimalFilter {
  if (target === null) return { ids: [] };
  return target.targetType === 'group' ? { groupId: target.targetId } : { ids: [target.targetId] };
}
