import { createSampleHistory } from '../../dev/sampleHistory';
import { buildPracticeOn, buildSetOn } from '../progressRecords';
import { TODAY } from '../records';
import { expect, test } from './fixtures';

const url = '/progress';

test('progress without records', async ({ page, t, openApp, checkScreen, pressControl }) => {
  await openApp({ url });
  await checkScreen('progress-week-empty');
  await pressControl(t('progress.month.name'), 'tab');
  await checkScreen('progress-month-empty');
});

test('a first week without load, then among loaded weeks', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const setLog = [
    buildSetOn('2027-01-04', 10, null),
    buildSetOn('2027-01-06', 12, null),
    buildSetOn(TODAY, 10, 20),
  ];
  await openApp({ url, records: { setLog, practiceLog: [buildPracticeOn('2027-01-05', 5)] } });
  await page.getByText(t('progress.practice.title')).scrollIntoViewIfNeeded();
  await checkScreen('progress-mixed-load');
  await pressControl(t('progress.week.previous'));
  await checkScreen('progress-bodyweight');
});

test('a long history pages by week and month', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const records = createSampleHistory({ endDate: '2027-01-23', dayCount: 160, language });
  const settings = { programmeStart: '2017-01-09' };
  await openApp({ url, now: '2027-01-23T20:00:00+01:00', settings, records });
  await checkScreen('progress-week');
  await pressControl(new RegExp(`^${t('progress.practice.title')}.*2026`));
  await checkScreen('progress-charts');
  await pressControl(/ 20\.? Januar/);
  await checkScreen('progress-week-selected');
  await pressControl(t('progress.month.name'), 'tab');
  await checkScreen('progress-month-selected');

  await pressControl(t('progress.chooseMonth'));
  await pressControl('2026', 'radio');
  await checkScreen('progress-month-sheet');
  await pressControl('November 2026', 'radio');
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen('progress-past-month');
  await pressControl(t('progress.week.name'), 'tab');
  await checkScreen('progress-past-week');
});
