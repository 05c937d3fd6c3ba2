import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export { pollInbox } from './alerts';
export { InboxButton } from './components/InboxButton';
export { NotificationSettingsRow } from './components/NotificationSettingsRow';
export { INBOX_QUERY_TAG } from './queries';
export { getSubject } from './subjects';
export { usePushMessages, useSuppressAlerts } from './usePushMessages';

export const notificationsScreens = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
