import { BirthFormScreen } from './screens/BirthFormScreen';
import { BreedingFormScreen } from './screens/BreedingFormScreen';
import { BreedingTasksScreen } from './screens/BreedingTasksScreen';

export { BreedingSection, useHasBreedingSection } from './components/BreedingSection';
export { BreedingTasks } from './components/BreedingTasks';
export { PregnancyCard } from './components/PregnancyCard';
export { TaggingNotice } from './components/TaggingRow';
export { canBreed } from './rules';
export { useBirthReminders } from './useBirthReminders';

export const breedingScreens = {
  BirthForm: BirthFormScreen,
  BreedingForm: BreedingFormScreen,
  BreedingTasks: BreedingTasksScreen,
};
