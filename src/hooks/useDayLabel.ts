import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { type IsoDate, isSameYear, shiftDate } from '../domain/dates';
import { useFormatter } from '../i18n/useFormatter';

/** "Today", "Yesterday" or the date, with its year if that is not the current one. */
export function useDayLabel(date: IsoDate): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  if (date === today) return t('common.today');
  if (date === shiftDate(today, -1)) return t('common.yesterday');
  return formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear');
}
