import { expect, test } from './fixtures';
import { swipeLeft } from './gestures';
import { listReadings } from '../../src/content/readings';
import { MINUTE_MS, shiftDate } from '../../src/domain/dates';
import { LANGUAGE_NAMES, LANGUAGES } from '../../src/domain/language';
import type { Reading } from '../../src/domain/readings';
import { TASKS } from '../../src/domain/tasks';
import { TODAY } from '../records';

function startsWith(text: string): RegExp {
  return new RegExp(`^${text}`);
}

test('a whole day is still there after a restart', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ settings: null });
  await pressControl(LANGUAGE_NAMES[language]);
  await pressControl(t('onboarding.understand'));
  await pressControl(t('common.continue'));
  await pressControl(t('onboarding.skip'));

  await pressControl(startsWith(t('readings.morningReading')));
  await pressControl(t('readings.markRead'));

  await pressControl(startsWith(t('common.tasks.train')));
  await pressControl(t('session.logSet', { setNo: 1 }));
  await pressControl(t('session.finish'));
  await pressControl(t('common.close'));

  await pressControl(startsWith(t('common.tasks.eat')));
  await pressControl(t('meals.meal.add'));
  await page.getByLabel(t('meals.meal.description')).fill('Oats');
  await pressControl(t('common.save'));
  await pressControl(t('common.back'));

  await pressControl(startsWith(t('common.tasks.sit')));
  await pressControl(t('timer.start'));
  await expect(page.getByRole('button', { name: t('timer.pause') })).toBeVisible();
  await page.clock.fastForward(5 * MINUTE_MS);
  await pressControl(t('timer.done'));

  await pressControl(startsWith(t('common.tasks.reflect')));
  await page.getByRole('textbox').first().fill('I let the late train be a late train.');
  await expect(page.getByText(t('reflection.saved'))).toBeVisible();

  await page.goto('/');
  await expect(
    page.getByRole('button', { name: new RegExp(`, ${t('common.done')}$`) }),
  ).toHaveCount(TASKS.length);
  await expect(
    page.getByRole('button', { name: new RegExp(`, ${t('readings.read')}$`) }),
  ).toBeVisible();
  await checkScreen('today-done');
});

test('swiping Today opens the next tab', async ({ page, t, openApp }) => {
  await openApp();
  await swipeLeft(page.getByRole('button', { name: startsWith(t('common.tasks.eat')) }));

  await expect(page.getByRole('tab', { name: t('common.tabs.journal') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('after midnight Today offers yesterday’s reflection', async ({
  page,
  t,
  openApp,
  checkScreen,
}) => {
  await openApp({ now: `${TODAY}T00:40:00+01:00` });

  await expect(page.getByRole('button', { name: t('today.reflectOnYesterday') })).toBeVisible();
  await checkScreen('today-late-night');
});

test('a past day opened from Progress leads back to today', async ({
  page,
  t,
  openApp,
  checkScreen,
}) => {
  await openApp({ url: '/day/2026-09-30', settings: { programmeStart: '2026-09-01' } });

  await expect(page.getByRole('button', { name: t('today.backToToday') })).toBeVisible();
  await checkScreen('past-day');
});

function countCardCharacters({ title, source, reflectionPrompt }: Reading): number {
  return 2 * title.length + source.length + reflectionPrompt.length;
}

for (const language of LANGUAGES) {
  test.describe(`at 390 × 844 in "${language}"`, () => {
    test.use({ language, viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } });

    test('all five cards are visible on the day of the longest reading', async ({
      page,
      t,
      openApp,
    }) => {
      const readings = listReadings(language).slice(0, 365);
      const maxCount = Math.max(...readings.map(countCardCharacters));
      const dayOffset = readings.findIndex((reading) => countCardCharacters(reading) === maxCount);
      await openApp({
        now: `${shiftDate('2028-01-01', dayOffset)}T12:00:00Z`,
        settings: { healthLinked: true },
      });

      await expect(
        page.getByRole('button', { name: startsWith(t('common.tasks.reflect')) }),
      ).toBeInViewport({ ratio: 1 });
    });
  });
}
