import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { pressControl, renderApp, restartApp, typeText } from '../../../test/renderApp';

async function openLevelStep() {
  const renderedApp = await renderApp({ settings: null });
  await pressControl('English');
  await pressControl('I understand');
  return renderedApp;
}

async function openRemindersStep() {
  const renderedApp = await openLevelStep();
  await pressControl('Continue');
  return renderedApp;
}

test('the chosen level and start date are stored', async () => {
  const { services } = await openLevelStep();
  await pressControl(/Advanced/, 'radio');
  await pressControl(/^Start date/);
  typeText('Day', '18');
  await pressControl('Continue');
  await pressControl('Skip');

  expect(await readStoredRecords(services.storage, 'settings')).toMatchObject([
    { language: 'en', level: 'advanced', programmeStart: '2027-01-18', disclaimerAccepted: true },
  ]);
});

test('Back keeps the earlier choice', async () => {
  await openLevelStep();
  await pressControl(/Intermediate/, 'radio');
  await pressControl('Back');
  await pressControl('I understand');

  expect(screen.getByRole('radio', { name: /Intermediate/ })).toBeChecked();
});

test('a kill before the last step stores nothing', async () => {
  const { services } = await openRemindersStep();
  await restartApp(services);

  expect(services.storage.values.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Deutsch' })).toBeOnTheScreen();
});

test('the suggested reminders are scheduled', async () => {
  const { services } = await openRemindersStep();
  await pressControl('Set reminders');

  expect([...services.notifier.schedules.values()]).toMatchObject([
    { time: '07:00', label: 'Morning reading' },
    { time: '21:00', label: 'Evening reflection' },
  ]);
});

test('Skip asks for no permission', async () => {
  const { services } = await openRemindersStep();
  services.notifier.permission = 'undetermined';
  await pressControl('Skip');

  expect(services.notifier.permission).toBe('undetermined');
});

test('reminders are stored disabled when permission is denied', async () => {
  const { services } = await openRemindersStep();
  services.notifier.permission = 'denied';
  await pressControl('Set reminders');

  expect(await readStoredRecords(services.storage, 'reminder')).toMatchObject([
    { enabled: false },
    { enabled: false },
  ]);
  expect(screen.getByText(/Notifications are not allowed/)).toBeOnTheScreen();
});

test('two reminders at one time get a message', async () => {
  await openRemindersStep();
  await pressControl('Time, 21:00');
  typeText('Hour', '7');

  expect(screen.getByText(/Both reminders have the same time/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set reminders' })).toBeDisabled();
});
