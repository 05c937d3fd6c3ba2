import { and, desc, eq } from 'drizzle-orm';

import { animals, type Db, type FeedingPlan, feedingPlans, groups } from '../../database';

export interface CurrentPlan extends FeedingPlan {
  /** The group's name, or null for an animal's own plan. */
  groupName: string | null;
  animalTag: string | null;
  animalName: string | null;
}

/**
 * Lists the plan in force for each undeleted animal and group. Two phones can each create a plan
 * for one target; the one changed last is in force.
 */
export async function listCurrentPlans(db: Db): Promise<CurrentPlan[]> {
  const rows = await db
    .select({
      plan: feedingPlans,
      groupName: groups.name,
      animalId: animals.id,
      animalTag: animals.tag,
      animalName: animals.name,
    })
    .from(feedingPlans)
    .leftJoin(groups, and(eq(groups.id, feedingPlans.targetId), eq(groups.isDeleted, false)))
    .leftJoin(
      animals,
      and(
        eq(animals.id, feedingPlans.targetId),
        eq(animals.isDeleted, false),
        eq(animals.status, 'active'),
      ),
    )
    .where(eq(feedingPlans.isDeleted, false))
    .orderBy(desc(feedingPlans.updatedAt), feedingPlans.id);

  const plansByTargetId = new Map<string, CurrentPlan>();
  for (const { plan, animalId, ...names } of rows) {
    const hasTarget = animalId !== null || names.groupName !== null;
    if (hasTarget && !plansByTargetId.has(plan.targetId)) {
      plansByTargetId.set(plan.targetId, { ...plan, ...names });
    }
  }
  return [...plansByTargetId.values()];
}

/** An animal's own plan overrides its group's. */
export function findAnimalPlan(
  plans: readonly CurrentPlan[],
  animal: { id: string; groupId: string | null },
): CurrentPlan | undefined {
  return (
    plans.find(({ targetId }) => targetId === animal.id) ??
    plans.find(({ targetId }) => targetId === animal.groupId)
  );
}
