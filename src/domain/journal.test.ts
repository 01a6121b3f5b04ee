import fc from 'fast-check';

import { shiftDate } from './dates';
import { findAnniversaryEntry, listJournalEntries, searchJournal } from './journal';
import { includesAllTerms, normalizeForSearch, splitSearchTerms } from './search';
import { buildDayEntry } from '../../test/records';

function buildMonth(...dates: string[]) {
  return dates.map((date) => buildDayEntry(date, { reflection: 'A slow walk' }));
}

test('entries are listed newest first', () => {
  const months = [buildMonth('2027-01-02', '2027-01-09'), buildMonth('2026-12-31')];

  expect(listJournalEntries(months).map(({ date }) => date)).toEqual([
    '2027-01-09',
    '2027-01-02',
    '2026-12-31',
  ]);
});

test('a day is listed only when one of its fields has text', () => {
  const noteOnly = buildDayEntry('2027-01-02', { dayNote: 'Rain' });
  const blank = buildDayEntry('2027-01-03', { reflection: ' \n', readingDone: true });

  expect(listJournalEntries([[noteOnly, blank]])).toEqual([noteOnly]);
});

test('the terms of a search may be spread over both fields', () => {
  const entry = buildDayEntry('2027-01-02', { reflection: 'A slow walk', dayNote: 'Rain' });

  expect(searchJournal([[entry], buildMonth('2026-12-31')], ['walk', 'rain'])).toEqual([entry]);
});

test('the index finds the same entries as a scan of their text', () => {
  const unit = fc.constantFrom('a', 'e', 'u', 'ü', 's', 'ß', '😀', ' ', '\n', '\t');
  const monthTexts = fc.array(fc.string({ unit }), { minLength: 31, maxLength: 31 });
  const property = fc.property(monthTexts, fc.string({ unit, maxLength: 4 }), (texts, query) => {
    const month = texts.map((reflection, index) =>
      buildDayEntry(shiftDate('2027-01-01', index), { reflection }),
    );
    const terms = splitSearchTerms(query);
    const expectedEntries = listJournalEntries([month]).filter(({ reflection }) =>
      includesAllTerms(normalizeForSearch(reflection), terms),
    );

    expect(searchJournal([month], terms)).toEqual(expectedEntries);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a search after a save does not read the text of other months', () => {
  const readReflection = jest.fn(() => 'A slow walk');
  const oldMonth = [
    Object.defineProperty(buildDayEntry('2026-12-31'), 'reflection', { get: readReflection }),
  ];
  searchJournal([buildMonth('2027-01-02'), oldMonth], ['w']);
  readReflection.mockClear();
  searchJournal([buildMonth('2027-01-02', '2027-01-03'), oldMonth], ['wa']);

  expect(readReflection).not.toHaveBeenCalled();
});

test('the anniversary is the latest entry from this date in an earlier year', () => {
  const months = ['2027-01-11', '2026-01-12', '2025-01-11', '2024-01-11'].map((date) =>
    buildMonth(date),
  );

  expect(findAnniversaryEntry(months, '2027-01-11')?.date).toBe('2025-01-11');
});

test('the anniversary of a leap day is an earlier leap day', () => {
  const months = [buildMonth('2027-02-28'), buildMonth('2024-02-29')];

  expect(findAnniversaryEntry(months, '2028-02-29')?.date).toBe('2024-02-29');
});
