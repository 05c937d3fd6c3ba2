import { YieldScreen } from './YieldScreen';

export { DailyYieldPrompts } from './DailyYieldPrompts';
export { YieldTiles } from './YieldTiles';

export const yieldsScreens = { YieldDetail: YieldScreen };
