import { useNavigation } from '@react-navigation/native';

import type { EntityType } from '../../sync';
import type { Problem } from './problems';

const UNCORRECTABLE_REASONS = ['not_found', 'read_only'];

/** Returns the function that opens the rejected row's form, or null when no edit can correct it. */
export function useEditProblem({
  id,
  entityType,
  reason,
  isDeleted,
}: Problem): (() => void) | null {
  const navigation = useNavigation();
  const formOpeners: Partial<Record<EntityType, () => void>> = {
    animal: () => navigation.navigate('AnimalForm', { animalId: id }),
    group: () => navigation.navigate('GroupDetail', { groupId: id }),
    healthRecord: () => navigation.navigate('HealthRecordForm', { recordId: id }),
    vaccination: () => navigation.navigate('VaccinationForm', { vaccinationId: id }),
    feedingPlan: () => navigation.navigate('FeedingPlanForm', { planId: id }),
  };
  if (isDeleted || UNCORRECTABLE_REASONS.includes(reason)) return null;
  return formOpeners[entityType] ?? null;
}
