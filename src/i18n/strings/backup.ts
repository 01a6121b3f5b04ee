import type { Translation } from '../translation';

const en = {
  title: 'Backup',
} as const;

const de: Translation<typeof en> = {
  title: 'Sicherung',
};

export const backup = { en, de };
