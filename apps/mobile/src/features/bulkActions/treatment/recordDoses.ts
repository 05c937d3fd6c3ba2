import { groupBy, type Undo, type Writer } from '../../../sync';
import { recordTreatments, type Treatment } from '../../health';
import type { PlannedDose } from './planDoses';

/** Writes one record per dose, with the course and withdrawal periods of the animal's species. */
export async function recordDoses(
  writer: Writer,
  treatment: Treatment,
  doses: readonly PlannedDose[],
): Promise<Undo> {
  const recordIds: string[] = [];
  for (const [regimen, regimenDoses] of groupBy(doses, (dose) => dose.regimen)) {
    const { courseDayCount, dosage } = regimen;
    const { meatWithdrawal, milkWithdrawal, eggWithdrawal } = dosage;
    const ids = await recordTreatments(
      writer,
      { ...treatment, courseDayCount, meatWithdrawal, milkWithdrawal, eggWithdrawal },
      regimenDoses.map(({ animal, doseMl }) => ({ animalId: animal.id, doseMl })),
    );
    recordIds.push(...ids);
  }
  return (undoWriter) => undoWriter.delete('healthRecord', recordIds);
}
