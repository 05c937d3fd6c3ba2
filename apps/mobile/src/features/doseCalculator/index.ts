import { DoseCalculatorScreen } from './screens/DoseCalculatorScreen';

export { DoseActionTile } from './components/DoseActionTile';

export const doseCalculatorScreens = { DoseCalculator: DoseCalculatorScreen };
