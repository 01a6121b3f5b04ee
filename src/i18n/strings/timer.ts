import type { Translation } from '../translation';

const en = {
  title: 'Timer',
} as const;

const de: Translation<typeof en> = {
  title: 'Timer',
};

export const timer = { en, de };
