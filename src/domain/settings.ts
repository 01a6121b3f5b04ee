import type { IsoDate, Timestamp } from './dates';
import type { Language } from './language';
import type { PracticeMinutes } from './practices';
import type { Level } from './programme';

export interface Settings {
  language: Language;
  level: Level;
  programmeStart: IsoDate;
  disclaimerAccepted: boolean;
  healthLinked: boolean;
  ringDeviceId: string | null;
  ringName: string | null;
  restTimerEnabled: boolean;
  /** The duration last chosen for a practice. */
  practiceMinutes: PracticeMinutes;
  halfwayChimeEnabled: boolean;
  /** Whether the Timer has said that a locked phone cannot chime without permission. */
  chimeNoticeShown: boolean;
  lastBackupAt: Timestamp | null;
}

export type InitialChoices = Pick<Settings, 'language' | 'level' | 'programmeStart'>;

export function createSettings(choices: InitialChoices): Settings {
  return {
    ...choices,
    disclaimerAccepted: true,
    healthLinked: false,
    ringDeviceId: null,
    ringName: null,
    restTimerEnabled: true,
    practiceMinutes: 5,
    halfwayChimeEnabled: false,
    chimeNoticeShown: false,
    lastBackupAt: null,
  };
}
