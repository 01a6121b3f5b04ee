import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildPracticeLog, buildTimer } from '../../../test/practices';
import { TODAY } from '../../../test/records';
import { advanceTime, pressControl, renderApp, settleUi } from '../../../test/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../domain/dates';
import { TIMER_NOTIFICATION_ID } from '../../services/notifier';

const timer = buildTimer();
const records = { timer: [timer] };

test('the suggested practice starts in two taps from Today', async () => {
  const { services } = await renderApp();
  await pressControl(/^Sit, /);
  await pressControl('Start');

  expect(await readStoredRecords(services.storage, 'timer')).toMatchObject([{ minutesPlanned: 5 }]);
});

test('a launch returns to a paused timer', async () => {
  await renderApp({
    now: `${TODAY}T09:00:00`,
    records: { timer: [buildTimer({ pausedAt: timer.startedAt + MINUTE_MS })] },
  });

  expect(screen.getByLabelText('4:00 remaining')).toBeOnTheScreen();
});

test('pressing the end notification after a cold launch shows the finished run', async () => {
  const { services } = await renderApp({ now: '2027-02-02T09:00:00', records });
  act(() => services.notifier.pressNotification(TIMER_NOTIFICATION_ID));
  await settleUi();

  expect(screen.getByRole('heading', { name: 'Complete' })).toBeOnTheScreen();
});

test('a phase change plays one haptic', async () => {
  const { services } = await renderApp({ records });
  await advanceTime(4 * SECOND_MS);

  expect(services.feedback.playLightHaptic).toHaveBeenCalledTimes(1);
});

test('a phase change is announced', async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({ records });
  await advanceTime(4 * SECOND_MS);

  expect(announceSpy).toHaveBeenLastCalledWith('Hold');
});

test('a stretch names the next position and its side', async () => {
  await renderApp({ records: { timer: [buildTimer({ practiceId: 'morning-stretch' })] } });

  expect(screen.getByText('Next: Side bend · Left')).toBeOnTheScreen();
});

test('cancelling the question on leaving keeps the timer running', async () => {
  await renderApp({ records });
  await pressControl('Back');
  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('confirming the question on leaving returns to Today with the elapsed minutes', async () => {
  await renderApp({ now: `${TODAY}T07:14:30`, records });
  await pressControl('Back');
  await pressControl('End');

  expect(screen.getByRole('button', { name: 'Sit, Box breathing, 2 min, Done' })).toBeOnTheScreen();
});

test('Retry logs a finished run whose write failed', async () => {
  const { services } = await renderApp({ now: `${TODAY}T07:16:58`, records });
  services.storage.isWriteFailing = true;
  await advanceTime(2 * SECOND_MS);
  services.storage.isWriteFailing = false;
  await pressControl('Retry');

  expect(await readStoredRecords(services.storage, 'practiceLog')).toEqual([buildPracticeLog()]);
});

test('an unknown practiceId is not found', async () => {
  await renderApp({ url: '/timer?practiceId=unknown' });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});
