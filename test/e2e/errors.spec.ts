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
