import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { TODAY } from '../../../test/records';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import { getReading, listReadings } from '../../content/readings';
import { shiftDate } from '../../domain/dates';

const cautionedId = listReadings('en').findIndex(({ caution }) => caution) + 1;
const cautionedDay = `${shiftDate('2026-12-31', cautionedId)}T08:00:00`;

test('Mark read stores the reading as done and ticks the card', async () => {
  const { services } = await renderApp();
  await pressControl(/^Morning reading/);
  await pressControl('Mark read');

  expect(await readStoredRecords(services.storage, 'dayEntry')).toMatchObject([
    { date: TODAY, readingId: 11, readingDone: true },
  ]);
  expect(screen.getByRole('button', { name: /^Morning reading.*, Read$/ })).toBeOnTheScreen();
});

test('the reading of another day offers no Mark read', async () => {
  await renderApp({ url: '/readings/450' });

  expect(screen.getByRole('heading', { name: getReading('en', 450).title })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark read' })).toBeNull();
});

test('Today marks a reading that has a caution', async () => {
  await renderApp({ now: cautionedDay });

  expect(screen.getByText('Not for everyone')).toBeOnTheScreen();
});

test('the caution precedes the passage', async () => {
  const { caution, text } = getReading('en', cautionedId);
  await renderApp({ url: `/readings/${cautionedId}` });
  const [firstBlock] = screen.getAllByText(/.{60}/);

  expect(firstBlock).toHaveTextContent(caution ?? text);
});

test('an id past the last reading is not found', async () => {
  await renderApp({ url: '/readings/451' });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});

test('All readings lists 450', async () => {
  await renderApp();
  await pressControl(/^Morning reading/);
  await pressControl('All readings');

  expect(screen.getByText('450 readings')).toBeOnTheScreen();
});

test('search reaches a reading that no date shows', async () => {
  const { title, source } = getReading('en', 450);
  await renderApp({ url: '/readings' });
  typeText('Search the readings', `${title} ${source}`.toUpperCase());

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('the author filter hides the other authors', async () => {
  await renderApp({ url: '/readings' });
  await pressControl('Musonius Rufus', 'checkbox');

  expect(screen.getAllByText(/^After /)).toEqual(screen.getAllByText(/^After Musonius/));
});

test('the bookmark filter shows a bookmarked reading alone', async () => {
  await renderApp({ url: '/readings/11' });
  await pressControl('Add bookmark');
  await pressControl('All readings');
  await pressControl('Bookmarks', 'checkbox');

  expect(screen.getByText('1 reading')).toBeOnTheScreen();
});
