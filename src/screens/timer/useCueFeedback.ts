import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Cue } from '../../domain/cues';
import { useServices } from '../../services/ServicesContext';

/** Announces each cue to screen readers, and plays a haptic when one cue follows another. */
export function useCueFeedback(cue: Cue, announcement: string): void {
  const { feedback } = useServices();
  const previousCue = useRef(cue);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    if (cue !== previousCue.current) feedback.playLightHaptic();
    previousCue.current = cue;
  }, [cue, announcement, feedback]);
}
