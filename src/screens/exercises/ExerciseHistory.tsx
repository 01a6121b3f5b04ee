import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopSetChart } from './TopSetChart';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { ExerciseDay } from '../../domain/exerciseHistory';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useExerciseDays } from '../../hooks/useExercises';
import { useRecords } from '../../hooks/useRecords';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails } from '../../i18n/formatters';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { colors } from '../../theme';

const PAGE_DAY_COUNT = 10;

function DayRow({ day }: { day: ExerciseDay }) {
  const { formatSet } = useTrainingText();
  const dayLabel = useDayLabel(day.date);
  return <Row accessible title={dayLabel} subtitle={joinDetails(...day.setLogs.map(formatSet))} />;
}

export function ExerciseHistory({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const days = useExerciseDays(exerciseId);
  const isLoaded = useRecords(selectIsHistoryLoaded);
  const [visibleDayCount, setVisibleDayCount] = useState(PAGE_DAY_COUNT);

  return (
    <>
      <SectionLabel text={t('exercises.history')} />
      {!isLoaded && <LoadingState />}
      {isLoaded && <TopSetChart days={days} />}
      {isLoaded && days.length === 0 && (
        <Text color={colors.textSecondary}>{t('exercises.noHistory')}</Text>
      )}
      {days.slice(0, visibleDayCount).map((day) => (
        <DayRow key={day.date} day={day} />
      ))}
      {days.length > visibleDayCount && (
        <TextButton
          label={t('exercises.showMore')}
          onPress={() => setVisibleDayCount(visibleDayCount + PAGE_DAY_COUNT)}
        />
      )}
    </>
  );
}
