import type { Translation } from '../translation';

const en = {
  title: 'Reflections',
} as const;

const de: Translation<typeof en> = {
  title: 'Rückblicke',
};

export const journal = { en, de };
