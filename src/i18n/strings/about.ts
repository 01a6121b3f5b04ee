import type { Translation } from '../translation';

const en = {
  title: 'About',
  aboutApp: 'About Askesis',
  version: 'Version {{version}}',
  meaning:
    'Askesis is the Greek word for training: the daily practice by which the Stoics turned ideas into habits.',
  disclaimer: { title: 'Disclaimer', summary: 'A record tool, not medical advice' },
  privacy: {
    title: 'Privacy',
    summary: 'Everything stays on this phone',
    offline: {
      title: 'No account, no server',
      text: 'Askesis needs no network and sends nothing. It has no analytics and no ads. Your phone schedules the reminders itself.',
    },
    devices: {
      title: 'Health and ring',
      text: 'Askesis reads them only after you link them. It keeps the daily figures on this phone and never writes to Apple Health.',
    },
    backup: {
      title: 'No cloud backup',
      text: 'Your records are left out of your phone’s cloud backup. To keep them or move them to a new phone, save a backup file in Settings. The file is not encrypted, and you decide where it goes.',
    },
    erase: {
      title: 'Yours to erase',
      text: 'Erasing all data in Settings removes every record from the app. Files that you saved elsewhere stay where they are.',
    },
  },
  sources: {
    title: 'Sources',
    summary: 'Who wrote the readings and programmes',
    modelWrittenTitle: 'Written by a language model',
    modelWritten:
      'The readings, exercises, programmes, practices and cautions were written by an AI language model. No doctor, trainer, classicist or other professional has reviewed them.',
    method:
      'A reading retells a passage in its own words and names where to find it. It is not a quotation or a translation.',
    editions: 'Editions used',
    translatedBy: 'English translation by {{name}}, {{year}}',
    editedBy: 'Greek text edited by {{name}}, {{year}}',
    authors: {
      marcusAurelius: 'Marcus Aurelius',
      epictetus: 'Epictetus',
      seneca: 'Seneca',
      musonius: 'Musonius Rufus',
      diogenes: 'Diogenes Laertius',
    },
    works: {
      meditations: 'Meditations',
      discourses: 'Discourses and Enchiridion',
      letters: 'Letters to Lucilius',
      dialogues:
        'On Anger, On Firmness, On Providence, On the Happy Life, On the Shortness of Life, On Tranquillity of Mind',
      lectures: 'Lectures',
      lives: 'Lives of Eminent Philosophers, book 7',
    },
  },
  licences: {
    title: 'Licences',
    summary: 'Typeface, icons and libraries',
    design: 'Typeface and icons',
    libraries: 'Libraries',
  },
} as const;

const de: Translation<typeof en> = {
  title: 'Info',
  aboutApp: 'Über Askesis',
  version: 'Version {{version}}',
  meaning:
    'Askesis ist das griechische Wort für Übung: die tägliche Praxis, mit der die Stoiker aus Gedanken Gewohnheiten machten.',
  disclaimer: { title: 'Hinweis', summary: 'Ein Werkzeug, kein ärztlicher Rat' },
  privacy: {
    title: 'Datenschutz',
    summary: 'Alles bleibt auf diesem Telefon',
    offline: {
      title: 'Kein Konto, kein Server',
      text: 'Askesis braucht kein Netz und sendet nichts. Es gibt keine Analyse und keine Werbung. Die Erinnerungen plant dein Telefon selbst.',
    },
    devices: {
      title: 'Health und Ring',
      text: 'Askesis liest beide erst, wenn du sie verbindest. Die Tageswerte bleiben auf diesem Telefon. In Apple Health schreibt die App nichts.',
    },
    backup: {
      title: 'Nichts in der Cloud',
      text: 'Deine Einträge sind vom Cloud-Backup deines Telefons ausgenommen. Um sie aufzubewahren oder auf ein neues Telefon mitzunehmen, speichere in den Einstellungen eine Sicherung. Die Datei ist nicht verschlüsselt, und du bestimmst, wohin sie geht.',
    },
    erase: {
      title: 'Jederzeit löschbar',
      text: 'Wenn du in den Einstellungen alle Daten löschst, bleibt kein Eintrag in der App. Dateien, die du anderswo gespeichert hast, bleiben dort.',
    },
  },
  sources: {
    title: 'Quellen',
    summary: 'Woher Texte und Programme stammen',
    modelWrittenTitle: 'Von einer KI geschrieben',
    modelWritten:
      'Die Lektüren, Übungen, Programme und Warnhinweise hat ein KI-Sprachmodell geschrieben. Fachleute aus Medizin, Sport oder Philologie haben sie nicht geprüft.',
    method:
      'Eine Lektüre erzählt eine Stelle in eigenen Worten nach und nennt, wo sie steht. Sie ist weder Zitat noch Übersetzung.',
    editions: 'Verwendete Ausgaben',
    translatedBy: 'Englische Übersetzung von {{name}}, {{year}}',
    editedBy: 'Griechischer Text, herausgegeben von {{name}}, {{year}}',
    authors: {
      marcusAurelius: 'Mark Aurel',
      epictetus: 'Epiktet',
      seneca: 'Seneca',
      musonius: 'Musonius Rufus',
      diogenes: 'Diogenes Laertios',
    },
    works: {
      meditations: 'Selbstbetrachtungen',
      discourses: 'Unterredungen und Handbüchlein der Moral',
      letters: 'Briefe an Lucilius',
      dialogues:
        'Über den Zorn, Über die Standhaftigkeit des Weisen, Über die Vorsehung, Vom glücklichen Leben, Von der Kürze des Lebens, Von der Seelenruhe',
      lectures: 'Lehrgespräche',
      lives: 'Leben und Meinungen berühmter Philosophen, Buch 7',
    },
  },
  licences: {
    title: 'Lizenzen',
    summary: 'Schrift, Symbole und Bibliotheken',
    design: 'Schrift und Symbole',
    libraries: 'Bibliotheken',
  },
};

export const about = { en, de };
