import { useTranslation } from 'react-i18next';

import { useFormatter } from '../i18n/useFormatter';

/** Returns a function that gives the message for a trimmed text over `maxLength`, or null. */
export function useLengthCheck(maxLength: number): (text: string) => string | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (text) => {
    const { length } = text.trim();
    if (length <= maxLength) return null;
    return t('common.tooLong', {
      length: formatNumber(length),
      maxLength: formatNumber(maxLength),
    });
  };
}
