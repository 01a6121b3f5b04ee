import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildDayEntry, TODAY } from '../../../test/records';
import { advanceTime, pressControl, renderApp, typeText } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services';
import { getReading } from '../../content/readings';

const url = `/reflection/${TODAY}`;
const FIELD = 'Evening reflection';
const TOO_LONG_TEXT = 'a'.repeat(10_001);
const records = {
  dayEntry: [buildDayEntry(TODAY, { readingDone: true, reflection: 'Calm.', dayNote: 'Rain.' })],
};

test('the question of the morning reading is shown', async () => {
  await renderApp({ url });

  expect(screen.getByText(getReading('en', 11).reflectionPrompt)).toBeOnTheScreen();
});

test('"Saved" appears one second after typing stops', async () => {
  await renderApp({ url });
  typeText(FIELD, 'Calm.');
  await advanceTime(999);
  expect(screen.queryByText('Saved')).toBeNull();

  await advanceTime(1);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('leaving a field saves at once', async () => {
  const { services } = await renderApp({ url });
  typeText('How the day went', 'Rain.');
  fireEvent(screen.getByLabelText('How the day went'), 'blur');
  await advanceTime(0);

  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
    { dayNote: 'Rain.' },
  ]);
});

test('a counter appears near the limit', async () => {
  await renderApp({ url });
  typeText(FIELD, 'a'.repeat(9500));

  expect(screen.getByText('9,500 of 10,000 characters')).toBeOnTheScreen();
});

test('a paste that is too long stays whole and gets a message', async () => {
  await renderApp({ url });
  typeText(FIELD, TOO_LONG_TEXT);

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(TOO_LONG_TEXT);
  expect(screen.getByText(/This has 10,001 characters/)).toBeOnTheScreen();
});

test('a field that is too long does not stop the other from being saved', async () => {
  const { services } = await renderApp({ url, records });
  typeText(FIELD, TOO_LONG_TEXT);
  typeText('How the day went', 'Sun.');
  await advanceTime(1000);

  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
    { reflection: 'Calm.', dayNote: 'Sun.' },
  ]);
});

test('a failed save keeps the text, and Retry stores it', async () => {
  const { services } = await renderApp({ url });
  services.storage.isWriteFailing = true;
  typeText(FIELD, 'Calm.');
  await advanceTime(1000);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  services.storage.isWriteFailing = false;
  await pressControl('Retry');
  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
    { reflection: 'Calm.' },
  ]);
});

test('going back from a focused field without a change leaves at once', async () => {
  await renderApp({ url, records });
  fireEvent(screen.getByLabelText(FIELD), 'focus');
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: '11 January' })).toBeOnTheScreen();
});

test('going back with text that cannot be saved asks first', async () => {
  const { services } = await renderApp({ url });
  services.storage.isWriteFailing = true;
  typeText(FIELD, 'Calm.');
  await pressControl('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();

  await pressControl('Leave');
  expect(screen.getByRole('heading', { name: '11 January' })).toBeOnTheScreen();
});

test('Delete clears both fields after a confirmation, and nothing else', async () => {
  const { services } = await renderApp({ url, records });
  await pressControl('Delete entry');
  await pressControl('Delete');

  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
    { reflection: '', dayNote: '', readingDone: true },
  ]);
});

test('an entry that could not be read is not offered for editing', async () => {
  const services = createTestServices({ records });
  services.storage.unreadableKeys.add('1/dayEntry/2027-01');
  await renderApp({ url, services });
  expect(screen.queryByLabelText(FIELD)).toBeNull();

  services.storage.unreadableKeys.clear();
  await pressControl('Retry');
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Calm.');
});
