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

test('the list of readings scrolls to the last one', async ({ page, t, openApp, pressControl }) => {
  await openApp();
  await pressControl(new RegExp(`^${t('readings.morningReading')}`));
  await pressControl(t('readings.all'));
  await page.getByText('2', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText('450', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
