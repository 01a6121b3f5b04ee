import { isEraseWord } from './erase';

test.each(['ERASE', 'erase', ' Erase ', 'LÖSCHEN', 'löschen', 'Lo\u0308schen'])(
  '%j confirms an erase',
  (text) => {
    expect(isEraseWord(text)).toBe(true);
  },
);

test.each(['', 'ERAS', 'erase all', 'LOSCHEN'])('%j does not confirm an erase', (text) => {
  expect(isEraseWord(text)).toBe(false);
});
