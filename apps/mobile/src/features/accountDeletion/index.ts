import { AccountDeletionScreen } from './AccountDeletionScreen';

export { AccountDeletionRow } from './AccountDeletionRow';
export { PendingDeletionScreen } from './PendingDeletionScreen';
export { SuspendedAccountScreen } from './SuspendedAccountScreen';

export const accountDeletionScreens = { AccountDeletion: AccountDeletionScreen };
