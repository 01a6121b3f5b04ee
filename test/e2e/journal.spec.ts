import { createSampleHistory } from '../../dev/sampleHistory';
import { buildDayEntry, TODAY } from '../records';
import { expect, test } from './fixtures';

test('the empty journal offers to write about any day', async ({
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({ url: '/journal' });
  await checkScreen('journal-empty');
  await pressControl(t('journal.writeForDate'));
  await pressControl(new RegExp(`^${t('journal.date')}`));
  await checkScreen('journal-write-sheet');
});

test('a search covers every year of the journal', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
}) => {
  const { dayEntry } = createSampleHistory({ endDate: TODAY, dayCount: 400, language });
  const longEntry = buildDayEntry('2019-09-30', {
    reflection: `${'Donaudampfschifffahrt '.repeat(200)}Übung macht Spaß. ${'Ruhe '.repeat(200)}`,
  });
  const anniversary = buildDayEntry('2024-01-11', { dayNote: 'Snow on the way to work.' });
  await openApp({ url: '/journal', records: { dayEntry: [longEntry, anniversary, ...dayEntry] } });
  await expect(page.getByRole('progressbar')).toBeHidden();
  await checkScreen('journal-filled');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('ar');
  await checkScreen('journal-search');
  await searchField.fill('uebung spass');
  await expect(page.getByText('Spaß', { exact: true })).toBeVisible();
  await checkScreen('journal-search-long');
  await searchField.fill('(');
  await expect(page.getByText(t('journal.noResults'))).toBeVisible();
  await checkScreen('journal-no-results');
});
