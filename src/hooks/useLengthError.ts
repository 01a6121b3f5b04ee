import { useTranslation } from 'react-i18next';

import { useFormatter } from '../i18n/useFormatter';

/** The message for a field whose trimmed `text` exceeds `maxLength`, or null. */
export function useLengthError(text: string, maxLength: number): string | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { length } = text.trim();
  if (length <= maxLength) return null;
  return t('common.tooLong', { length: formatNumber(length), maxLength: formatNumber(maxLength) });
}
