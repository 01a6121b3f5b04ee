import type { Translation } from '../translation';

const en = {
  title: 'Ring',
} as const;

const de: Translation<typeof en> = {
  title: 'Ring',
};

export const devices = { en, de };
