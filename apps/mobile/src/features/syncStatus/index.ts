import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { SyncStatusRow, SyncStrip } from './components/statusLinks';

export const syncStatusScreens = { SyncStatus: SyncStatusScreen };
