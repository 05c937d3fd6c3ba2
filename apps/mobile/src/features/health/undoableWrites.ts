import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { type EntityType, type Undo, useStore, type Writer } from '../../sync';

type UndoableWrite = (message: string, work: (writer: Writer) => Promise<Undo>) => Promise<void>;
type DeleteRows = (entityType: EntityType, ids: readonly string[]) => Promise<boolean>;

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
