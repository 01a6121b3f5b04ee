import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { FAKE_RING } from '../../dev/fakes/ringLink';
import { MENU_STRINGS } from '../../dev/menu/strings';
import type { RingStatus } from '../../src/domain/ring';
import { TODAY } from '../records';
import { expect, test } from './fixtures';

const pairedSettings = { ringDeviceId: FAKE_RING.id, ringName: FAKE_RING.name };

function waitForStatus(page: Page, t: TFunction, status: RingStatus): Promise<void> {
  const name = t(`devices.ringStatus.${status}.title`);
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test('the health strip shows today and past days', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ settings: { healthLinked: true } });
  const workout = page.getByText(t('devices.workouts.running'));
  await expect(workout).toBeVisible();
  await checkScreen('health-today');
  await page.getByText(/07:02/).scrollIntoViewIfNeeded();
  await checkScreen('health-strip');

  await pressControl(t('today.previousDay'));
  await pressControl(t('today.previousDay'));
  const workouts = page.getByText(t('devices.strip.workoutCount', { count: 2 }));
  await workouts.scrollIntoViewIfNeeded();
  await checkScreen('health-strip-past-day');
  await workouts.click();
  await page.getByText(t('devices.health.source')).scrollIntoViewIfNeeded();
  await checkScreen('health-workouts');
});

test('a refusal switches the Health link off with a note', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url: '/settings', standIns: { health: 'refusing' } });
  await pressControl(/^Apple Health/, 'switch');

  await page.getByText(t('devices.health.refused')).scrollIntoViewIfNeeded();
  await checkScreen('health-refused');
});

test('a ring is found, paired, measured and forgotten', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ url: '/ring' });
  await checkScreen('ring-unpaired');
  await pressControl(t('devices.ring.search'));
  await expect(page.getByRole('button', { name: /R10/ })).toBeVisible();
  await checkScreen('ring-scanning');

  await setWritesFailing(true);
  await pressControl(FAKE_RING.name);
  await expect(page.getByText(t('common.couldNotSave'))).toBeVisible();
  await checkScreen('ring-failed-save');
  await setWritesFailing(false);
  await pressControl(t('common.retry'));
  await expect(page.getByText(t('devices.ring.lastReading'))).toBeVisible();
  await checkScreen('ring-measuring');
  await waitForStatus(page, t, 'connected');
  await checkScreen('ring-connected');

  await pressControl(t('devices.ring.forget'));
  await checkScreen('ring-forget');
  await pressControl(t('devices.ring.forget'));
  await waitForStatus(page, t, 'idle');
});

test('a scan without a result ends in "Ring not found"', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url: '/ring', standIns: { ring: 'missing' } });
  await pressControl(t('devices.ring.search'));
  await waitForStatus(page, t, 'scanning');
  await page.clock.fastForward(15_000);

  await waitForStatus(page, t, 'not_found');
  await checkScreen('ring-not-found');
});

test('a paired ring is tried again after a return from the system settings', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const heartSample = [{ date: TODAY, bpm: 64, at: Date.parse(`${TODAY}T06:48:00+01:00`) }];
  await openApp({
    url: '/ring',
    settings: pairedSettings,
    records: { heartSample },
    standIns: { ring: 'permission_denied' },
  });
  await waitForStatus(page, t, 'permission_denied');
  await checkScreen('ring-permission-denied');

  await pressControl(t('devices.openSettings'));
  await pressControl(MENU_STRINGS[language].behaviors.not_worn, 'radio');
  await checkScreen('dev-menu');
  await pressControl(t('common.close'));
  await waitForStatus(page, t, 'not_worn');
  await checkScreen('ring-not-worn');
});

for (const [ring, status] of [
  ['bluetooth_off', 'bluetooth_off'],
  ['disconnecting', 'disconnected'],
] as const) {
  test(`a paired ring shows the status ${status}`, async ({ page, t, openApp, checkScreen }) => {
    await openApp({ url: '/ring', settings: pairedSettings, standIns: { ring } });

    await waitForStatus(page, t, status);
    await checkScreen(`ring-${status.replace('_', '-')}`);
  });
}
