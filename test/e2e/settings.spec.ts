import type { Page } from '@playwright/test';

import { buildMaxReminders, buildReminder } from '../reminders';
import { expect, test } from './fixtures';

const url = '/settings';

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text}`);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('level, start date and language are changed in sheets', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ url, settings: { programmeStart: '2026-12-06' } });
  await checkScreen('settings');
  await pressControl(matchPrefix(t('settings.level')));
  await checkScreen('settings-level-sheet');
  await pressControl(t('common.close'));

  await pressControl(matchPrefix(t('common.startDate')));
  await pressControl(matchPrefix(`${t('settings.firstDay')},`));
  await checkScreen('settings-start-date-sheet');
  await setWritesFailing(true);
  await pressControl(t('common.save'));
  await checkScreen('settings-failed-save');
  await setWritesFailing(false);
  await pressControl(t('common.retry'));

  await pressControl(matchPrefix(t('settings.language')));
  await checkScreen('settings-language-sheet');
  await pressControl(language === 'en' ? 'Deutsch' : 'English', 'radio');

  const expectedTitle = language === 'en' ? 'Einstellungen' : 'Settings';
  await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

test('the reminder sheet shows each error at its field', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const reminder = [
    buildReminder({ label: t('onboarding.morning'), weekdays: [1, 2, 3, 4, 5] }),
    buildReminder({
      id: 'b',
      time: '12:30',
      weekdays: [1],
      enabled: false,
      schedulingFailed: true,
    }),
    buildReminder({ id: 'c', time: '21:00', label: t('onboarding.evening') }),
  ];
  await openApp({ url, records: { reminder } });
  await scrollToHeading(page, t('reminders.title'));
  await checkScreen('reminders-filled');
  await pressControl(t('reminders.add'));
  await checkScreen('reminder-sheet-new');
  await pressControl(matchPrefix(t('common.time')));
  await page.getByRole('textbox', { name: /^(Hour|Stunde)$/ }).fill('7');
  await checkScreen('reminder-sheet-duplicate-time');
  await pressControl(t('common.close'));

  await pressControl(/^12:30/);
  await checkScreen('reminder-sheet-edit');
  await page.getByRole('checkbox').first().click();
  await page.getByLabel(t('reminders.label')).fill('a'.repeat(61));
  await checkScreen('reminder-sheet-invalid');
  await pressControl(t('common.delete'));

  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
});

test('denied permission shows the banner above the disabled reminders', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const label = 'Stand up, open the window and take ten slow, quiet breaths';
  const reminder = buildMaxReminders().map((hourlyReminder) => ({ ...hourlyReminder, label }));
  await openApp({ url, records: { reminder }, standIns: { notifications: 'denied' } });
  await scrollToHeading(page, t('reminders.title'));
  await expect(page.getByRole('button', { name: t('reminders.openSettings') })).toBeVisible();
  await checkScreen('reminders-denied');

  await pressControl(t('reminders.add'));
  await checkScreen('reminders-too-many');
});

test('About leads to the disclaimer, privacy, sources and licences', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url });
  await pressControl(matchPrefix(t('about.aboutApp')));
  await checkScreen('about');
  for (const name of ['disclaimer', 'privacy', 'sources'] as const) {
    await pressControl(matchPrefix(t(`about.${name}.title`)));
    await checkScreen(`about-${name}`);
    await pressControl(t('common.back'));
  }
  await pressControl(matchPrefix(t('about.licences.title')));
  await checkScreen('about-licences');
  await pressControl(/^Montserrat/);

  await expect(page.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
  await checkScreen('about-licence-sheet');
});
