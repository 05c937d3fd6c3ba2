import { AnimalHistoryScreen } from './screens/AnimalHistoryScreen';
import { HealthRecordDetailScreen } from './screens/HealthRecordDetailScreen';
import { HealthRecordFormScreen } from './screens/HealthRecordFormScreen';
import { VaccinationBatchScreen } from './screens/VaccinationBatchScreen';
import { VaccinationDetailScreen } from './screens/VaccinationDetailScreen';
import { VaccinationFormScreen } from './screens/VaccinationFormScreen';
import { WithdrawalDetailScreen } from './screens/WithdrawalDetailScreen';
import { WithdrawalFormScreen } from './screens/WithdrawalFormScreen';

export { getWithdrawalEndDate } from '../../database';
export { useDeleteRows, useQuickWrite, useRecordTreatments, useUndoableWrite } from './actions';
export {
  AnimalHealthTiles,
  AnimalHistorySection,
  AnimalVaccinationsSection,
  AnimalWithdrawalNotice,
  GroupVaccinationTile,
} from './components/animalSections';
export { DueBatchRow } from './components/DueBatchRow';
export { FarmWithdrawalNotice, PRODUCT_ICONS } from './components/FarmWithdrawalNotice';
export { FirstVaccinationCard } from './components/FirstVaccinationCard';
export { VaccinationReminderSwitch } from './components/reminderControls';
export { SharedHistoryView } from './components/SharedHistoryView';
export { WithdrawalNotice } from './components/WithdrawalNotice';
export { HealthEntryForm } from './forms/HealthEntryForm';
export { MAX_NAME_LENGTH } from './forms/recordSchema';
export { WithdrawalFields } from './forms/WithdrawalFields';
export { getWithdrawalValues, withdrawalSchema } from './forms/withdrawalSchema';
export { recordTreatments, type Treatment } from './records/writes';
export { BIRTH_REMINDERS } from './reminders/schedule';
export { useCancelRemindersOnSignOut, useReminders } from './reminders/useReminders';
export { useReminderSetting } from './reminders/useReminderSetting';
export { useVaccinationReminders } from './reminders/useVaccinationReminders';
export { HealthScreen } from './screens/HealthScreen';
export { useDueSummary } from './useDueSummary';
export { useHealthMarks } from './useHealthMarks';
export { useHealthText } from './useHealthText';
export { useRestrictedAnimals } from './useRestrictedAnimals';
export { listRunningWithdrawals } from './withdrawal/queries';
export { getApplicableProducts, type Product } from './withdrawal/rules';

export const healthScreens = {
  AnimalHistory: AnimalHistoryScreen,
  HealthRecordDetail: HealthRecordDetailScreen,
  HealthRecordForm: HealthRecordFormScreen,
  VaccinationBatch: VaccinationBatchScreen,
  VaccinationDetail: VaccinationDetailScreen,
  VaccinationForm: VaccinationFormScreen,
  WithdrawalDetail: WithdrawalDetailScreen,
  WithdrawalForm: WithdrawalFormScreen,
};
