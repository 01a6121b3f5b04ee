import { useTranslation } from 'react-i18next';

import { countDaysBetween, type IsoDate } from '../../domain/dates';
import { getDayIndex } from '../../domain/programme';
import { useToday } from '../../hooks/useClock';

/** "Today is day 37", or the number of days until a future `programmeStart`. */
export function useProgrammeDayLabel(programmeStart: IsoDate): string {
  const { t } = useTranslation();
  const today = useToday();
  const dayIndex = getDayIndex(programmeStart, today);
  return dayIndex === null
    ? t('settings.startsIn', { count: countDaysBetween(today, programmeStart) })
    : t('settings.programmeDay', { dayIndex });
}
