import { useTranslation } from 'react-i18next';

import { type Formatter, FORMATTERS } from './formatters';

/** The current language, and date and number formatting in it. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return i18n.language === 'de' ? FORMATTERS.de : FORMATTERS.en;
}
