/** Sound, haptics and screen wake. These are cues only, so no call throws or rejects. */
export interface Feedback {
  playChime(): void;
  playLightHaptic(): void;
  playAlertHaptic(): void;
  setKeepAwake(isEnabled: boolean): void;
}
