import type { Translation } from '../../src/i18n/translation';
import { useFormatter } from '../../src/i18n/useFormatter';

const en = {
  title: 'Developer menu',
  standIns: {
    notifications: 'Notifications',
    health: 'Apple Health',
    ring: 'Ring',
    writes: 'Saving',
  },
  behaviors: {
    working: 'Works',
    denied: 'Denied',
    failing: 'Fails',
    refusing: 'Refuses',
    stalling: 'Stalls',
    bluetooth_off: 'Bluetooth off',
    permission_denied: 'Bluetooth denied',
    missing: 'Missing',
    not_worn: 'Not worn',
    disconnecting: 'Disconnects',
  },
  loadSampleData: 'Load sample data',
  sampleDataWarning: 'A year of sample data replaces everything that is stored now.',
  replace: 'Replace',
} as const;

const de: Translation<typeof en> = {
  title: 'Entwicklermenü',
  standIns: {
    notifications: 'Mitteilungen',
    health: 'Apple Health',
    ring: 'Ring',
    writes: 'Speichern',
  },
  behaviors: {
    working: 'Funktioniert',
    denied: 'Verweigert',
    failing: 'Schlägt fehl',
    refusing: 'Lehnt ab',
    stalling: 'Hängt',
    bluetooth_off: 'Bluetooth aus',
    permission_denied: 'Bluetooth verweigert',
    missing: 'Fehlt',
    not_worn: 'Nicht getragen',
    disconnecting: 'Bricht ab',
  },
  loadSampleData: 'Beispieldaten laden',
  sampleDataWarning: 'Ein Jahr Beispieldaten ersetzt alles, was jetzt gespeichert ist.',
  replace: 'Ersetzen',
};

/** These strings stay out of the app's translations, which ship in the release. */
export const MENU_STRINGS = { en, de };

export function useMenuStrings(): Translation<typeof en> {
  return MENU_STRINGS[useFormatter().language];
}
