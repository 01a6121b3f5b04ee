import { expect, test } from './fixtures';
import { METADATA_KEY } from '../../src/storage/keys';

test('an unknown address offers the way back to Today', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url: '/nowhere' });
  await checkScreen('not-found');
  await pressControl(t('errors.backToToday'));

  await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
});

test('data from a newer format asks for an update', async ({ page, openApp, checkScreen }) => {
  await openApp({ storageEntries: [[METADATA_KEY, '{"formatVersion":99}']] });

  await expect(page.getByRole('heading', { name: 'Update needed' })).toBeVisible();
  await checkScreen('newer-format');
});

test('storage that cannot be opened offers Retry', async ({ page, openApp, checkScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Listing keys failed');
    };
  });
  await openApp();

  await expect(page.getByRole('button', { name: /^Retry/ })).toBeVisible();
  await checkScreen('storage-unavailable');
});

test.describe('a screen that throws', () => {
  test.use({ expectedError: 'Injected fault' });

  test('offers the way back to Today', async ({ page, t, openApp, checkScreen, pressControl }) => {
    await openApp({ url: '/readings/11' });
    await page.evaluate(() => {
      // The list of readings calls this method while it renders, and Today does not.
      Object.assign(String.prototype, {
        normalize() {
          throw new Error('Injected fault');
        },
      });
    });
    await pressControl(t('readings.all'));
    await expect(page.getByRole('heading', { name: t('errors.crash.title') })).toBeVisible();
    await checkScreen('crash');
    await pressControl(t('errors.backToToday'));

    await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
  });
});
