import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/TaskRow';
import type { IsoDate } from '../../domain/dates';
import { useIsTaskDone } from '../../hooks/useRecords';

export function PracticeRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const isDone = useIsTaskDone('sit', date);
  return (
    <TaskRow
      task="sit"
      title={t('practices.title')}
      isDone={isDone}
      onPress={() => router.navigate('/mind')}
    />
  );
}
