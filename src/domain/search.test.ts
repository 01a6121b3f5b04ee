import fc from 'fast-check';

import { findMatchRanges, includesAllTerms, normalizeForSearch, splitSearchTerms } from './search';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const characterLists = fc.array(
  fc.constantFrom(...'a e o u l s ä Ö ü u\u0308 ß ẞ é İ Σ ς ’ ( 😀 👍🏽 한'.split(' '), ' '),
  { maxLength: 12 },
);

function isFound(text: string, query: string): boolean {
  return includesAllTerms(normalizeForSearch(text), splitSearchTerms(query));
}

function listMarkedText(text: string, query: string): string[] {
  return findMatchRanges(text, splitSearchTerms(query)).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  ['Übung', 'uebung'],
  ['Übung', 'ubung'],
  ['Uebung', 'übung'],
  ['Ubung', 'übung'],
  ['U\u0308bung', 'übung'],
  ['Spaß', 'SPASS'],
  ['Strasse', 'straße'],
  ['aktuell', 'ell'],
  ['Feuerwehrübung', 'feuerwehrübung'],
  ['Café', 'cafe'],
  ['didn’t', "didn't"],
  ['a slow walk', 'walk slow'],
])('"%s" is found by "%s"', (text, query) => {
  expect(isFound(text, query)).toBe(true);
});

test.each([
  ['blunt', 'blue'],
  ['a slow walk', 'slow run'],
  ['walk', '.*'],
])('"%s" is not found by "%s"', (text, query) => {
  expect(isFound(text, query)).toBe(false);
});

test('every substring of a text finds it', () => {
  fc.assert(
    fc.property(characterLists, characterLists, characterLists, (before, query, after) =>
      isFound([...before, ...query, ...after].join(''), query.join('')),
    ),
    PROPERTY_OPTIONS,
  );
});

test('every prefix of a matching query matches', () => {
  fc.assert(
    fc.property(characterLists, fc.constantFrom('$1e', '$1', '$&'), (characters, replacement) => {
      const text = characters.join('');
      const query = Array.from(text.normalize('NFD').replace(/([aou])\u0308/gi, replacement));
      return query.every((_character, index) => isFound(text, query.slice(0, index + 1).join('')));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Großes Übel', 'uebel', ['Übel']],
  ['Maßstäbe', 'stab', ['stäb']],
  ['Spaß', 'spas', ['Spaß']],
  ['Grüße', 'gru', ['Grü']],
  ['Gru\u0308ße', 'grü', ['Gru\u0308']],
  ['cafe\u0301s', 'fe', ['fe\u0301']],
  ['😀👍🏽Übung', 'bung', ['bung']],
  ['gut👍🏽so', '👍', ['👍🏽']],
  ['İstanbul', 'stan', ['stan']],
  ['Walk, then walk slowly', 'slow walk', ['Walk', 'walk', 'slow']],
])('in "%s", the query "%s" marks %j', (text, query, expectedMarks) => {
  expect(listMarkedText(text, query)).toEqual(expectedMarks);
});

test('the marked text of a match is itself found by the term', () => {
  fc.assert(
    fc.property(characterLists, fc.nat(11), (characters, start) => {
      const [term] = splitSearchTerms(characters.slice(start, start + 3).join(''));
      if (!term) return true;
      const marks = listMarkedText(characters.join(''), term);
      return marks.length > 0 && marks.every((mark) => isFound(mark, term));
    }),
    PROPERTY_OPTIONS,
  );
});
