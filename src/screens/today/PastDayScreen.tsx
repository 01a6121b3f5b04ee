import { router } from 'expo-router';

import { DayScreen } from './DayScreen';
import { useDateParam } from '../../hooks/useDateParam';
import { NotFoundScreen } from '../errors/NotFoundScreen';

/** A day opened from Progress, which stays beneath it on the stack. */
export function PastDayScreen() {
  const date = useDateParam();
  if (!date) return <NotFoundScreen />;
  return (
    <DayScreen
      hasCloseButton
      date={date}
      onDateChange={(newDate) => router.setParams({ date: newDate })}
    />
  );
}
