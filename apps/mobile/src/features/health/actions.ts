import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../i18n';
import type { Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import { type AnimalDose, recordTreatments, type Treatment } from './records/writes';
import { useQuickWrite, useUndoableWrite } from './undoableWrites';
import { completeVaccinations, moveVaccinations } from './vaccinations/writes';

type ReadIds = (writer: Writer) => Promise<readonly string[]> | readonly string[];

export function useRecordTreatments(): UseMutationResult<
  void,
  Error,
  { treatment: Treatment; doses: readonly AnimalDose[] }
> {
  const { t } = useTranslation('health');
  const write = useUndoableWrite();
  return useMutation({
    networkMode: 'always',
    mutationFn: ({ treatment, doses }) =>
      write(t('record.treatmentSaved'), async (writer) => {
        const recordIds = await recordTreatments(writer, treatment, doses);
        return (undoWriter) => undoWriter.delete('healthRecord', recordIds);
      }),
  });
}

interface DoseActions {
  /** Marks the doses that `readIds` gives as done on `doneDate`, which defaults to today. */
  completeDoses: (readIds: ReadIds, doneDate?: CalendarDate) => Promise<boolean>;
  moveDoses: (ids: readonly string[], dueDate: CalendarDate) => Promise<boolean>;
}

/** One-tap actions. Each shows its outcome in a toast and resolves to whether it succeeded. */
export function useDoseActions(): DoseActions {
  const { t } = useTranslation('health');
  const today = useToday();
  const tryWrite = useQuickWrite();

  return {
    completeDoses: (readIds, doneDate = today) =>
      tryWrite(t('vaccination.completed'), async (writer) =>
        completeVaccinations(writer, await readIds(writer), doneDate),
      ),
    moveDoses: (ids, dueDate) =>
      tryWrite(t('vaccination.postponed'), (writer) => moveVaccinations(writer, ids, dueDate)),
  };
}
