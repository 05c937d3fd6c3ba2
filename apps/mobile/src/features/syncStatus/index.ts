import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { SyncStrip } from './components/SyncStrip';

export const syncStatusScreens = { SyncStatus: SyncStatusScreen };
