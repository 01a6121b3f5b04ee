import { getJournalExcerpt } from './journalExcerpt';

/** The excerpt as text, with its matches in brackets. */
function formatExcerpt(reflection: string, dayNote: string, terms: string[] = []): string {
  return getJournalExcerpt({ reflection, dayNote }, terms)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

test('the excerpt is the first line of the reflection', () => {
  expect(formatExcerpt('\n Calm.\nThen tired.', 'Rain')).toBe('Calm.');
});

test('without a reflection the excerpt is the first line of the note', () => {
  expect(formatExcerpt(' ', 'Rain\nWind')).toBe('Rain');
});

test('a search shows the line that matches', () => {
  expect(formatExcerpt('Calm.', 'Rain\nA slow Walk home', ['walk'])).toBe('A slow [Walk] home');
});

test('a match late in a line is preceded by whole words only', () => {
  expect(formatExcerpt('After the long meeting I went for a walk.', '', ['walk'])).toBe(
    '…I went for a [walk].',
  );
});

test('a late match in a line without spaces starts the excerpt', () => {
  expect(formatExcerpt(`${'😀'.repeat(20)}散歩です`, '', ['散歩'])).toBe('…[散歩]です');
});

test('a very long line is cut between whole characters', () => {
  expect(formatExcerpt(`a${'😀'.repeat(4000)}`, '')).toBe(`a${'😀'.repeat(79)}…`);
});
