import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildPracticeLog } from '../../../test/practices';
import { pressControl, renderApp } from '../../../test/renderApp';

const url = '/mind';
const records = { practiceLog: [buildPracticeLog()] };

test('a practice with a long breath hold shows its caution before it starts', async () => {
  await renderApp({ url });
  await pressControl(/4-7-8 breath/);

  expect(screen.getByText(/^Do not hold your breath if/)).toBeOnTheScreen();
});

test('a logged practice can be deleted', async () => {
  const { services } = await renderApp({ url, records });
  await pressControl('Delete Box breathing');

  expect(await readStoredRecords(services.storage, 'practiceLog')).toEqual([]);
});

test('Undo restores a deleted practice', async () => {
  const { services } = await renderApp({ url, records });
  await pressControl('Delete Box breathing');
  await pressControl('Undo');

  expect(await readStoredRecords(services.storage, 'practiceLog')).toEqual(records.practiceLog);
});

test('a practice logged from a past day is saved to that date', async () => {
  const { services } = await renderApp({ url: '/day/2026-12-30' });
  await pressControl(/^Sit, Nothing logged/);
  await pressControl('Log a practice');
  await pressControl('Stretch', 'tab');
  await pressControl('Open hips', 'radio');
  await pressControl('15 min', 'radio');
  await pressControl('Save');

  expect(await readStoredRecords(services.storage, 'practiceLog')).toMatchObject([
    { date: '2026-12-30', practiceId: 'open-hips', minutesDone: 15 },
  ]);
});
