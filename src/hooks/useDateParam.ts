import { useLocalSearchParams } from 'expo-router';

import { useToday } from './useClock';
import { type IsoDate, isIsoDate } from '../domain/dates';

/** The route's `date` parameter, or null when it is absent, malformed or in the future. */
export function useDateParam(): IsoDate | null {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  return isIsoDate(date) && date <= today ? date : null;
}
