import { shiftDate } from '../../src/domain/dates';
import { TODAY } from '../records';
import { buildCustomExercise, buildLoggedSet } from '../trainingRecords';
import { expect, test } from './fixtures';
import { scaleText } from './pageScripts';

const url = `/session/${TODAY}`;
const DEADLIFT_ID = 'barbell-romanian-deadlift';

const deadliftHistory = [142.5, 140, 140, 132.5, 135, 125].flatMap((loadKg, weekIndex) =>
  [1, 2, 3].map((setNo) =>
    buildLoggedSet({
      date: shiftDate(TODAY, -7 * (weekIndex + 1)),
      exerciseId: DEADLIFT_ID,
      setNo,
      reps: 13 - setNo,
      loadKg,
    }),
  ),
);
const lifterData = {
  settings: { level: 'intermediate' },
  records: { setLog: [...deadliftHistory, buildLoggedSet({ date: '2027-01-04' })] },
} as const;

test('a session is logged, corrected and finished', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  const logSet = (setNo: number) => pressControl(t('session.logSet', { setNo }));
  await openApp(lifterData);
  await checkScreen('today-session-planned');
  await pressControl(new RegExp(`^${t('common.tasks.train')}`));
  await checkScreen('session-planned');
  await logSet(1);
  await logSet(2);
  await checkScreen('session-resting');

  const loadField = page.getByLabel(
    `${t('session.set', { setNo: 3 })}, ${t('session.fields.load')}`,
  );
  await loadField.fill('21,25');
  await logSet(3);
  await checkScreen('session-invalid');
  await expect(page.getByText(t('session.errors.load'))).toBeInViewport({ ratio: 1 });
  await loadField.fill('145');
  await setWritesFailing(true);
  await logSet(3);
  await checkScreen('session-failed-save');
  await expect(page.getByText(t('common.couldNotSave'))).toBeInViewport({ ratio: 1 });
  await setWritesFailing(false);
  await pressControl(t('common.retry'));
  await pressControl(new RegExp(t('session.editSet', { setNo: 3 })));
  await checkScreen('session-edit-set');
  await pressControl(t('common.delete'));
  await expect(page.getByText(t('session.setDeleted'))).toBeVisible();
  await checkScreen('session-undo');
  await pressControl(t('common.undo'));
  await logSet(4);
  await checkScreen('session-next-exercise');
  await pressControl(t('session.finish'));

  await expect(page.getByText(t('session.summary.volume'))).toBeVisible();
  await checkScreen('session-finished');
});

test('regression: Clipped numbers: 12 reps at 142,5 stay readable on a narrow screen', async ({
  page,
  openApp,
  pressControl,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ ...lifterData, url, settings: { level: 'intermediate', language: 'de' } });
  const loadField = page.getByRole('textbox').first();
  await expect(loadField).toHaveValue('142,5');
  await page.evaluate(scaleText, 2);

  const name = page.getByRole('heading', { name: 'Rumänisches Kreuzheben' });
  for (const element of [name, loadField, page.getByRole('textbox').nth(1)]) {
    expect(await element.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
  }
  await pressControl('Satz 1 eintragen');
  await expect(
    page.getByRole('button', { name: /Satz 1 bearbeiten, 142,5.kg.×.12/ }),
  ).toBeVisible();
});

test('a session is swapped, replaced and skipped', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url, settings: { programmeStart: '2027-01-10' } });
  await checkScreen('session-timed');
  await pressControl(t('session.swap'));
  await checkScreen('session-swap');
  await pressControl(/Burpee/);
  await pressControl(t('session.logSet', { setNo: 1 }));
  await pressControl(t('session.options'));
  await checkScreen('session-options');
  await pressControl(t('session.changeSession'));
  await checkScreen('session-change');
  await pressControl(/Hotel/);
  await pressControl(t('body.useToday'));
  await checkScreen('session-replace-question');
  await pressControl(t('body.replace'));
  await pressControl(t('session.addExercise'));
  await page.getByRole('searchbox').fill('goblet');
  await pressControl(new RegExp(`^Goblet.*${t('exercises.equipmentTypes.dumbbell')}`));
  await expect(page.getByRole('heading', { name: /^Goblet/ })).toBeInViewport();
  await checkScreen('session-added-exercise');
  await pressControl(t('session.skip'));

  await expect(page.getByRole('button', { name: t('session.reopen') })).toBeVisible();
  await checkScreen('session-skipped');
});

