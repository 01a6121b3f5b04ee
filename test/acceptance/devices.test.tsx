import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FAKE_RING, FAKE_STEP_MS } from '../../dev/fakes/ringLink';
import { MINUTE_MS } from '../../src/domain/dates';
import { getSettings } from '../../src/store/settings';
import { TODAY } from '../records';
import { advanceTime, pressControl, renderApp, setForeground, settleUi } from '../renderApp';
import { createTestServices } from '../services';

const HEALTH_SWITCH = /^Apple Health/;

async function openToday() {
  act(() => router.navigate('/'));
  await settleUi();
}

test('check 10: refusing Health access switches the link off and Today shows no strip', async () => {
  const { services } = await renderApp({ url: '/settings' });
  services.healthSource.behavior = 'refusing';
  await pressControl(HEALTH_SWITCH, 'switch');

  expect(screen.getByRole('switch', { name: HEALTH_SWITCH })).not.toBeChecked();
  expect(screen.getByText(/^Nothing was shared/)).toBeOnTheScreen();
  await openToday();
  expect(screen.queryByText('Steps')).not.toBeOnTheScreen();
});

test('linking Health shows its figures on Today', async () => {
  await renderApp({ url: '/settings' });
  await pressControl(HEALTH_SWITCH, 'switch');
  await openToday();

  for (const label of ['Steps, 6,204', 'Active kcal, 386', 'Running, 32 min', 'bpm · 07:02, 58']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a past day is read when it is viewed, and lists its workouts', async () => {
  await renderApp({ url: '/day/2027-01-09', settings: { healthLinked: true } });
  await pressControl('2 workouts, 73 min');

  for (const text of ['Strength', '48 min', 'Walking', '25 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('switching off during a stalled request leaves Health unlinked', async () => {
  const { app, services } = await renderApp({ url: '/settings' });
  services.healthSource.behavior = 'stalling';
  await pressControl(HEALTH_SWITCH, 'switch');
  await pressControl(HEALTH_SWITCH, 'switch');
  await advanceTime(MINUTE_MS);

  expect(getSettings(app)?.healthLinked).toBe(false);
});

test('the cached figures stay until a read on foreground succeeds', async () => {
  const services = createTestServices({
    settings: { healthLinked: true },
    records: {
      healthDaily: [{ date: TODAY, steps: 900, activeKcal: null, workouts: [], fetchedAt: 0 }],
    },
  });
  services.healthSource.behavior = 'failing';
  await renderApp({ services });
  expect(screen.getByLabelText('Steps, 900')).toBeOnTheScreen();

  await setForeground(services, false);
  services.healthSource.behavior = 'working';
  await setForeground(services, true);
  expect(screen.getByLabelText('Steps, 6,204')).toBeOnTheScreen();
});

test('a ring alone shows the strip, with a dash for each missing value', async () => {
  await renderApp({ settings: { ringDeviceId: FAKE_RING.id } });
  await advanceTime(2 * FAKE_STEP_MS);

  expect(screen.getAllByText('—')).toHaveLength(3);
});

test('the strip shows the ring’s heart rate when it is newer than Health’s', async () => {
  await renderApp({ settings: { healthLinked: true, ringDeviceId: FAKE_RING.id } });
  await advanceTime(10 * FAKE_STEP_MS);

  expect(screen.getByLabelText('bpm · 07:12, 62')).toBeOnTheScreen();
});

test('a disconnected ring keeps its last reading and the time', async () => {
  const { services } = await renderApp({ url: '/ring', settings: { ringDeviceId: FAKE_RING.id } });
  services.ringLink.setBehavior('disconnecting');
  await advanceTime(10 * FAKE_STEP_MS);

  for (const text of ['Disconnected', '69 bpm', 'Today · 07:12']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
