import { AnimalFormScreen } from './form/AnimalFormScreen';

export { ANIMAL_TABLES, animalColumns } from './animalColumns';
export { getExactBirthDate, hasReachedAge } from './animalDates';
export { getAnimal, listAnimalIds, listAnimals, listTargetAnimals } from './animalQueries';
export { getAnimalTitle, joinDetails, useAnimalText } from './animalText';
export { createAnimals, restoreAnimal, updateAnimal } from './animalWrites';
export { AnimalOptions } from './components/AnimalOptions';
export { AnimalPickerField, AnimalPickerSheet } from './components/AnimalPicker';
export { AnimalPicture } from './components/AnimalPicture';
export { AnimalRow } from './components/AnimalRow';
export { GroupNameSheet } from './components/GroupNameSheet';
export { GroupPickerField } from './components/GroupPickerField';
export { GROUP_ICON, GroupRow } from './components/GroupRow';
export { LoadedAnimal } from './components/LoadedAnimal';
export { MissingAnimal } from './components/MissingAnimal';
export { TargetPickerField } from './components/TargetPickerField';
export { disposeAnimals, returnAnimals } from './disposal';
export { FarmError } from './FarmError';
export { createFlock, listFlockChanges, recordFlockChange } from './flockChanges';
export { listGroups } from './groupQueries';
export {
  useAnimal,
  useAnimals,
  useGroup,
  useGroups,
  useHeadCount,
  usePagedAnimals,
  useSpeciesCounts,
} from './hooks';
export { findTakenTags, suggestTags } from './tags';
export * from './types';
export { useAddAnimalAction } from './useAddAnimalAction';
export { NEW_GROUP_VALUE, useGroupOptions } from './useGroupOptions';
export { useMoveAnimals } from './useMoveAnimals';
export { useSendAnimal } from './useSendAnimal';
export { useSpeciesOptions } from './useSpeciesOptions';
export { type DatedWeight, deleteWeight, listWeights, recordWeights } from './weights';

export const farmScreens = { AnimalForm: AnimalFormScreen };
