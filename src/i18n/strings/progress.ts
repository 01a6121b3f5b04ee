import type { Translation } from '../translation';

const en = {
  title: 'Progress',
} as const;

const de: Translation<typeof en> = {
  title: 'Verlauf',
};

export const progress = { en, de };
