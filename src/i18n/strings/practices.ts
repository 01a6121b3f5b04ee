import type { Translation } from '../translation';

const en = {
  title: 'Practice',
} as const;

const de: Translation<typeof en> = {
  title: 'Übung',
};

export const practices = { en, de };
