import { expect, test } from './fixtures';
import { MENU_STRINGS } from '../../dev/menu/strings';

test('sample data loads after a confirmation', async ({
  page,
  t,
  language,
  openApp,
  pressControl,
}) => {
  const strings = MENU_STRINGS[language];
  await openApp({ standIns: { isMenuButtonVisible: true } });
  await pressControl(strings.title);
  await pressControl(strings.loadSampleData);
  await pressControl(strings.replace);

  const doneTasks = page.getByRole('button', { name: new RegExp(`, ${t('common.done')}$`) });
  await expect(doneTasks.first()).toBeVisible();
});

test('a due reminder appears as a banner that opens Today', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({
    url: '/ring',
    records: {
      reminder: [
        {
          id: 'a',
          time: '07:30',
          weekdays: [1],
          label: 'Seneca',
          enabled: true,
          schedulingFailed: false,
        },
      ],
    },
  });
  await page.clock.fastForward('19:00');
  await expect(page.getByRole('button', { name: /^Seneca/ })).toBeVisible();
  await checkScreen('dev-reminder-banner');
  await pressControl(/^Seneca/);

  await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
});
