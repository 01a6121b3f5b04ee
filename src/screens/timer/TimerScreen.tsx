import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadyView } from './ReadyView';
import { ResultView } from './ResultView';
import { StoredTimerView } from './StoredTimerView';
import { Button } from '../../components/Button';
import { getPractice } from '../../content/practices';
import { useToday } from '../../hooks/useClock';
import { useSuggestedPractice } from '../../hooks/usePractices';
import { useRecords } from '../../hooks/useRecords';
import { selectLatestPracticeLog } from '../../store/practices';
import { selectDayRecords } from '../../store/selectors';
import { selectTimer } from '../../store/timer';
import { NotFoundScreen } from '../errors/NotFoundScreen';

/**
 * Shows, in order of priority: the stored timer, the run that ended on this screen, the practice
 * in the `practiceId` parameter, the latest log (for a pressed notification), today's suggestion.
 */
export function TimerScreen() {
  const { t } = useTranslation();
  const { practiceId } = useLocalSearchParams<{ practiceId?: string }>();
  const suggestion = useSuggestedPractice(useToday());
  const timer = useRecords(selectTimer);
  const [lastTimer, setLastTimer] = useState(timer);
  if (timer && timer !== lastTimer) setLastTimer(timer);

  const log = useRecords((state) => {
    if (!lastTimer) return practiceId ? undefined : selectLatestPracticeLog(state);
    const dayLogs = selectDayRecords(state, 'practiceLog', lastTimer.date);
    return dayLogs.find(({ id }) => id === lastTimer.id);
  });
  const run = lastTimer ?? log;
  const practice = getPractice(run?.practiceId ?? practiceId ?? suggestion.id);

  function resetScreen() {
    router.setParams({ practiceId: run?.practiceId });
    setLastTimer(undefined);
  }

  if (!practice) return <NotFoundScreen />;
  if (timer) return <StoredTimerView timer={timer} practice={practice} />;
  if (!run) return <ReadyView practice={practice} />;
  return (
    <ResultView
      practice={practice}
      minutesPlanned={run.minutesPlanned}
      minutesDone={log?.minutesDone ?? 0}
      message={t(log ? 'timer.saved' : 'timer.notSaved')}
      action={
        !log && <Button variant="quiet" label={t('timer.startAgain')} onPress={resetScreen} />
      }
    />
  );
}
