import { BlockedUsersScreen } from './screens/BlockedUsersScreen';

export { BlockedUsersRow } from './components/BlockedUsersRow';
export { ReportSheet } from './components/ReportSheet';
export { useBlocking } from './useBlocking';

export const moderationScreens = { BlockedUsers: BlockedUsersScreen };
