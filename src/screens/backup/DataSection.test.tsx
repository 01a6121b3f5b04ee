import { screen } from '@testing-library/react-native';

import { BACKUP_V1, BACKUP_V1_TEXT, buildBackupText } from '../../../test/backups';
import { createPickedFile } from '../../../test/fakes/fileExchange';
import { readStoredRecords } from '../../../test/launchApp';
import { buildMeal } from '../../../test/records';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services';
import type { PickedFile } from '../../services/fileExchange';

const MEAL_KEY = '1/mealLog/2027-01';
const records = { mealLog: [buildMeal()] };

function renderSettings() {
  return renderApp({ url: '/settings', records });
}

async function chooseFile(file: PickedFile | null) {
  const { services } = await renderSettings();
  services.fileExchange.fileToPick = file;
  await pressControl(/^Restore a backup/);
  await pressControl('Choose file');
  return services;
}

async function shareBackupFile() {
  const { services } = await renderSettings();
  await pressControl(/^Save a backup/);
  await pressControl('Save backup');
  return services;
}

test('a confirmed backup shows its date', async () => {
  await shareBackupFile();
  await pressControl('Yes');

  expect(screen.getByText('Last backup: 11 January 2027')).toBeOnTheScreen();
});

test('an unconfirmed backup is not recorded as the last one', async () => {
  await shareBackupFile();
  await pressControl('Close');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a backup that did not arrive can be saved again', async () => {
  const services = await shareBackupFile();
  await pressControl('No');
  await pressControl('Save backup');

  expect(services.fileExchange.sharedFiles).toHaveLength(2);
});

test('a confirmation whose write fails can be retried', async () => {
  const services = await shareBackupFile();
  services.storage.isWriteFailing = true;
  await pressControl('Yes');
  services.storage.isWriteFailing = false;
  await pressControl('Retry');

  expect(screen.getByText('Last backup: 11 January 2027')).toBeOnTheScreen();
});

test('a backup that cannot be shared gets a message', async () => {
  const { services } = await renderSettings();
  jest.spyOn(services.fileExchange, 'shareFile').mockRejectedValue(new Error('Disk full'));
  await pressControl(/^Save a backup/);
  await pressControl('Save backup');

  expect(screen.getByText(/^Could not make the file/)).toBeOnTheScreen();
});

test('a chosen backup is previewed and changes nothing before the confirmation', async () => {
  const services = await chooseFile(createPickedFile(BACKUP_V1_TEXT));

  expect(screen.getByText('31 Dec 2026 – 2 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(String(BACKUP_V1.records.setLog.length))).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual(records.mealLog);
});

test('a cancelled picker shows no problem', async () => {
  await chooseFile(null);

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test.each([
  ['The backup is cut off or damaged. Copy it to this phone again.', BACKUP_V1_TEXT.slice(0, 900)],
  [
    'Sets, record 1 (31 December 2026): “reps” is missing or not valid.',
    buildBackupText({ setLog: [{ ...BACKUP_V1.records.setLog[0], reps: -1 }] }),
  ],
])('a rejected file gets the message: %s', async (message, text) => {
  await chooseFile(createPickedFile(text));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a failed restore gets a message and keeps the records', async () => {
  const services = await chooseFile(createPickedFile(BACKUP_V1_TEXT));
  services.storage.isWriteFailing = true;
  await pressControl('Replace my data');

  expect(screen.getByText(/^Could not restore/)).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual(records.mealLog);
});

test('an export row shares its file', async () => {
  const { services } = await renderSettings();
  await pressControl(/^Export/);
  await pressControl(/^Meals and supplements/);

  expect(services.fileExchange.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});

test('another word erases nothing', async () => {
  const { services } = await renderSettings();
  await pressControl(/^Erase all data/);
  typeText('Type ERASE to confirm', 'yes');
  await pressControl('Erase everything');

  expect(screen.getByText('Type the word ERASE.')).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual(records.mealLog);
});

describe('damage', () => {
  async function renderWithFailingRead(key: string) {
    const services = createTestServices({ records });
    services.storage.unreadableKeys.add(key);
    await renderApp({ services });
    return services;
  }

  test('is named on Today', async () => {
    await renderWithFailingRead(MEAL_KEY);

    expect(
      screen.getByText(/^Could not be read: Meals and supplements \(January 2027\)/),
    ).toBeOnTheScreen();
  });

  test('disappears when Try again succeeds', async () => {
    const services = await renderWithFailingRead(MEAL_KEY);
    services.storage.unreadableKeys.clear();
    await pressControl('Show details');
    await pressControl('Try again');

    expect(screen.queryByText('Unreadable records')).toBeNull();
    expect(screen.getByText('1 meal')).toBeOnTheScreen();
  });

  test('to the settings makes a restore at first launch warn of the stored records', async () => {
    const services = await renderWithFailingRead('1/settings');
    services.fileExchange.fileToPick = createPickedFile(BACKUP_V1_TEXT);
    for (const name of ['English', 'I understand', 'Restore a backup', 'Choose file']) {
      await pressControl(name);
    }

    expect(screen.getByText(/^This replaces all your data/)).toBeOnTheScreen();
  });
});
