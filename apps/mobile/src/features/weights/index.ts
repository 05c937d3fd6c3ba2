import { WeighingFormScreen } from './WeighingFormScreen';
import { WeightHistoryScreen } from './WeightHistoryScreen';

export { WeightSummary } from './WeightSummary';

export const weightsScreens = {
  WeighingForm: WeighingFormScreen,
  WeightHistory: WeightHistoryScreen,
};
