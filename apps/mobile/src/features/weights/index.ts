import { WeighingFormScreen } from './WeighingFormScreen';
import { WeightHistoryScreen } from './WeightHistoryScreen';

export { useConfirmWeight } from './useConfirmWeight';
export { WeightSummary } from './WeightSummary';

export const weightsScreens = {
  WeighingForm: WeighingFormScreen,
  WeightHistory: WeightHistoryScreen,
};
