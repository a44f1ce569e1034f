import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Some devices have no motor, which is no reason for an action to fail.
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  failure: () => play(notificationAsync(NotificationFeedbackType.Error)),
  selection: () => play(selectionAsync()),
};
