import type { Translation } from '../translation';

const en = {
  title: 'Body',
} as const;

const de: Translation<typeof en> = {
  title: 'Körper',
};

export const body = { en, de };
