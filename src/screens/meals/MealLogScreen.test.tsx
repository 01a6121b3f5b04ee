import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildMeal, TODAY } from '../../../test/records';
import { pressControl, renderApp, settleUi, typeText } from '../../../test/renderApp';

const url = `/meals/${TODAY}`;

test('a new meal takes the current time and the meal type of that time', async () => {
  const { services } = await renderApp({ url, now: `${TODAY}T12:40:00` });
  await pressControl('Add meal');
  typeText('What you ate', ' Lentil soup ');
  await pressControl('Save');

  expect(await readStoredRecords(services.storage, 'mealLog')).toMatchObject([
    { date: TODAY, time: '12:40', mealType: 'lunch', description: 'Lentil soup' },
  ]);
});

test('the meal type follows a changed time', async () => {
  await renderApp({ url });
  await pressControl('Add meal');
  await pressControl(/^Time/);
  typeText('Hour', '19');

  expect(screen.getByRole('radio', { name: 'Dinner' })).toBeChecked();
});

test('on a past day the time follows the chosen meal type', async () => {
  await renderApp({ url: '/meals/2027-01-10' });
  await pressControl('Add meal');
  await pressControl('Dinner', 'radio');

  expect(screen.getByLabelText('Time, 19:00')).toBeOnTheScreen();
});

test.each([
  ['a blank', '  ', 'Write what you ate.'],
  ['a 501-character', 'a'.repeat(501), 'This has 501 characters. The limit is 500.'],
])('%s description gets a message and is not stored', async (_name, description, message) => {
  const { services } = await renderApp({ url });
  await pressControl('Add meal');
  typeText('What you ate', description);
  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual([]);
});

test('a recent supplement fills in its name and dose', async () => {
  const supplement = buildMeal({
    date: '2026-12-30',
    kind: 'supplement',
    mealType: null,
    description: 'Magnesium',
    dose: '200 mg',
  });
  await renderApp({ url, records: { mealLog: [supplement] } });
  await pressControl('Add supplement');
  await pressControl('Magnesium · 200 mg');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magnesium');
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('200 mg');
});

test('a failed save keeps the input, and Retry stores it', async () => {
  const { services } = await renderApp({ url });
  await pressControl('Add meal');
  typeText('What you ate', 'Oats');
  services.storage.isWriteFailing = true;
  await pressControl('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  services.storage.isWriteFailing = false;
  await pressControl('Retry');
  expect(await readStoredRecords(services.storage, 'mealLog')).toMatchObject([
    { description: 'Oats' },
  ]);
});

test('closing the sheet with typed text asks first', async () => {
  await renderApp({ url });
  await pressControl('Add meal');
  typeText('What you ate', 'Oats');
  await pressControl('Close');

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('tapping a meal edits it in place', async () => {
  const { services } = await renderApp({ url, records: { mealLog: [buildMeal()] } });
  await pressControl(/Oats/);
  typeText('What you ate', 'Porridge');
  await pressControl('Save');

  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual([
    buildMeal({ description: 'Porridge' }),
  ]);
});

test('a screen reader can delete a meal', async () => {
  const { services } = await renderApp({ url, records: { mealLog: [buildMeal()] } });
  fireEvent(screen.getByRole('button', { name: /Oats/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await settleUi();

  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual([]);
});

test('Undo restores a deleted meal', async () => {
  const { services } = await renderApp({ url, records: { mealLog: [buildMeal()] } });
  await pressControl(/Oats/);
  await pressControl('Delete');
  await pressControl('Undo');

  expect(await readStoredRecords(services.storage, 'mealLog')).toEqual([buildMeal()]);
});

test('a future date takes no meals', async () => {
  await renderApp({ url: '/meals/2027-01-12' });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});
