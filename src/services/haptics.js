// Tap feedback. A phone without a haptic engine rejects, which is no reason to fail a tap.
import * as Haptics from 'expo-haptics';

const ignore = () => {};

export const haptics = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
