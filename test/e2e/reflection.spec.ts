import { TODAY } from '../records';
import { expect, test } from './fixtures';

test('the editor shows each state of saving', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ url: `/reflection/${TODAY}`, now: `${TODAY}T21:10:00+01:00` });
  const field = page.getByRole('textbox', { name: t('reflection.eveningReflection') });
  await checkScreen('reflection-empty');

  await field.fill(
    'I let the late train be a late train.\n\nToo sharp in the meeting. I apologised afterwards.',
  );
  await expect(page.getByText(t('reflection.saved'))).toBeVisible();
  await checkScreen('reflection-saved');
  await pressControl(t('reflection.deleteEntry'));
  await checkScreen('reflection-delete');
  await pressControl(t('common.cancel'));

  await field.fill('A long day. '.repeat(900));
  await checkScreen('reflection-too-long');
  await setWritesFailing(true);
  await field.fill('A short day.');
  await expect(page.getByText(t('common.couldNotSave'))).toBeVisible();
  await checkScreen('reflection-failed-save');
  await pressControl(t('common.back'));

  await expect(page.getByText(t('reflection.leaveTitle'))).toBeVisible();
  await checkScreen('reflection-leave');
});
