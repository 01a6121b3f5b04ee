import { act, screen } from '@testing-library/react-native';

import { LANGUAGES } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { updateDayEntry } from '../../src/store/dayEntries';
import { readStoredRecords } from '../launchApp';
import { TODAY } from '../records';
import { pressControl, renderApp, restartApp, typeText } from '../renderApp';

test('check 3: a logged set starts the session, and Finish fills the train dot', async () => {
  const { services } = await renderApp();
  await pressControl(/^Train/);
  typeText('Set 1, Reps', '10');
  await pressControl('Log set 1');
  expect(await readStoredRecords(services.storage, 'session')).toMatchObject([
    { status: 'in_progress' },
  ]);

  await pressControl('Finish');
  await pressControl('Back');
  await pressControl('Progress', 'tab');
  expect(
    screen.getByRole('button', { name: /Monday 11 January 2027, Train done/ }),
  ).toBeOnTheScreen();
});

describe.each(LANGUAGES)('in %s', (language) => {
  const { t } = createI18n(language);

  async function logLoad(load: string) {
    const { services } = await renderApp({ url: `/session/${TODAY}`, settings: { language } });
    typeText(`${t('session.set', { setNo: 1 })}, ${t('session.fields.load')}`, load);
    await pressControl(t('session.logSet', { setNo: 1 }));
    return readStoredRecords(services.storage, 'setLog');
  }

  test.each(['82,5', '82.5'])('regression: Decimal comma: %s is stored as 82.5', async (load) => {
    expect(await logLoad(load)).toMatchObject([{ loadKg: 82.5 }]);
  });

  test.each(['8,2,5', '21,25'])('regression: Decimal comma: %s gets a message', async (load) => {
    expect(await logLoad(load)).toEqual([]);
    expect(screen.getByText(t('session.errors.load'))).toBeOnTheScreen();
  });
});

test('regression: Second year: day 1 recurs and both days keep their records', async () => {
  const dates = ['2027-01-04', '2028-01-04'];
  const { services } = await renderApp({ settings: { programmeStart: '2027-01-04' } });
  for (const date of dates) {
    jest.setSystemTime(new Date(`${date}T18:00:00`));
    const { app } = await restartApp(services);
    await pressControl(/^Train, Day 1 ·/);
    await pressControl('Log set 1');
    await pressControl('Finish');
    await act(() => updateDayEntry(app, date, { reflection: `Written on ${date}` }));
  }

  expect(await readStoredRecords(services.storage, 'session')).toMatchObject(
    dates.map((date) => ({ date, dayIndex: 1, status: 'completed' })),
  );
  expect(await readStoredRecords(services.storage, 'setLog')).toMatchObject(
    dates.map((date) => ({ date })),
  );
  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject(
    dates.map((date) => ({ date, reflection: `Written on ${date}` })),
  );
});
