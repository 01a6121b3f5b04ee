import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/TaskRow';
import { getPractice } from '../../content/practices';
import type { IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { usePracticeName, useSuggestedPractice } from '../../hooks/usePractices';
import { useDayRecords, useIsTaskDone, useSettings } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';

/** Names the last logged practice, or else today's suggestion. A past day opens its log. */
export function PracticeRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const isToday = date === useToday();
  const { practiceMinutes } = useSettings();
  const suggestion = useSuggestedPractice(date);
  const isDone = useIsTaskDone('sit', date);
  const logs = useDayRecords('practiceLog', date);
  const practiceId = logs.at(-1)?.practiceId ?? suggestion.id;
  const name = usePracticeName(practiceId);

  const minutesDone = logs.reduce((sum, log) => sum + log.minutesDone, 0);
  const details = joinDetails(
    logs.length > 1 && t('practices.logCount', { count: logs.length }),
    t('common.minutes', { count: isDone ? minutesDone : practiceMinutes }),
  );
  const hasPractice = isToday || isDone;
  const timerPath = `/timer?practiceId=${(getPractice(practiceId) ?? suggestion).id}`;

  return (
    <TaskRow
      task="sit"
      title={hasPractice ? name : t('practices.nothingLogged')}
      subtitle={hasPractice ? details : t('practices.addLog')}
      isDone={isDone}
      onPress={() => router.navigate(isToday ? timerPath : `/practices/${date}`)}
    />
  );
}
