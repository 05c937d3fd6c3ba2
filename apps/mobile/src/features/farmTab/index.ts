import { AnimalSelectionScreen } from './AnimalSelectionScreen';

export { FarmScreen } from './FarmScreen';

export const farmTabScreens = { AnimalSelection: AnimalSelectionScreen };
