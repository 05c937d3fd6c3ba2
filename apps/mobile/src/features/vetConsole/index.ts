import { VetApplicationScreen } from './application/VetApplicationScreen';
import { VisitCompletionScreen } from './completion/VisitCompletionScreen';
import { VisitEntryScreen } from './completion/VisitEntryScreen';
import { VetConsoleScreen } from './day/VetConsoleScreen';
import { VetScheduleScreen } from './schedule/VetScheduleScreen';
import { VetSlotsScreen } from './schedule/VetSlotsScreen';
import { WorkingHoursFormScreen } from './schedule/WorkingHoursFormScreen';

export { VetSettingsRow } from './application/VetSettingsRow';
export { VetDay } from './day/VetDay';

export const vetConsoleScreens = {
  VetApplication: VetApplicationScreen,
  VetConsole: VetConsoleScreen,
  VetSchedule: VetScheduleScreen,
  VetSlots: VetSlotsScreen,
  VisitCompletion: VisitCompletionScreen,
  VisitEntry: VisitEntryScreen,
  WorkingHoursForm: WorkingHoursFormScreen,
};
