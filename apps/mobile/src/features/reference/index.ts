export { MedicationPickerSheet } from './components/MedicationPickerSheet';
export { MedicationRow } from './components/MedicationRow';
export {
  calculateDose,
  type Dose,
  type DoseResult,
  getCourseDayCount,
  getDosagesForSpecies,
  isWeightRequired,
  roundDoseMl,
  splitAcrossSites,
} from './dose/calculateDose';
export {
  useFeeds,
  useMedication,
  useMedications,
  useMedicationsById,
  useVaccineTemplates,
} from './queries';
export { formatFigures, useMedicationText } from './useMedicationText';
export { useReferenceRefresh } from './useReferenceRefresh';
