import type { Translation } from '../translation';

const en = {
  title: 'About',
} as const;

const de: Translation<typeof en> = {
  title: 'Info',
};

export const about = { en, de };
