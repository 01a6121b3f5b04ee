import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/dates';
import { readStoredRecords } from '../launchApp';
import { TODAY } from '../records';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  setForeground,
  typeText,
} from '../renderApp';

const TABS = ['Journal', 'Body', 'Mind', 'Progress', 'Today'];

test('check 1: choosing German on a fresh install shows the screens in German', async () => {
  await renderApp({ settings: null });
  for (const name of ['Deutsch', 'Verstanden', 'Weiter', 'Überspringen']) await pressControl(name);
  expect(screen.getByRole('heading', { name: '11. Januar' })).toBeOnTheScreen();
  expect(screen.getByText(/^Nach /)).toBeOnTheScreen();

  for (const [tab, text] of [
    ['Journal', 'Rückblicke'],
    ['Körper', 'Tag 1'],
    ['Geist', 'Atem'],
    ['Verlauf', 'Woche'],
  ] as const) {
    await pressControl(tab, 'tab');
    expect(screen.getAllByText(text)).not.toHaveLength(0);
  }
});

test('check 2: after first launch no task is done and the health strip is hidden', async () => {
  await renderApp({ settings: null });
  for (const name of ['English', 'I understand', 'Continue', 'Skip']) await pressControl(name);

  expect(screen.getAllByRole('button', { name: /, Not done$/ })).toHaveLength(4);
  expect(screen.getByRole('button', { name: /, Not read$/ })).toBeOnTheScreen();
  expect(screen.queryByText('Steps')).toBeNull();
});

test('check 4: a supplement appears in the Meal log and marks eat as done', async () => {
  await renderApp();
  await pressControl(/^Eat/);
  await pressControl('Add supplement');
  typeText('Name', 'Magnesium');
  typeText('Dose (optional)', '200 mg');
  await pressControl(/^Time/);
  typeText('Hour', '21');
  typeText('Minute', '0');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /Magnesium/ })).toHaveTextContent(
    /21:00.*Magnesium.*200 mg/,
  );

  await pressControl('Back');
  expect(screen.getByRole('button', { name: /^Eat, 1 supplement, .*, Done$/ })).toBeOnTheScreen();
});

test('check 7: a reflection survives a kill two seconds after typing', async () => {
  const { services } = await renderApp({ url: `/reflection/${TODAY}` });
  typeText('Evening reflection', 'I listened.');
  await advanceTime(2000);
  await restartApp(services);
  await pressControl(/^Reflect/);

  expect(screen.getByLabelText('Evening reflection')).toHaveDisplayValue('I listened.');
});

test('check 11: every tab works without the network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const errorSpy = jest.spyOn(console, 'error');
  await renderApp();
  for (const name of TABS) {
    await pressControl(name, 'tab');
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }

  expect(fetchSpy).not.toHaveBeenCalled();
  expect(errorSpy).not.toHaveBeenCalled();
});

test('regression: text typed across midnight is stored under the date of the editor', async () => {
  const { services } = await renderApp({ now: `${TODAY}T23:58:00` });
  await pressControl(/^Reflect/);
  typeText('Evening reflection', 'Before midnight.');
  await advanceTime(7 * MINUTE_MS);
  typeText('Evening reflection', 'Before midnight. And after.');
  await advanceTime(1000);

  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
    { date: TODAY, reflection: 'Before midnight. And after.' },
  ]);
});

describe('regression: text typed 200 ms before leaving the editor is stored', () => {
  async function typeReflection() {
    const { services } = await renderApp({ url: `/reflection/${TODAY}` });
    typeText('Evening reflection', 'Ruhig geblieben');
    await advanceTime(200);
    return services;
  }

  test('on going back', async () => {
    const services = await typeReflection();
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Ruhig geblieben, Done$/ })).toBeOnTheScreen();
    expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
      { reflection: 'Ruhig geblieben' },
    ]);
  });

  test('on backgrounding', async () => {
    const services = await typeReflection();
    await setForeground(services, false);

    expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
      { reflection: 'Ruhig geblieben' },
    ]);
  });
});
