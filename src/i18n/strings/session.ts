import type { Translation } from '../translation';

const en = {
  title: 'Session',
} as const;

const de: Translation<typeof en> = {
  title: 'Training',
};

export const session = { en, de };
