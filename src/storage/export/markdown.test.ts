import { escapeMarkdown } from './markdown';

test.each([
  ['prose', 'Übung macht Spaß. Well-meant (1.5 h).', 'Übung macht Spaß. Well-meant (1.5 h).'],
  ['emphasis and code', '*a* _b_ `c` ~d~', '\\*a\\* \\_b\\_ \\`c\\` \\~d\\~'],
  ['a heading and a quote', '# a\n\n> b', '\\# a\n\n\\> b'],
  ['HTML and entities', '<b>&amp;', '\\<b\\>\\&amp;'],
  ['an image', '![a](b)', '!\\[a\\](b)'],
  ['list markers', '- a\n\n+ b\n\n3. Mai\n\n4) c', '\\- a\n\n\\+ b\n\n3\\. Mai\n\n4\\) c'],
  ['a heading underline', 'a\n===', 'a  \n\\==='],
  ['indentation', 'a\n\n    - b', 'a\n\n&nbsp;&nbsp;&nbsp;&nbsp;\\- b'],
  ['a trailing backslash', 'a\\\nb', 'a\\\\  \nb'],
  ['line and paragraph breaks', '\na\r\nb\n \n\nc\n', 'a  \nb\n\nc'],
])('text with %s renders as itself', (_name, text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});
