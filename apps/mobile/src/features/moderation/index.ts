import { BlockedUsersScreen } from './screens/BlockedUsersScreen';

export { BlockedUsersRow } from './components/BlockedUsersRow';
export { ReportMenu } from './components/ReportMenu';
export { ReportSheet } from './components/ReportSheet';
export { useBlocking } from './useBlocking';

export const moderationScreens = { BlockedUsers: BlockedUsersScreen };
