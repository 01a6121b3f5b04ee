import type { Translation } from '../translation';

const en = {
  title: 'Settings',
} as const;

const de: Translation<typeof en> = {
  title: 'Einstellungen',
};

export const settings = { en, de };
