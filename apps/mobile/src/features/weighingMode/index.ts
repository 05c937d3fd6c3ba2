import { WeighingModeScreen } from './WeighingModeScreen';

export const weighingModeScreens = { WeighingMode: WeighingModeScreen };
