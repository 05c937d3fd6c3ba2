import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { type RowEdit, useLocalMutation, useStore } from '../../sync';
import { listAnimals } from './animalQueries';

interface Move {
  animalIds: readonly string[];
  /** Null takes the animals out of their groups. */
  groupId: string | null;
}

/** Moves animals to a group, with a toast whose undo returns each one to its previous group. */
export function useMoveAnimals(): UseMutationResult<RowEdit<'animal'>[], Error, Move> {
  const { t } = useTranslation('farm');
  const store = useStore();
  const toast = useToast();
  return useLocalMutation(
    async (writer, { animalIds, groupId }: Move) => {
      const animals = await listAnimals(writer.db, { ids: animalIds, status: 'all' });
      await writer.updateMany(
        'animal',
        animals.map(({ id }) => ({ id, fields: { groupId } })),
      );
      return animals.map((animal): RowEdit<'animal'> => ({
        id: animal.id,
        fields: { groupId: animal.groupId },
      }));
    },
    {
      onError: toast.showError,
      onSuccess: (undoEdits, { groupId }) =>
        toast.show(
          t(groupId === null ? 'groups.membersRemoved' : 'groups.membersAdded', {
            count: undoEdits.length,
          }),
          {
            onUndo: () => store.write((writer) => writer.updateMany('animal', undoEdits)),
          },
        ),
    },
  );
}
