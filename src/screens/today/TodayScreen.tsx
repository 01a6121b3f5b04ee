import { router } from 'expo-router';

import { DayScreen } from './DayScreen';
import { useToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { DamageNotice } from '../backup/DamageNotice';

/** Without a `date` parameter the tab shows today, and follows it past midnight. */
export function TodayScreen() {
  const today = useToday();
  const date = useDateParam() ?? today;
  return (
    <DayScreen
      date={date}
      notice={<DamageNotice isDismissible />}
      onDateChange={(newDate) => router.setParams({ date: newDate === today ? '' : newDate })}
    />
  );
}
