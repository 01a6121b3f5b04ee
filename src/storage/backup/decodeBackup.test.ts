import fc from 'fast-check';

import { decodeBackup } from './decodeBackup';
import { BACKUP_V1, BACKUP_V1_TEXT, buildBackupText } from '../../../test/backups';
import { BackupError } from '../../domain/backup';
import { BUNDLED_CONTENT } from '../../store/backup';

const { settings, reminder, session, setLog, dayEntry, mealLog, practiceLog } = BACKUP_V1.records;

function decodeText(text: string) {
  return decodeBackup(text, BUNDLED_CONTENT, () => Promise.resolve());
}

test('the version 1 fixture decodes to all of its records', async () => {
  expect((await decodeText(BACKUP_V1_TEXT)).records).toEqual(BACKUP_V1.records);
});

test.each([
  ['CRLF', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP_V1, null, '\t')],
  ['no whitespace', JSON.stringify(BACKUP_V1)],
])('a file saved again with %s decodes the same', async (_name, text) => {
  expect(await decodeText(text)).toEqual(await decodeText(BACKUP_V1_TEXT));
});

test.each([
  ['a blank file', ' \n', 'empty'],
  ['a CSV file', 'Date,Time\n2027-01-02,07:30', 'not_a_backup'],
  ['the JSON of another app', '{"formatVersion":7,"records":{}}', 'not_a_backup'],
  ['JSON null', 'null', 'not_a_backup'],
  ['a newer format', '{"format":"askesis-backup","formatVersion":2}', 'newer_format'],
  [
    'a Latin-1 file',
    Buffer.from(BACKUP_V1_TEXT.replace('静', ''), 'latin1').toString(),
    'wrong_encoding',
  ],
])('%s is rejected with its cause', async (_name, text, cause) => {
  await expect(decodeText(text)).rejects.toMatchObject({ problem: { cause } });
});

test('a file that ends anywhere after its first field is rejected as truncated', async () => {
  const lengths = fc.integer({ min: BACKUP_V1_TEXT.indexOf(','), max: BACKUP_V1_TEXT.length - 2 });
  await fc.assert(
    fc.asyncProperty(lengths, (length) =>
      expect(decodeText(BACKUP_V1_TEXT.slice(0, length))).rejects.toMatchObject({
        problem: { cause: 'truncated' },
      }),
    ),
    { seed: 8 },
  );
});

test.each([
  ['no settings', { settings: [] }, 'records.settings'],
  ['a missing list', { setLog: undefined }, 'records.setLog'],
  ['a list that is an object', { mealLog: {} }, 'records.mealLog'],
  ['a list of an unknown type', { sleepLog: [] }, 'records.sleepLog'],
])('a file with %s is rejected with the section', async (_name, records, field) => {
  await expect(decodeText(buildBackupText(records))).rejects.toMatchObject({
    problem: { cause: 'invalid_structure', field },
  });
});

test.each([
  [
    'an invalid field',
    { setLog: [setLog[0], { ...setLog[1], reps: 1000 }] },
    { cause: 'invalid_value', type: 'setLog', index: 1, date: '2026-12-31', field: 'reps' },
  ],
  [
    'a date that does not exist',
    { mealLog: [{ ...mealLog[0], date: '2027-02-30' }] },
    { cause: 'invalid_value', type: 'mealLog', index: 0, date: null, field: 'date' },
  ],
  [
    'a record that is null',
    { mealLog: [null] },
    { cause: 'invalid_value', type: 'mealLog', index: 0, field: null },
  ],
  [
    'a repeated id',
    { mealLog: [mealLog[0], { ...mealLog[0], date: '2026-05-01' }] },
    { cause: 'duplicate', type: 'mealLog', index: 1, field: 'id' },
  ],
  [
    'two entries for one date',
    { dayEntry: [...dayEntry, ...dayEntry] },
    { cause: 'duplicate', type: 'dayEntry', index: 1, field: 'date' },
  ],
  [
    'two sessions on one date',
    { session: [session[0], { ...session[0], id: 'other' }] },
    { cause: 'duplicate', type: 'session', index: 1, field: 'date' },
  ],
  [
    'two settings records',
    { settings: [...settings, ...settings] },
    { cause: 'too_many', type: 'settings', index: 1 },
  ],
  [
    'eleven reminders',
    {
      reminder: Array.from({ length: 11 }, (_, index) => ({
        ...reminder[0],
        id: `reminder-${index}`,
        time: `${10 + index}:00`,
      })),
    },
    { cause: 'too_many', type: 'reminder', index: 10 },
  ],
  [
    'a set without its session',
    { session: [] },
    { cause: 'unknown_reference', type: 'setLog', index: 0, field: 'sessionId' },
  ],
  [
    'a set on another date than its session',
    { setLog: [{ ...setLog[0], date: '2026-12-30' }] },
    { cause: 'unknown_reference', type: 'setLog', index: 0, field: 'sessionId' },
  ],
  [
    'a session without its custom exercise',
    { customExercise: [] },
    { cause: 'unknown_reference', type: 'session', index: 0, field: 'items.2.exerciseId' },
  ],
  [
    'an unknown practice',
    { practiceLog: [{ ...practiceLog[0], practiceId: 'unknown' }] },
    { cause: 'unknown_reference', type: 'practiceLog', index: 0, field: 'practiceId' },
  ],
])('a file with %s is rejected with the record and field', async (_name, records, problem) => {
  await expect(decodeText(buildBackupText(records))).rejects.toMatchObject({ problem });
});

test('any other JSON value in place of a record gives a BackupError', async () => {
  const types = fc.constantFrom(...Object.keys(BACKUP_V1.records));
  await fc.assert(
    fc.asyncProperty(types, fc.jsonValue(), (type, value) =>
      expect(decodeText(buildBackupText({ [type]: [value] }))).rejects.toBeInstanceOf(BackupError),
    ),
    { seed: 8 },
  );
});
