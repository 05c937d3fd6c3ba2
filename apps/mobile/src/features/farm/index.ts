export { ANIMAL_TABLES, animalColumns } from './animalColumns';
export {
  countHeads,
  getAnimal,
  listAnimalIds,
  listAnimals,
  listTargetAnimals,
} from './animalQueries';
export { getAnimalTitle, joinDetails, useAnimalSummary, useAnimalText } from './animalText';
export { createAnimals, restoreAnimal, updateAnimal } from './animalWrites';
export { FarmError } from './FarmError';
export { listGroups } from './groupQueries';
export { useAnimal, useAnimals, useGroup, useGroups, useHeadCount } from './hooks';
export { findTakenTags, incrementTag, suggestTags } from './tags';
export * from './types';
export { listWeights, recordWeights } from './weights';
