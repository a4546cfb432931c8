import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone with no vibrator must not fail the action that asked for it.
const ignoreFailure = () => {};

export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreFailure),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure),
};
