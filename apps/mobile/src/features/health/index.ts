import { AnimalHistoryScreen } from './screens/AnimalHistoryScreen';
import { HealthRecordDetailScreen } from './screens/HealthRecordDetailScreen';
import { HealthRecordFormScreen } from './screens/HealthRecordFormScreen';
import { VaccinationBatchScreen } from './screens/VaccinationBatchScreen';
import { VaccinationDetailScreen } from './screens/VaccinationDetailScreen';
import { VaccinationFormScreen } from './screens/VaccinationFormScreen';
import { WithdrawalDetailScreen } from './screens/WithdrawalDetailScreen';
import { WithdrawalFormScreen } from './screens/WithdrawalFormScreen';

export { getWithdrawalEndDate } from '../../database';
export { useRecordTreatments } from './actions';
export { AnimalHealthTiles, GroupVaccinationTile } from './components/actionTiles';
export {
  AnimalHistorySection,
  AnimalVaccinationsSection,
  AnimalWithdrawalNotice,
} from './components/animalSections';
export { DueBatchRow } from './components/DueBatchRow';
export { FarmWithdrawalNotice } from './components/FarmWithdrawalNotice';
export { FirstVaccinationCard } from './components/FirstVaccinationCard';
export { ReminderPermissionNotice, VaccinationReminderSwitch } from './components/reminderControls';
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
export { useDeleteRows, useQuickWrite, useUndoableWrite } from './undoableWrites';
export { useDueSummary } from './useDueSummary';
export { useHealthMarks } from './useHealthMarks';
export { useHealthText } from './useHealthText';
export { useRestrictedAnimals } from './useRestrictedAnimals';
export { PRODUCT_ICONS } from './withdrawal/productIcons';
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
