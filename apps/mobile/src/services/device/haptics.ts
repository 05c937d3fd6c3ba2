import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { Haptics } from '../types';

function playFeedback(type: NotificationFeedbackType): void {
  // A phone without a vibration motor rejects; the action that asked for feedback still succeeded.
  notificationAsync(type).catch(() => undefined);
}

export const haptics: Haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyError: () => playFeedback(NotificationFeedbackType.Error),
};
