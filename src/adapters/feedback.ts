import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Feedback } from '../services/feedback';

export function createFeedback(): Feedback {
  return {
    playChime: () => undefined,
    playLightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
    playAlertHaptic: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
    setKeepAwake: () => undefined,
  };
}
