import Papa from 'papaparse';

import { formatCsvRows } from './csv';

function readBackCell(text: string): string | undefined {
  return Papa.parse<string[]>(formatCsvRows([[text, 1]], 'en'), { delimiter: ',' }).data[0]?.[0];
}

test.each(['=1+1', '+49 30', '-5 kg', '@home', '\t=1', ' =1', '＝1', '=SUM(A1)\nsecond line'])(
  'the cell %j stays text',
  (text) => {
    expect(readBackCell(text)).toBe(`'${text}`);
  },
);

test.each(['Müsli, "warm"; 1+1', 'first\n=second'])('the cell %j is unchanged', (text) => {
  expect(readBackCell(text)).toBe(text);
});

test.each([
  ['en', '82.5,1000,\r\n'],
  ['de', '82,5;1000;\r\n'],
] as const)('numbers follow the spreadsheet conventions of "%s"', (language, expectedText) => {
  expect(formatCsvRows([[82.5, 1000, null]], language)).toBe(expectedText);
});
