import { ChatPhotoScreen } from './screens/ChatPhotoScreen';
import { ChatScreen } from './screens/ChatScreen';
import { ConversationListScreen } from './screens/ConversationListScreen';

export { ContactCard } from './components/ContactCard';
export { ConversationRow } from './components/ConversationRow';
export { MessagesButton } from './components/MessagesButton';
export { PhotoLink } from './components/PhotoLink';
export { useChatDelivery } from './useChatDelivery';

export const chatScreens = {
  Chat: ChatScreen,
  ChatPhoto: ChatPhotoScreen,
  ConversationList: ConversationListScreen,
};
