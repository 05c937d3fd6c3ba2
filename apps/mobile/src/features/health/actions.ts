import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useToday } from '../../i18n';
import { type EntityType, type Undo, useStore, type Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import { type AnimalDose, recordTreatments, type Treatment } from './records/writes';
import { completeVaccinations, moveVaccinations } from './vaccinations/writes';

type UndoableWrite = (message: string, work: (writer: Writer) => Promise<Undo>) => Promise<void>;
type DeleteRows = (entityType: EntityType, ids: readonly string[]) => Promise<boolean>;
type ReadIds = (writer: Writer) => Promise<readonly string[]> | readonly string[];

/** The returned function runs `work`, then shows `message` with Undo. It throws on a failure. */
export function useUndoableWrite(): UndoableWrite {
  const store = useStore();
  const toast = useToast();
  return async (message, work) => {
    const undo = await store.write(work);
    toast.show(message, { onUndo: () => store.write(undo) });
  };
}

/** For one-tap actions: a failure is shown in a toast, and the result says whether it succeeded. */
export function useQuickWrite(): (...args: Parameters<UndoableWrite>) => Promise<boolean> {
  const toast = useToast();
  const write = useUndoableWrite();
  return async (message, work) => {
    try {
      await write(message, work);
      return true;
    } catch (error) {
      toast.showError(error);
      return false;
    }
  };
}

export function useDeleteRows(): DeleteRows {
  const { t } = useTranslation();
  const tryWrite = useQuickWrite();
  return (entityType, ids) =>
    tryWrite(t('deleted'), async (writer) => {
      await writer.delete(entityType, ids);
      return (undoWriter) => undoWriter.restore(entityType, ids);
    });
}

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

interface HealthActions {
  /** Marks the doses that `readIds` gives as done on `doneDate`, which defaults to today. */
  completeDoses: (readIds: ReadIds, doneDate?: CalendarDate) => Promise<boolean>;
  moveDoses: (ids: readonly string[], dueDate: CalendarDate) => Promise<boolean>;
  deleteRows: DeleteRows;
}

/** One-tap actions. Each shows its outcome in a toast and resolves to whether it succeeded. */
export function useHealthActions(): HealthActions {
  const { t } = useTranslation('health');
  const today = useToday();
  const tryWrite = useQuickWrite();
  const deleteRows = useDeleteRows();

  return {
    completeDoses: (readIds, doneDate = today) =>
      tryWrite(t('vaccination.completed'), async (writer) =>
        completeVaccinations(writer, await readIds(writer), doneDate),
      ),
    moveDoses: (ids, dueDate) =>
      tryWrite(t('vaccination.postponed'), (writer) => moveVaccinations(writer, ids, dueDate)),
    deleteRows,
  };
}
