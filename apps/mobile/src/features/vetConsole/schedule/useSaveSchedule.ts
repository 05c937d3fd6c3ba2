import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { saveOwnSchedule, type WeeklySchedule } from '@yaylov/api-client';
import { getOwnScheduleQueryKey, listOwnSlotsQueryKey } from '@yaylov/api-client/query';

import { expandHours, type WorkingHours } from './periods';

/** Replaces the whole weekly schedule. */
export function useSaveSchedule(): UseMutationResult<WeeklySchedule, Error, WorkingHours[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (schedule: WorkingHours[]) =>
      (await saveOwnSchedule({ body: { periods: expandHours(schedule) } })).data,
    onSuccess: (schedule) => {
      queryClient.setQueryData(getOwnScheduleQueryKey(), schedule);
      void queryClient.invalidateQueries({ queryKey: listOwnSlotsQueryKey() });
    },
  });
}
