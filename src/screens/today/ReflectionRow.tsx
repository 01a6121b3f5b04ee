import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/TaskRow';
import type { IsoDate } from '../../domain/dates';
import { getFirstLine } from '../../domain/dayEntries';
import { useDayEntry, useDayReading } from '../../hooks/useDayEntry';
import { useIsTaskDone } from '../../hooks/useRecords';

export function ReflectionRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const entry = useDayEntry(date);
  const reading = useDayReading(date);
  const isDone = useIsTaskDone('reflect', date);
  return (
    <TaskRow
      task="reflect"
      title={t('reflection.eveningReflection')}
      subtitle={
        getFirstLine(entry?.reflection ?? '') ||
        getFirstLine(entry?.dayNote ?? '') ||
        reading.reflectionPrompt
      }
      isDone={isDone}
      onPress={() => router.navigate(`/reflection/${date}`)}
    />
  );
}
