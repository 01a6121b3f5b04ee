import { useTranslation } from 'react-i18next';

import type { Task } from '../domain/tasks';
import { joinLabel } from '../i18n/formatters';
import { colors } from '../theme';
import { Row } from './Row';
import { Tick } from './Tick';

interface TaskRowProps {
  task: Task;
  title: string;
  subtitle?: string;
  isDone: boolean;
  onPress: () => void;
}

/** One of a day's four tasks. Its name is "<task>, <title>, <subtitle>, <done or not done>". */
export function TaskRow({ task, title, subtitle, isDone, onPress }: TaskRowProps) {
  const { t } = useTranslation();
  const label = t(`common.tasks.${task}`);
  const status = t(isDone ? 'common.done' : 'common.notDone');
  return (
    <Row
      aria-label={joinLabel(label, title, subtitle, status)}
      label={label}
      title={title}
      subtitle={subtitle}
      maxLines={2}
      railColor={colors[task]}
      trailing={<Tick isChecked={isDone} color={colors[task]} />}
      onPress={onPress}
    />
  );
}
