import type { Translation } from '../translation';

const en = {
  title: 'Library',
} as const;

const de: Translation<typeof en> = {
  title: 'Übungen',
};

export const exercises = { en, de };
