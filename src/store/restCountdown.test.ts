import { dismissRest, extendRest, setRestTimerEnabled, startRest } from './restCountdown';
import { launchApp } from '../../test/launchApp';
import { TODAY } from '../../test/records';
import { createTestServices } from '../../test/services';

async function launchWithRest(date = TODAY, restSeconds = 60) {
  const services = createTestServices();
  const app = await launchApp(services);
  startRest(app, date, restSeconds);
  return { app, playAlertHaptic: services.feedback.playAlertHaptic };
}

test('the countdown ends with one haptic', async () => {
  const { playAlertHaptic } = await launchWithRest();
  jest.advanceTimersByTime(59_999);
  expect(playAlertHaptic).not.toHaveBeenCalled();

  jest.advanceTimersByTime(60_000);
  expect(playAlertHaptic).toHaveBeenCalledTimes(1);
});

test('time that passes while timers are suspended counts', async () => {
  const { app } = await launchWithRest();
  jest.setSystemTime(Date.now() + 58_000);
  jest.advanceTimersByTime(2000);

  expect(app.restCountdown.getState()).toBeNull();
});

test('extending postpones the haptic by 30 seconds', async () => {
  const { app, playAlertHaptic } = await launchWithRest();
  extendRest(app);
  jest.advanceTimersByTime(89_999);
  expect(playAlertHaptic).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(playAlertHaptic).toHaveBeenCalledTimes(1);
});

test('a dismissed countdown gives no haptic', async () => {
  const { app, playAlertHaptic } = await launchWithRest();
  dismissRest(app);
  jest.advanceTimersByTime(60_000);

  expect(playAlertHaptic).not.toHaveBeenCalled();
});

test.each([
  ['a past date', '2027-01-10', 60],
  ['a target without rest', TODAY, 0],
])('%s starts no countdown', async (_name, date, restSeconds) => {
  const { app } = await launchWithRest(date, restSeconds);

  expect(app.restCountdown.getState()).toBeNull();
});

test('a session that has crossed midnight still starts a countdown', async () => {
  jest.setSystemTime(new Date(`${TODAY}T00:10:00`));
  const { app } = await launchWithRest('2027-01-10');

  expect(app.restCountdown.getState()).toMatchObject({ sessionDate: '2027-01-10' });
});

test('no countdown starts while the setting is off', async () => {
  const { app } = await launchWithRest();
  await setRestTimerEnabled(app, false);
  startRest(app, TODAY, 60);

  expect(app.restCountdown.getState()).toBeNull();
});
