import Papa from 'papaparse';

import type { Language, Localized } from '../../domain/language';

export type CsvRow = (string | number | null)[];

/** Without it, Excel reads the file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

const NEWLINE = '\r\n';

/** What a spreadsheet in each language expects. */
const DIALECTS: Localized<{ delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
};

/** Papa Parse's own pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Ends every row with a newline, so results can be concatenated. */
export function formatCsvRows(rows: readonly CsvRow[], language: Language): string {
  if (rows.length === 0) return '';
  const { delimiter, decimalSeparator } = DIALECTS[language];
  const localizedRows = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell,
    ),
  );
  const options = { delimiter, newline: NEWLINE, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(localizedRows, options) + NEWLINE;
}
