import { TagRangeScreen } from './tagRange/TagRangeScreen';
import { BulkTreatmentScreen } from './treatment/BulkTreatmentScreen';

export { BulkActionBar } from './BulkActionBar';
export { useAnimalSelection } from './useAnimalSelection';

export const bulkActionsScreens = { TagRange: TagRangeScreen, BulkTreatment: BulkTreatmentScreen };
