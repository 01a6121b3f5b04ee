import { useTranslation } from 'react-i18next';

import { getProgrammeDay } from '../../content/programme';
import { getWeekNumber, type Level } from '../../domain/programme';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';

/** "Foundation · Week 4 · Lighter week", or null when `dayIndex` is null. */
export function usePhaseText(level: Level, dayIndex: number | null): string | null {
  const { t } = useTranslation();
  const { language } = useFormatter();
  if (dayIndex === null) return null;
  const { phase, isDeload } = getProgrammeDay(level, dayIndex);
  return joinDetails(
    phase[language],
    t('body.week', { week: getWeekNumber(dayIndex) }),
    isDeload && t('body.deload'),
  );
}
