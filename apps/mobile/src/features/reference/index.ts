import { GuideDetailScreen } from './screens/GuideDetailScreen';
import { GuideListScreen } from './screens/GuideListScreen';
import { MedicationDetailScreen } from './screens/MedicationDetailScreen';
import { MedicationListScreen } from './screens/MedicationListScreen';

export { MedicationPickerSheet } from './components/MedicationPickerSheet';
export { MedicationRow } from './components/MedicationRow';
export { MedicationWarnings, RetiredMedicationNotice } from './components/MedicationWarnings';
export { ReviewBadge } from './components/SourceSection';
export {
  calculateDose,
  calculateFlockWaterDose,
  type Dose,
  getCourseDayCount,
  getDosagesForSpecies,
  isWeightRequired,
  listSpecies,
  splitAcrossSites,
} from '@yaylov/common/dose';
export {
  useFeeds,
  useMedication,
  useMedications,
  useMedicationsById,
  useVaccineTemplates,
} from './queries';
export { formatFigures, useMedicationText } from './useMedicationText';
export { useReferenceRefresh } from './useReferenceRefresh';

export const referenceScreens = {
  MedicationList: MedicationListScreen,
  MedicationDetail: MedicationDetailScreen,
  GuideList: GuideListScreen,
  GuideDetail: GuideDetailScreen,
};
