import { screen } from '@testing-library/react-native';

import { buildDayEntry } from '../../../test/records';
import { advanceTime, pressControl, renderApp, settleUi, typeText } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services';

const url = '/journal';
const SEARCH_LABEL = 'Search your reflections';
const EMPTY_MESSAGE = 'Your reflections will appear here.';
const NO_RESULTS_MESSAGE = 'No reflection matches your search.';

const dayEntry = [
  buildDayEntry('2027-01-09', { reflection: 'Calm.\nThen a slow walk.' }),
  buildDayEntry('2025-01-11', { dayNote: 'Snow all day' }),
];

/** A phone on which reading any month of 2025 never finishes. */
function createStalledServices() {
  const services = createTestServices({ records: { dayEntry: dayEntry.slice(1) } });
  const { storage } = services;
  storage.getItem = (key) =>
    key.includes('2025-')
      ? new Promise(() => undefined)
      : Promise.resolve(storage.values.get(key) ?? null);
  return services;
}

test('the first reflection replaces the empty state', async () => {
  await renderApp({ url });
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  await pressControl('Write about today');
  typeText('Evening reflection', 'Calm.');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Monday 11 January 2027, Calm.' })).toBeOnTheScreen();
});

test('each month has a heading', async () => {
  await renderApp({ url, records: { dayEntry } });

  expect(screen.getAllByRole('heading', { name: /^January \d+$/ })).toHaveLength(2);
});

test('a row opens the reflection of its date', async () => {
  await renderApp({ url, records: { dayEntry } });
  await pressControl(/9 January 2027/);

  expect(screen.getByLabelText('Evening reflection')).toHaveDisplayValue(/slow walk/);
});

test('a search shows only matching entries, by their matching line', async () => {
  await renderApp({ url, records: { dayEntry } });
  typeText(SEARCH_LABEL, 'WALK');
  await settleUi();

  expect(screen.getByText('Then a slow walk.')).toBeOnTheScreen();
  expect(screen.queryByText('Snow all day')).toBeNull();
});

test('a search without results offers all entries again', async () => {
  await renderApp({ url, records: { dayEntry } });
  typeText(SEARCH_LABEL, 'swim');
  await pressControl('Show all');

  expect(screen.getByText('Calm.')).toBeOnTheScreen();
});

test('the first search reaches a long history in slices', async () => {
  const yearlyEntries = Array.from({ length: 10 }, (_value, index) =>
    buildDayEntry(`${2017 + index}-05-01`, { reflection: index === 0 ? 'Oldest' : 'Newer' }),
  );
  await renderApp({ url, records: { dayEntry: yearlyEntries } });
  typeText(SEARCH_LABEL, 'oldest');
  expect(screen.queryByText('1 entry')).toBeNull();
  expect(screen.queryByText(NO_RESULTS_MESSAGE)).toBeNull();

  await settleUi();
  expect(screen.getByText('1 entry')).toBeOnTheScreen();
});

test('a history that is still loading is not called empty', async () => {
  await renderApp({ url, services: createStalledServices() });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('a search of a history that is still loading does not report no results', async () => {
  await renderApp({ url, services: createStalledServices() });
  typeText(SEARCH_LABEL, 'snow');
  await advanceTime(1000);

  expect(screen.queryByText(NO_RESULTS_MESSAGE)).toBeNull();
});

test('an entry from this date in an earlier year is offered', async () => {
  await renderApp({ url, records: { dayEntry } });
  await pressControl('2 years ago today, Snow all day');

  expect(screen.getByLabelText('How the day went')).toHaveDisplayValue('Snow all day');
});

test('any past date can be chosen to write about', async () => {
  await renderApp({ url });
  await pressControl('Write about a day');
  await pressControl(/^Date/);
  typeText('Year', '2024');
  await pressControl('Write');
  await settleUi();

  expect(screen.getByText('11 January 2024')).toBeOnTheScreen();
});
