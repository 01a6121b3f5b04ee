import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/TaskRow';
import type { IsoDate } from '../../domain/dates';
import { useDaySession } from '../../hooks/useDaySession';
import { useIsTaskDone } from '../../hooks/useRecords';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails } from '../../i18n/formatters';
import { useStartNote } from '../session/useStartNote';

export function SessionRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { formatPlanTitle, formatPlanSize } = useTrainingText();
  const { plan, status, setLogs } = useDaySession(date);
  const isDone = useIsTaskDone('train', date);
  const startNote = useStartNote();

  function getSubtitle(): string {
    if (!plan) return t('session.beforeStartDetail');
    if (status === 'planned') return formatPlanSize(plan);
    return joinDetails(
      t(`session.statuses.${status}`),
      setLogs.length > 0 && t('session.setCount', { count: setLogs.length }),
    );
  }

  return (
    <TaskRow
      task="train"
      title={plan ? formatPlanTitle(plan) : startNote}
      subtitle={getSubtitle()}
      isDone={isDone}
      onPress={() => router.navigate(`/session/${date}`)}
    />
  );
}
