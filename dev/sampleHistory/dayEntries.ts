import { type SampleDay, toTimestamp } from './sampleDay';
import { createDayEntry, type DayEntry } from '../../src/domain/dayEntries';
import type { Localized } from '../../src/domain/language';

type Sentences = [Localized, ...Localized[]];

const HEAVY_TEXT_LENGTH = 600;

const EVENTS: Sentences = [
  { en: 'I lost my temper in the meeting.', de: 'In der Besprechung bin ich laut geworden.' },
  { en: 'The train was late and I let it be late.', de: 'Der Zug kam zu spät, und ich ließ ihn.' },
  { en: 'I called my father at last.', de: 'Ich habe endlich meinen Vater angerufen.' },
  { en: 'I put off the hard task until four.', de: 'Das Schwere habe ich bis vier aufgeschoben.' },
  {
    en: 'A colleague disagreed, and she was right.',
    de: 'Eine Kollegin hat widersprochen, und sie hatte recht.',
  },
  { en: 'I trained although I did not feel like it.', de: 'Ich habe auch ohne Lust trainiert.' },
  { en: 'A long walk by the river, no phone.', de: 'Lange am Fluss spaziert, ohne Telefon.' },
  { en: 'I said no without three excuses.', de: 'Ich habe Nein gesagt, ohne drei Ausreden.' },
  { en: 'The criticism stung all afternoon.', de: 'Die Kritik saß den ganzen Nachmittag.' },
  { en: 'Cooked for friends and forgot the time.', de: 'Für Freunde gekocht, die Zeit vergessen.' },
  { en: 'I worried about things that never came.', de: 'Ich habe mich umsonst gesorgt.' },
  { en: 'Helped the neighbour with her boxes.', de: 'Der Nachbarin beim Kistentragen geholfen.' },
  { en: 'Nothing special happened today.', de: 'Heute ist nichts Besonderes passiert.' },
];

const THOUGHTS: Sentences = [
  { en: 'Very little of it was up to me.', de: 'Nur wenig davon lag in meiner Hand.' },
  { en: 'Starting was the hardest part.', de: 'Das Anfangen war das Schwerste.' },
  { en: 'In a year I will not remember it.', de: 'In einem Jahr weiß ich nichts mehr davon.' },
  { en: 'I judge faster when I am tired.', de: 'Müde urteile ich schneller.' },
  { en: 'The morning reading came back to me.', de: 'Die Lesung vom Morgen fiel mir wieder ein.' },
  { en: 'Patience is easier after a walk.', de: 'Nach einem Spaziergang fällt Geduld leichter.' },
  { en: 'I had enough, and I noticed it.', de: 'Ich hatte genug und habe es bemerkt.' },
];

const INTENTIONS: Sentences = [
  { en: 'Tomorrow I listen first.', de: 'Morgen höre ich zuerst zu.' },
  { en: 'Tomorrow the difficult thing comes first.', de: 'Morgen kommt das Schwierige zuerst.' },
  { en: 'One breath before I answer.', de: 'Ein Atemzug, bevor ich antworte.' },
  { en: 'The phone stays in the kitchen tonight.', de: 'Das Telefon bleibt heute in der Küche.' },
  { en: 'I want to thank Jonas for his help.', de: 'Ich möchte Jonas für seine Hilfe danken.' },
];

const DAY_NOTES: Sentences = [
  { en: 'Slept well, steady energy.', de: 'Gut geschlafen, gleichmäßige Energie.' },
  { en: 'A long day at work. Legs heavy.', de: 'Langer Arbeitstag. Schwere Beine.' },
  { en: 'Rain all day, quiet evening.', de: 'Den ganzen Tag Regen, ruhiger Abend.' },
  { en: 'Short night, better after lunch.', de: 'Kurze Nacht, nach dem Mittag besser.' },
  { en: 'Busy, but in good spirits.', de: 'Viel zu tun, aber gute Laune.' },
];

function createParagraph({ language, random }: SampleDay): string {
  return [EVENTS, THOUGHTS, INTENTIONS]
    .map((sentences) => random.pickItem(sentences)[language])
    .join(' ');
}

function createLongText(day: SampleDay, length: number): string {
  let text = createParagraph(day);
  while (text.length < length) text += `\n\n${createParagraph(day)}`;
  return text.slice(0, length);
}

export function createSampleEntry(day: SampleDay, sessionId: string | null): DayEntry {
  const { date, language, isHeavy, random } = day;
  const entry = {
    ...createDayEntry(date, toTimestamp(date, '21:30')),
    readingDone: isHeavy || random.pickBoolean(0.8),
    sessionId,
  };
  const dayNote = random.pickItem(DAY_NOTES)[language];
  if (isHeavy) {
    const reflection = createLongText(day, HEAVY_TEXT_LENGTH - dayNote.length);
    return { ...entry, reflection, dayNote };
  }
  if (random.pickBoolean(0.22)) return entry;
  return {
    ...entry,
    reflection: createParagraph(day),
    dayNote: random.pickBoolean(0.6) ? dayNote : '',
  };
}
