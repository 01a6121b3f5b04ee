import { useTranslation } from 'react-i18next';

import { useSettings } from './useRecords';
import { getPractice, listPractices } from '../content/practices';
import { getProgrammeDay } from '../content/programme';
import type { IsoDate } from '../domain/dates';
import { type Practice, suggestPractice } from '../domain/practices';
import { getDayIndex } from '../domain/programme';
import { useFormatter } from '../i18n/useFormatter';

export function useSuggestedPractice(date: IsoDate): Practice {
  const { level, programmeStart } = useSettings();
  const dayIndex = getDayIndex(programmeStart, date);
  const isRecoveryDay = dayIndex !== null && getProgrammeDay(level, dayIndex).kind === 'recovery';
  return suggestPractice(listPractices(), date, isRecoveryDay);
}

/** A generic name if `practiceId` is not bundled, because a log can outlive its practice. */
export function usePracticeName(practiceId: string): string {
  const { t } = useTranslation();
  const { language } = useFormatter();
  return getPractice(practiceId)?.name[language] ?? t('practices.title');
}
