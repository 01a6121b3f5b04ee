import { expect, test } from './fixtures';
import { LANGUAGE_NAMES } from '../../src/domain/language';

test('first launch leads to Today', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ settings: null });
  await checkScreen('onboarding-language');
  await pressControl(LANGUAGE_NAMES[language]);
  await checkScreen('onboarding-disclaimer');
  await pressControl(t('onboarding.understand'));
  await checkScreen('onboarding-level');
  await pressControl(new RegExp(t('common.startDate')));
  await expect(page.getByRole('textbox').last()).toBeInViewport();
  await checkScreen('onboarding-start-date');
  await pressControl(t('common.continue'));
  await checkScreen('onboarding-reminders');

  await setWritesFailing(true);
  await pressControl(t('onboarding.setReminders'));
  await checkScreen('onboarding-failed-save');
  await setWritesFailing(false);
  await pressControl(t('common.retry'));

  await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
  await checkScreen('today-empty');
});
