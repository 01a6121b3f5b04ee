import { screen } from '@testing-library/react-native';

import { buildDayEntry, TODAY } from '../records';
import { renderApp, settleUi, typeText } from '../renderApp';

async function searchJournal(query: string): Promise<void> {
  const dayEntry = [buildDayEntry(TODAY, { reflection: 'Übung macht Spaß' })];
  await renderApp({ url: '/journal', records: { dayEntry } });
  typeText('Search your reflections', query);
  await settleUi();
}

test.each(['übung', 'ubung', 'uebung', 'SPASS'])(
  'regression: "%s" finds "Übung macht Spaß"',
  async (query) => {
    await searchJournal(query);

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  },
);

test('regression: "(" finds nothing and raises no error', async () => {
  await searchJournal('(');

  expect(screen.getByText('No reflection matches your search.')).toBeOnTheScreen();
});
