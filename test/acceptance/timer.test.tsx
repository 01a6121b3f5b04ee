import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { readStoredRecords } from '../launchApp';
import { buildTimer } from '../practices';
import { TODAY } from '../records';
import { advanceTime, pressControl, renderApp, setForeground, settleUi } from '../renderApp';

async function startFromMindTab(practiceName: string, minutes: number) {
  const { services } = await renderApp({ url: '/mind' });
  await pressControl(new RegExp(practiceName));
  await pressControl(`${minutes} min`, 'radio');
  await pressControl('Start');
  await settleUi();
  return services;
}

async function advanceTo(time: number): Promise<void> {
  await advanceTime(time - Date.now());
}

test('check 5: a 2 min breath practice ends with a chime and a log of 2 minutes', async () => {
  const { feedback, storage } = await startFromMindTab('Box breathing', 2);
  feedback.playChime.mockClear();
  await advanceTime(2 * MINUTE_MS);

  expect(feedback.playChime).toHaveBeenCalledTimes(1);
  expect(await readStoredRecords(storage, 'practiceLog')).toMatchObject([
    { date: TODAY, practiceId: 'box-breathing', minutesDone: 2 },
  ]);
});

test('check 6: stopping a 10 min timer after 30 s saves nothing', async () => {
  const { storage } = await startFromMindTab('Box breathing', 10);
  await advanceTime(30 * SECOND_MS);
  await pressControl('Stop');

  expect(screen.getByText('That was under a minute, so nothing was saved.')).toBeOnTheScreen();
  expect(await readStoredRecords(storage, 'practiceLog')).toEqual([]);
});

test('regression: a timer that ends during a lock chimes on time and is logged once', async () => {
  const { services } = await renderApp({
    url: '/timer?practiceId=box-breathing',
    settings: { practiceMinutes: 10 },
    now: `${TODAY}T06:59:00`,
  });
  await advanceTo(Date.parse(`${TODAY}T07:00:00`));
  await pressControl('Start');
  await advanceTo(Date.parse(`${TODAY}T07:01:00`));
  await setForeground(services, false);
  await advanceTo(Date.parse(`${TODAY}T07:14:00`));
  await setForeground(services, true);

  expect(services.notifier.fireDueNotifications()).toMatchObject([
    { date: new Date(`${TODAY}T07:10:00`) },
  ]);
  expect(screen.getByRole('heading', { name: 'Complete' })).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'practiceLog')).toMatchObject([
    { minutesDone: 10 },
  ]);
});

test('regression: a 19 s pattern for 2 min ends with 6 s of natural breathing', async () => {
  const timer = buildTimer({ practiceId: 'four-seven-eight', minutesPlanned: 2 });
  const { services } = await renderApp({ records: { timer: [timer] } });

  await advanceTo(timer.startedAt + 113 * SECOND_MS);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  await advanceTime(SECOND_MS);
  expect(screen.getByText('Breathe naturally')).toBeOnTheScreen();
  await advanceTime(6 * SECOND_MS - 1);
  expect(services.feedback.playChime).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(services.feedback.playChime).toHaveBeenCalledTimes(1);
});
