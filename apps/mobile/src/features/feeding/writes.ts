import { and, eq } from 'drizzle-orm';

import { feedingPlans } from '../../database';
import type { RowFields, Writer } from '../../sync';

export type PlanFields = RowFields<'feedingPlan'>;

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

/** Returns the new plan's id. A target has one plan, so the new one replaces any other. */
export async function createPlan(writer: Writer, fields: PlanFields): Promise<string> {
  await deleteTargetPlans(writer, fields.targetId);
  return writer.create('feedingPlan', fields);
}

export async function updatePlan(
  writer: Writer,
  planId: string,
  fields: Partial<PlanFields>,
): Promise<void> {
  if (fields.targetId) await deleteTargetPlans(writer, fields.targetId, planId);
  await writer.update('feedingPlan', planId, fields);
}
