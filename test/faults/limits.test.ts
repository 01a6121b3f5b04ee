import { createSampleHistory } from '../../dev/sampleHistory';
import { shiftDate } from '../../src/domain/dates';
import { MAX_REFLECTION_LENGTH } from '../../src/domain/dayEntries';
import { RECORD_TYPES, type RecordSet } from '../../src/domain/records';
import { RECORDS_PER_SLICE } from '../../src/storage/backup/format';
import { readBackup, restoreBackup, shareBackup } from '../../src/store/backup';
import { updateDayEntry } from '../../src/store/dayEntries';
import { createPickedFile } from '../fakes/fileExchange';
import { createFakeStorage } from '../fakes/storage';
import { launchApp, readStoredRecords } from '../launchApp';
import { TODAY } from '../records';
import { createTestServices } from '../services';
import { finishSlices, readAllRecords } from '../storedRecords';

const JANUARY_DATES = Array.from({ length: 31 }, (_, index) => shiftDate('2027-01-01', index));
const TEN_YEARS = createSampleHistory({ endDate: TODAY, dayCount: 3653, isHeavy: true });

function countRecords(records: RecordSet): number[] {
  return RECORD_TYPES.map((type) => records[type].length);
}

test('the test storage rejects reading a value over 2 MB, as Android does', async () => {
  const storage = createFakeStorage();
  await storage.setItem('key', '静'.repeat(700_000));

  await expect(storage.getItem('key')).rejects.toThrow();
});

test('ten years of heavy use load whole', async () => {
  const { storage } = createTestServices({ records: TEN_YEARS });

  expect(countRecords(await readAllRecords(storage))).toEqual(countRecords(TEN_YEARS));
});

test('ten years of heavy use are backed up and restored in slices', async () => {
  const services = createTestServices({ records: TEN_YEARS });
  const newServices = createTestServices({ settings: null });
  const [onBackupProgress, onReadProgress] = [jest.fn(), jest.fn()];

  await finishSlices(shareBackup(await launchApp(services), onBackupProgress));
  const file = createPickedFile(services.fileExchange.sharedFiles[0]?.text ?? '');
  const backup = await finishSlices(readBackup(file, onReadProgress));
  await restoreBackup(await launchApp(newServices), backup);

  const recordCount = countRecords(TEN_YEARS).reduce((sum, count) => sum + count);
  expect(onBackupProgress).toHaveBeenCalledTimes(Math.floor(recordCount / RECORDS_PER_SLICE));
  expect(onReadProgress).toHaveBeenCalledTimes(Math.floor(recordCount / RECORDS_PER_SLICE));
  expect(countRecords(await readAllRecords(newServices.storage))).toEqual(countRecords(TEN_YEARS));
});

test('a month with both fields at 10,000 CJK characters every day loads whole', async () => {
  const services = createTestServices();
  const app = await launchApp(services);
  const text = '静'.repeat(MAX_REFLECTION_LENGTH);

  for (const date of JANUARY_DATES) {
    await updateDayEntry(app, date, { reflection: text, dayNote: text });
  }

  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject(
    JANUARY_DATES.map((date) => ({ date, reflection: text, dayNote: text })),
  );
});

test('a write that would make its month unreadable is refused', async () => {
  const services = createTestServices();
  const app = await launchApp(services);
  // JSON spends six bytes on a control character.
  const text = '\u0001'.repeat(MAX_REFLECTION_LENGTH);

  const results = await Promise.allSettled(
    JANUARY_DATES.map((date) => updateDayEntry(app, date, { reflection: text, dayNote: text })),
  );

  const savedCount = results.filter(({ status }) => status === 'fulfilled').length;
  expect(savedCount).toBeLessThan(JANUARY_DATES.length);
  expect(await readStoredRecords(services.storage, 'dayEntry')).toHaveLength(savedCount);
});
