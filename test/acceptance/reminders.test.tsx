import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TIMER_NOTIFICATION_ID } from '../../src/services/notifier';
import { readStoredRecords } from '../launchApp';
import { buildTimer } from '../practices';
import { buildReminder } from '../reminders';
import { pressControl, renderApp, settleUi } from '../renderApp';
import { createTestServices, type TestServices } from '../services';

const url = '/settings';

function listFireTimesUntil({ notifier }: TestServices, endTime: string): Date[] {
  jest.setSystemTime(new Date(endTime));
  return notifier.fireDueNotifications().map(({ date }) => date);
}

async function pressNotification({ notifier }: TestServices, id: string): Promise<void> {
  act(() => notifier.pressNotification(id));
  await settleUi();
}

function expectTodayOnTop(): void {
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.getByText('Today · Monday')).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
}

test('check 8: a reminder for Monday to Friday at 07:00 fires on Monday and not on Saturday', async () => {
  const { services } = await renderApp({ url, now: '2027-01-15T12:00' });
  await pressControl(/^Add reminder/);
  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save');

  expect(listFireTimesUntil(services, '2027-01-18T12:00')).toEqual([new Date('2027-01-18T07:00')]);
});

test('check 9: with permission denied, the banner shows and a reminder is stored disabled', async () => {
  const services = createTestServices();
  services.notifier.permission = 'undetermined';
  services.notifier.promptAnswer = 'denied';
  await renderApp({ url, services });
  await pressControl(/^Add reminder/);
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'reminder')).toMatchObject([{ enabled: false }]);
});

test('regression: a reminder keeps its local time across a clock change while the app is closed', async () => {
  const reminder = buildReminder({ weekdays: [1, 2, 3, 4, 5] });
  const { services } = await renderApp({
    now: '2027-03-25T22:00',
    records: { reminder: [reminder] },
  });
  screen.unmount();

  expect(listFireTimesUntil(services, '2027-03-29T23:00')).toEqual([
    new Date('2027-03-26T07:00+01:00'),
    new Date('2027-03-29T07:00+02:00'),
  ]);
});

test.each(['/', '/?date=2027-01-05', '/progress', '/day/2027-01-05', '/settings/about'])(
  'pressing a reminder at %s opens today',
  async (initialUrl) => {
    const { services } = await renderApp({ url: initialUrl });
    await pressNotification(services, 'reminder-1');

    expectTodayOnTop();
  },
);

test('pressing a reminder above another tab opens today, although Today showed a past day', async () => {
  const { services } = await renderApp();
  await pressControl('Previous day');
  await pressControl('Progress', 'tab');
  act(() => router.navigate('/settings'));
  await settleUi();
  await pressControl(/^About Askesis/);
  await pressNotification(services, 'reminder-1');

  expectTodayOnTop();
});

test('a reminder pressed during a practice asks, and Cancel keeps the Timer on top', async () => {
  const { services } = await renderApp({ records: { timer: [buildTimer()] } });
  await pressNotification(services, 'reminder-1');
  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a reminder that launches the app opens today', async () => {
  const services = createTestServices();
  services.notifier.pressNotification('reminder-1');
  await renderApp({ services });

  expectTodayOnTop();
});

test('an end chime that launches the app opens the Timer', async () => {
  const services = createTestServices();
  services.notifier.pressNotification(TIMER_NOTIFICATION_ID);
  await renderApp({ services });

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
