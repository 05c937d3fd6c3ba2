import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { SyncNotice, SyncStatusRow, SyncStrip } from './components/statusLinks';

export const syncStatusScreens = { SyncStatus: SyncStatusScreen };
