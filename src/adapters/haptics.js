import * as Haptics from 'expo-haptics';

export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playSelection: () => Haptics.selectionAsync(),
};
