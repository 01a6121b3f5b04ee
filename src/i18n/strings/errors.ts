import type { Translation } from '../translation';

const en = {
  backToToday: 'Back to Today',
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is still on this phone.',
  },
  notFound: { title: 'Not found', message: 'There is nothing at this address.' },
  open_failed: {
    title: 'Storage unavailable',
    message:
      'Your records could not be opened. Nothing was changed. Check that the phone has free space, then try again.',
  },
  newer_format: {
    title: 'Update needed',
    message:
      'Your records were saved by a newer version of Askesis. They are untouched. Update the app to open them.',
  },
} as const;

const de: Translation<typeof en> = {
  backToToday: 'Zurück zu Heute',
  crash: {
    title: 'Etwas ging schief',
    message:
      'Diese Ansicht ließ sich nicht anzeigen. Alles Gespeicherte ist noch auf diesem Telefon.',
  },
  notFound: { title: 'Nicht gefunden', message: 'Unter dieser Adresse gibt es nichts.' },
  open_failed: {
    title: 'Speicher nicht lesbar',
    message:
      'Deine Einträge ließen sich nicht öffnen. Nichts wurde verändert. Prüfe, ob das Telefon freien Speicher hat, und versuch es erneut.',
  },
  newer_format: {
    title: 'Update nötig',
    message:
      'Deine Einträge stammen aus einer neueren Version von Askesis. Sie sind unverändert. Aktualisiere die App, um sie zu öffnen.',
  },
};

export const errors = { en, de };
