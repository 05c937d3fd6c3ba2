import { and, eq } from 'drizzle-orm';

import { feedingPlans } from '../../database';
import type { RowFields, Writer } from '../../sync';

export type PlanFields = RowFields<'feedingPlan'>;

export interface SavedPlan {
  planId: string;
  /** The deleted plans that the target had before. */
  replacedIds: string[];
}

/** Deletes the plans of `targetId`, except `keptPlanId`, and returns their ids. */
export async function deleteTargetPlans(
  writer: Writer,
  targetId: string,
  keptPlanId?: string,
): Promise<string[]> {
  const rows = await writer.db
    .select({ id: feedingPlans.id })
    .from(feedingPlans)
    .where(and(eq(feedingPlans.targetId, targetId), eq(feedingPlans.isDeleted, false)));
  const ids = rows.map(({ id }) => id).filter((id) => id !== keptPlanId);
  await writer.delete('feedingPlan', ids);
  return ids;
}

/** A target has one plan, so the new one replaces any other. */
export async function createPlan(writer: Writer, fields: PlanFields): Promise<SavedPlan> {
  const replacedIds = await deleteTargetPlans(writer, fields.targetId);
  return { planId: await writer.create('feedingPlan', fields), replacedIds };
}

export async function updatePlan(
  writer: Writer,
  planId: string,
  fields: Partial<PlanFields>,
): Promise<SavedPlan> {
  const { targetId } = fields;
  const replacedIds = targetId ? await deleteTargetPlans(writer, targetId, planId) : [];
  await writer.update('feedingPlan', planId, fields);
  return { planId, replacedIds };
}
