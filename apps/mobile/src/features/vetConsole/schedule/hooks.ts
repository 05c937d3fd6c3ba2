import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { saveOwnSchedule, type WeeklySchedule } from '@yaylov/api-client';
import {
  getOwnScheduleOptions,
  getOwnScheduleQueryKey,
  listOwnSlotsQueryKey,
} from '@yaylov/api-client/query';

import { expandHours, type WorkingHours } from './periods';

/** False while the schedule is unknown. */
export function useIsScheduleEmpty(): boolean {
  return useQuery(getOwnScheduleOptions()).data?.periods.length === 0;
}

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
