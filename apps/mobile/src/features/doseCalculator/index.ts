import { DoseCalculatorScreen } from './screens/DoseCalculatorScreen';

export { DoseActionTile } from './components/DoseActionTile';
export { CourseCard } from './components/PlanAdjustments';
export { ProhibitionNotices, WithdrawalPreview } from './components/WithdrawalPreview';
export { formatDoseMl } from './doseText';
export { type NumberInput, readNumberInput } from './numberInput';
export { getWeightQuality } from './weightQuality';

export const doseCalculatorScreens = { DoseCalculator: DoseCalculatorScreen };
