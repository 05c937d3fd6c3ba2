import { AccountDeletionScreen } from './AccountDeletionScreen';

export { AccountDeletionRow } from './AccountDeletionRow';
export { PendingDeletionScreen } from './PendingDeletionScreen';

export const accountDeletionScreens = { AccountDeletion: AccountDeletionScreen };
