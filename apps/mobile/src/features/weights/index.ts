import { WeighingEditScreen } from './WeighingEditScreen';
import { WeighingFormScreen } from './WeighingFormScreen';
import { WeightHistoryScreen } from './WeightHistoryScreen';

export { WeightSummary } from './WeightSummary';

export const weightsScreens = {
  WeighingEdit: WeighingEditScreen,
  WeighingForm: WeighingFormScreen,
  WeightHistory: WeightHistoryScreen,
};
