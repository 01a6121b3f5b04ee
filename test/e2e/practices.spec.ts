import { getPractice } from '../../src/content/practices';
import type { Language } from '../../src/domain/language';
import { buildPracticeLog, buildTimer } from '../practices';
import { expect, test } from './fixtures';

function matchName(practiceId: string, language: Language): RegExp {
  return new RegExp(getPractice(practiceId)?.name[language] ?? practiceId);
}

test('a breath practice runs from the Mind tab to its log', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url: '/mind' });
  await checkScreen('mind');
  await pressControl(matchName('four-seven-eight', language));
  await checkScreen('mind-sheet-caution');
  await pressControl(t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressControl(matchName('box-breathing', language));
  await pressControl(t('timer.start'));

  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('01:38');
  await checkScreen('timer-breath');
  await pressControl(t('timer.pause'));
  await checkScreen('timer-paused');
  await pressControl(t('timer.resume'));
  await pressControl(t('common.back'));
  await checkScreen('timer-leave');
  await pressControl(t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.clock.fastForward('04:00');
  await expect(page.getByText(t('timer.saved'))).toBeVisible();
  await checkScreen('timer-complete');
  await pressControl(t('timer.done'));

  await expect(page.getByText(t('practices.loggedToday'))).toBeVisible();
  await checkScreen('mind-logged');
});

test('a sit that stops under a minute can start again', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ url: '/timer?practiceId=view-from-above' });
  await checkScreen('timer-ready');
  await pressControl(t('timer.start'));
  await pressControl(t('timer.stop'));
  await checkScreen('timer-not-saved');
  await pressControl(t('timer.startAgain'));
  await pressControl(t('timer.start'));
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('02:10');
  await checkScreen('timer-sit');

  await setWritesFailing(true);
  await page.clock.fastForward('03:00');
  await expect(page.getByText(t('common.couldNotSave'))).toBeVisible();
  await checkScreen('timer-failed-save');
  await setWritesFailing(false);
  await pressControl(t('common.retry'));
  await expect(page.getByText(t('timer.saved'))).toBeVisible();
});

test('a launch returns to a running stretch', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const timer = buildTimer({ practiceId: 'morning-stretch' });
  await openApp({ now: '2027-01-11T07:13:00+01:00', records: { timer: [timer] } });
  await expect(page.getByRole('timer')).toBeVisible();
  await checkScreen('timer-stretch');
  await pressControl(t('timer.stop'));
  await expect(page.getByText(t('timer.saved'))).toBeVisible();
  await checkScreen('timer-stopped');
});

test('a practice with a caution starts without notification permission', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({
    url: '/timer?practiceId=four-seven-eight',
    standIns: { notifications: 'denied' },
  });
  await expect(page.getByText(t('common.caution'))).toBeInViewport();
  await checkScreen('timer-ready-caution');
  await pressControl(t('timer.start'));

  await expect(page.getByText(t('timer.noChimeWhenLocked'))).toBeVisible();
  await checkScreen('timer-denied');
});

test('a past day takes and deletes practice logs', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  const log = buildPracticeLog({
    date: '2027-01-10',
    practiceId: 'rehearse-the-day',
    minutesDone: 3,
  });
  await openApp({ url: `/practices/${log.date}`, records: { practiceLog: [log] } });
  await checkScreen('practice-log-filled');
  await pressControl(new RegExp(t('practices.deleteLog', { name: '.+' })));
  await checkScreen('practice-log-empty');
  await pressControl(t('common.dismiss'));
  await pressControl(t('practices.addLog'));
  await setWritesFailing(true);
  await pressControl(t('common.save'));
  await checkScreen('practice-log-sheet-failed-save');
  await setWritesFailing(false);
  await pressControl(t('common.retry'));

  await expect(page.getByText(t('practices.empty'))).toBeHidden();
});
