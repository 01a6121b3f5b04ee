import type { RepsInReserve } from './types';
import type { Localized } from '../../src/domain/language';

export const RESERVE_HINTS: Record<RepsInReserve, Localized> = {
  1: { en: 'one rep in reserve', de: 'eine Wiederholung in Reserve' },
  2: { en: 'two reps in reserve', de: 'zwei Wiederholungen in Reserve' },
  3: { en: 'three reps in reserve', de: 'drei Wiederholungen in Reserve' },
};

export const LOAD_HINTS = {
  deload: { en: 'light, five reps in reserve', de: 'leicht, fünf Wiederholungen in Reserve' },
  hold: { en: 'stop before your form slips', de: 'nur solange die Haltung stimmt' },
  deloadHold: { en: 'stop well before it gets hard', de: 'aufhören, bevor es schwer wird' },
  easyPace: { en: 'easy pace', de: 'lockeres Tempo' },
  steadyPace: { en: 'at a pace that lets you talk', de: 'so, dass du noch reden kannst' },
  intervalPace: { en: 'hard, but not all out', de: 'hart, aber nicht am Limit' },
} satisfies Record<string, Localized>;
