import { screen } from '@testing-library/react-native';

import { BACKUP_V1 } from '../backups';
import { createPickedFile } from '../fakes/fileExchange';
import { pressControl, renderApp, restartApp, typeText } from '../renderApp';
import { readAllRecords } from '../storedRecords';

const records = { ...BACKUP_V1.records, settings: [{ language: 'en' }] };

async function renderEraseSheet() {
  const { services } = await renderApp({ url: '/settings', records });
  await pressControl(/^Erase all data/);
  return services;
}

async function confirmErase() {
  typeText('Type ERASE to confirm', 'erase');
  await pressControl('Erase everything');
}

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

test('check 12: erasing all data returns to the language picker, and the Journal is empty', async () => {
  await renderEraseSheet();
  await confirmErase();
  expect(screen.getByRole('button', { name: 'Deutsch' })).toBeOnTheScreen();

  await pressControls('English', 'I understand', 'Continue', 'Skip');
  await pressControl('Journal', 'tab');

  expect(screen.getByText('Your reflections will appear here.')).toBeOnTheScreen();
});

test('regression: backing up, erasing and restoring twice gives the same records and reminders', async () => {
  const services = await renderEraseSheet();
  await pressControl('Save a backup first');
  services.fileExchange.fileToPick = createPickedFile(
    services.fileExchange.sharedFiles[0]?.text ?? '',
  );
  await confirmErase();
  expect(await services.notifier.listScheduledIds()).toEqual([]);

  await pressControls('English', 'I understand', 'Restore a backup', 'Choose file', 'Restore');
  await restartApp(services, '/settings');
  await pressControls(/^Restore a backup/, 'Choose file', 'Replace my data');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await readAllRecords(services.storage)).toMatchObject(records);
  expect(await services.notifier.listScheduledIds()).toEqual(records.reminder.map(({ id }) => id));
});
