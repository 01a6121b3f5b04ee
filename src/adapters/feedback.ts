import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import chimeAsset from '../../assets/sounds/timer_chime.wav';
import type { Feedback } from '../services/feedback';

const KEEP_AWAKE_TAG = 'askesis';

function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export function createFeedback(): Feedback {
  // One player for the life of the app, so that leaving a screen does not cut the chime off.
  const player = createAudioPlayer(chimeAsset);
  let isAudioModeSet = false;

  async function playChime() {
    // Once only, because Android resets its audio routing on every call.
    if (!isAudioModeSet) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      isAudioModeSet = true;
    }
    // A player stays at its end position after playback.
    await player.seekTo(0);
    player.play();
  }

  return {
    playChime: () => ignoreRejection(playChime()),
    playLightHaptic: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
    playAlertHaptic: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
    setKeepAwake: (isEnabled) =>
      ignoreRejection(
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
  };
}
