import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from './haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    // The action has already succeeded, so a device without a haptic engine is not an error.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
