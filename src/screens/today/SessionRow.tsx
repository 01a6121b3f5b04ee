import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/TaskRow';
import type { IsoDate } from '../../domain/dates';
import { useIsTaskDone } from '../../hooks/useRecords';

export function SessionRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const isDone = useIsTaskDone('train', date);
  return (
    <TaskRow
      task="train"
      title={t('session.title')}
      isDone={isDone}
      onPress={() => router.navigate('/body')}
    />
  );
}
