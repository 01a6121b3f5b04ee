import type { Translation } from '../translation';

const en = {
  title: 'Reminders',
  add: 'Add reminder',
  edit: 'Edit reminder',
  empty: 'Askesis only speaks up at the times you set.',
  deleted: 'Reminder deleted',
  switchLabel: 'Reminder at {{time}}',
  label: 'Label (optional)',
  weekdays: 'Days',
  everyDay: 'Every day',
  schedulingFailed: 'Your phone could not schedule this. Switch it on to try again.',
  deniedTitle: 'Notifications are not allowed',
  deniedMessage: 'Your reminders stay off. Allow notifications for Askesis, then switch them on.',
  openSettings: 'Open settings',
  allow: 'Allow notifications',
  exactAlarms: 'On-time reminders',
  exactAlarmsNote: 'Allow “Alarms & reminders”, or Android may be up to an hour late',
  errors: {
    too_many: 'Ten reminders is the limit. Delete one to add another.',
    duplicate_time: 'You already have a reminder at this time.',
    no_weekday: 'Choose at least one day.',
    label_too_long: 'The label is too long.',
  },
} as const;

const de: Translation<typeof en> = {
  title: 'Erinnerungen',
  add: 'Neue Erinnerung',
  edit: 'Erinnerung bearbeiten',
  empty: 'Askesis meldet sich nur zu den Zeiten, die du festlegst.',
  deleted: 'Erinnerung gelöscht',
  switchLabel: 'Erinnerung um {{time}}',
  label: 'Text (optional)',
  weekdays: 'Tage',
  everyDay: 'Jeden Tag',
  schedulingFailed:
    'Dein Telefon konnte sie nicht einplanen. Schalte sie ein, um es erneut zu versuchen.',
  deniedTitle: 'Mitteilungen sind nicht erlaubt',
  deniedMessage:
    'Deine Erinnerungen bleiben aus. Erlaube Mitteilungen für Askesis und schalte sie dann ein.',
  openSettings: 'Einstellungen öffnen',
  allow: 'Mitteilungen erlauben',
  exactAlarms: 'Pünktlich erinnern',
  exactAlarmsNote:
    'Erlaube „Wecker und Erinnerungen“, sonst erinnert Android bis zu eine Stunde später',
  errors: {
    too_many: 'Mehr als zehn Erinnerungen gehen nicht. Lösche zuerst eine.',
    duplicate_time: 'Um diese Uhrzeit hast du schon eine Erinnerung.',
    no_weekday: 'Wähle mindestens einen Tag.',
    label_too_long: 'Der Text ist zu lang.',
  },
};

export const reminders = { en, de };
