import { expect, test } from './fixtures';

test('the morning reading leads to all readings', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp();
  await pressControl(new RegExp(`^${t('readings.morningReading')}`));
  await checkScreen('reading');
  await pressControl(t('readings.all'));
  await checkScreen('readings-all');
  await pressControl(t('readings.bookmarks'), 'checkbox');
  await checkScreen('readings-no-bookmarks');
  await pressControl(t('readings.showAll'));
  await page.getByRole('searchbox').fill('protein');
  await checkScreen('readings-search');
  await pressControl(new RegExp(t('common.caution')));
  await pressControl(t('readings.addBookmark'));

  await expect(page.getByText(t('common.caution'))).toBeVisible();
  await checkScreen('reading-caution');
});
