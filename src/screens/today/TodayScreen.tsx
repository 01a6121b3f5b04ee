import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { DayScreen } from './DayScreen';
import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { DamageNotice } from '../backup/DamageNotice';

/** Without a `date` parameter the tab shows today. A new day also ends the visit to a past one. */
export function TodayScreen() {
  const { clock } = useApp();
  const navigation = useNavigation<{ setParams: (params: { date: string }) => void }>();
  const today = useToday();
  const date = useDateParam() ?? today;

  useEffect(
    () =>
      clock.subscribe((state, previousState) => {
        if (state.today !== previousState.today) navigation.setParams({ date: '' });
      }),
    [clock, navigation],
  );

  return (
    <DayScreen
      date={date}
      notice={<DamageNotice isDismissible />}
      onDateChange={(newDate) => navigation.setParams({ date: newDate === today ? '' : newDate })}
    />
  );
}
