import { type ExportKind, shareExport } from './exports';
import { BACKUP_V1 } from '../../test/backups';
import { launchApp } from '../../test/launchApp';
import { buildDayEntry, buildMeal, type InitialData, TODAY } from '../../test/records';
import { createTestServices } from '../../test/services';
import { finishSlices } from '../../test/storedRecords';
import { getBundledExercise } from '../content/exercises';

const { records } = BACKUP_V1;

async function exportFile(kind: ExportKind, data: InitialData) {
  const services = createTestServices(data);
  await finishSlices(shareExport(await launchApp(services), kind));
  return services.fileExchange.sharedFiles[0];
}

test('the journal lists the days with text, oldest first', async () => {
  const dayEntry = [
    buildDayEntry(TODAY, { reflection: '# Calm', dayNote: 'Rain' }),
    buildDayEntry('2027-01-02', { dayNote: 'Snow' }),
    buildDayEntry('2026-12-30', { reflection: ' ', readingDone: true }),
    buildDayEntry('2026-03-01', { reflection: 'Spring' }),
  ];

  expect(await exportFile('journal', { records: { dayEntry } })).toEqual({
    name: `askesis-journal-${TODAY}.md`,
    mimeType: 'text/markdown',
    text: [
      '# Journal',
      '## Sunday 1 March 2026',
      '### Evening reflection',
      'Spring',
      '## Saturday 2 January 2027',
      '### How the day went',
      'Snow',
      '## Monday 11 January 2027',
      '### Evening reflection',
      '\\# Calm',
      '### How the day went',
      'Rain\n',
    ].join('\n\n'),
  });
});

test('sets are exported with session and exercise names in the app language', async () => {
  const [squatName, plankName] = ['dumbbell-goblet-squat', 'kneeling-plank'].map(
    (id) => getBundledExercise(id)?.name.de,
  );
  const file = await exportFile('sets', { settings: { language: 'de' }, records });

  expect(file?.text.split('\r\n')).toEqual([
    '\uFEFFDatum;Einheit;Übung;Satz;Wiederholungen;Last (kg);Dauer (s)',
    ['2026-12-31;Ganzkörper A', squatName, '1;10;12,5;'].join(';'),
    ['2026-12-31;Ganzkörper A', plankName, '1;;;30'].join(';'),
    '2026-12-31;Ganzkörper A;Sandsack-Kniebeuge über Kopf;1;8;20;',
    '',
  ]);
});

test('meals are exported in time order', async () => {
  const mealLog = [...records.mealLog.toReversed(), buildMeal({ date: '2026-02-01' })];
  const file = await exportFile('meals', { records: { mealLog } });

  expect(file?.text.split('\r\n')).toEqual([
    '\uFEFFDate,Time,Type,Description,Dose',
    '2026-02-01,07:05,Breakfast,Oats,',
    '2027-01-02,07:30,Breakfast,"Müsli, banana",',
    '2027-01-02,21:00,Supplement,Magnesium,200 mg',
    '',
  ]);
});

test('an export without records shares no file', async () => {
  expect(await exportFile('sets', { records: { mealLog: [buildMeal()] } })).toBeUndefined();
});