test('a date before the programme offers day 1 and the rotations', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ settings: { programmeStart: '2027-01-18' } });
  await checkScreen('today-before-start');
  await pressControl(new RegExp(`^${t('common.tasks.train')}`));
  await checkScreen('session-before-start');
  await pressControl(new RegExp(t('body.day', { dayIndex: 1 })));
  await pressControl(t('body.doToday'));
  await pressControl(t('session.finish'));

  await expect(page.getByText(t('session.summary.completed'))).toBeVisible();
  await checkScreen('session-finished-empty');
});

test('the Body tab previews days and rotations', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({
    url: '/body',
    settings: { level: 'intermediate', programmeStart: '2026-12-06' },
  });
  await checkScreen('body-programme');
  await pressControl(new RegExp(t('body.day', { dayIndex: 38 })));
  await checkScreen('body-day-preview');
  await pressControl(t('common.close'));
  await pressControl(t('body.changeLevel'));
  await checkScreen('body-level');
  await pressControl(t('common.close'));
  await pressControl(t('body.segments.rotations'), 'tab');
  await checkScreen('body-rotations');
  await pressControl(/Hotel/);
  await checkScreen('body-rotation-preview');
  await pressControl(t('body.useToday'));
  await pressControl(t('common.back'));

  await page.getByText(t('body.chosenToday')).scrollIntoViewIfNeeded();
  await expect(page.getByText(t('body.backToProgramme'))).toBeVisible();
  await checkScreen('body-rotation-chosen');

  await pressControl(new RegExp(t('body.chosenToday')));
  await pressControl(t('session.logSet', { setNo: 1 }));
  await pressControl(t('session.finish'));
  await pressControl(t('common.close'));
  await pressControl(t('body.segments.programme'), 'tab');
  await checkScreen('body-rotation-finished');
  await page.getByText(t('body.finishedInstead', { title: 'Hotel' })).scrollIntoViewIfNeeded();
  await checkScreen('body-finished-instead');
  await pressControl(new RegExp(t('body.day', { dayIndex: 38 })));
  await pressControl(t('body.doToday'));
  await checkScreen('body-replace-finished');
});

test('the library searches, filters and takes own exercises', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const customExercise = [buildCustomExercise({ isArchived: true })];
  await openApp({ url: '/body', records: { setLog: deadliftHistory, customExercise } });
  await pressControl(t('body.segments.library'), 'tab');
  await checkScreen('library');
  await pressControl(t('exercises.muscleGroup'));
  await checkScreen('library-filter');
  await pressControl(t('exercises.muscleGroups.chest'), 'radio');
  await page.getByRole('searchbox').fill('rumanisches');
  await checkScreen('library-no-results');
  await pressControl(t('exercises.clearFilters'));
  await page.getByRole('searchbox').fill('rumanisches');
  await pressControl(new RegExp(t('exercises.equipmentTypes.barbell')));
  await checkScreen('exercise');
  await page.getByRole('img', { name: t('exercises.metrics.loadKg') }).scrollIntoViewIfNeeded();
  await checkScreen('exercise-history');
  await pressControl(t('common.back'));

  await pressControl(t('exercises.create'));
  await pressControl(t('common.save'));
  await checkScreen('exercise-form-invalid');
  await page
    .getByLabel(t('exercises.name'), { exact: true })
    .fill('Sandbag over shoulder, '.repeat(3));
  await pressControl(t('common.save'));
  await expect(page.getByText(t('exercises.noHistory'))).toBeVisible();
  await checkScreen('exercise-own');
});
