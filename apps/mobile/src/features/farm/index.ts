import { AnimalFormScreen } from './form/AnimalFormScreen';

export { ANIMAL_TABLES, animalColumns } from './animalColumns';
export { getExactBirthDate, hasReachedAge } from './animalDates';
export {
  getAnimal,
  listAnimalIds,
  listAnimals,
  listTargetAnimals,
  sumHeadCounts,
} from './animalQueries';
export { getAnimalTitle, joinDetails, useAnimalText } from './animalText';
export { createAnimals, restoreAnimal, updateAnimal } from './animalWrites';
export { AnimalOptions } from './components/AnimalOptions';
export { AnimalPickerField, AnimalPickerSheet } from './components/AnimalPicker';
export { AnimalPicture } from './components/AnimalPicture';
export { AnimalRow } from './components/AnimalRow';
export { DeleteEntryButton } from './components/DeleteEntryButton';
export { FarmNotRestored } from './components/FarmNotRestored';
export { GroupNameSheet } from './components/GroupNameSheet';
export { GroupPickerSheet } from './components/GroupPickerSheet';
export { GROUP_ICON, GroupRow } from './components/GroupRow';
export { LoadedAnimal } from './components/LoadedAnimal';
export { MissingAnimal } from './components/MissingAnimal';
export { TargetPickerField } from './components/TargetPickerField';
export { disposeAnimals, getDisposedStatus, returnAnimals } from './disposal';
export { FarmError } from './FarmError';
export {
  createFlock,
  listFlockChanges,
  recordFlockChange,
  updateFlockChange,
} from './flockChanges';
export { BreedField } from './form/BreedField';
export {
  AcquiredOnField,
  GroupField,
  SexField,
  SpeciesField,
  TagField,
  WeightField,
} from './form/fields';
export { listGroups } from './groupQueries';
export {
  useAnimal,
  useAnimals,
  useGroup,
  useGroups,
  useHeadCount,
  usePagedAnimals,
  useSnapshotQuery,
  useSpeciesCounts,
} from './hooks';
export { findTakenTags, suggestTags } from './tags';
export { expandTagRange, MAX_RANGE_SIZE } from './tagSeries';
export { toggleMember } from './toggleMember';
export * from './types';
export { useAddAnimalAction } from './useAddAnimalAction';
export { useConfirmWeight } from './useConfirmWeight';
export { useMoveAnimals } from './useMoveAnimals';
export { useSendAnimal } from './useSendAnimal';
export { useSpeciesOptions } from './useSpeciesOptions';
export {
  type DatedWeight,
  deleteWeight,
  listWeights,
  recordWeights,
  updateWeight,
} from './weights';

export const farmScreens = { AnimalForm: AnimalFormScreen };
