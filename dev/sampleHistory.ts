import { createSampleEntry } from './sampleHistory/dayEntries';
import { createMeals } from './sampleHistory/meals';
import { createRandom } from './sampleHistory/random';
import type { SampleDay } from './sampleHistory/sampleDay';
import { createTraining, SAMPLE_LEVEL } from './sampleHistory/training';
import { type IsoDate, shiftDate } from '../src/domain/dates';
import type { Language } from '../src/domain/language';
import type { PracticeLog } from '../src/domain/practices';
import { EMPTY_RECORDS, type RecordSet } from '../src/domain/records';
import { createSettings } from '../src/domain/settings';

export interface SampleHistoryOptions {
  /** The last date with records. */
  endDate: IsoDate;
  dayCount: number;
  seed?: number;
  language?: Language;
  /** 100 sets a week, and 5 meal items, a practice and 600 characters every day. */
  isHeavy?: boolean;
}

function createPractices({ date, isHeavy, random }: SampleDay): PracticeLog[] {
  if (!isHeavy && random.pickBoolean(0.28)) return [];
  const minutesPlanned = random.pickItem([5, 5, 10, 10, 15, 20]);
  return [
    {
      id: random.createId(),
      date,
      practiceId: random.pickItem(['box-breathing', 'view-from-above', 'morning-stretch']),
      minutesPlanned,
      minutesDone: random.pickBoolean(0.9) ? minutesPlanned : random.pickInteger(1, minutesPlanned),
    },
  ];
}

function createDayRecords(day: SampleDay) {
  const training = createTraining(day);
  return {
    ...training,
    dayEntry: createSampleEntry(day, training.session[0]?.id ?? null),
    mealLog: createMeals(day),
    practiceLog: createPractices(day),
  };
}

/** A programme that started `dayCount` days ago. Equal options give equal records. */
export function createSampleHistory({
  endDate,
  dayCount,
  seed = 1,
  language = 'en',
  isHeavy = false,
}: SampleHistoryOptions): RecordSet {
  const random = createRandom(seed);
  const programmeStart = shiftDate(endDate, 1 - dayCount);
  const days = Array.from({ length: dayCount }, (_, elapsedDays) => {
    const date = shiftDate(programmeStart, elapsedDays);
    return createDayRecords({ date, elapsedDays, language, isHeavy, random });
  });
  return {
    ...EMPTY_RECORDS,
    settings: [createSettings({ language, level: SAMPLE_LEVEL, programmeStart })],
    dayEntry: days.map((day) => day.dayEntry),
    session: days.flatMap((day) => day.session),
    setLog: days.flatMap((day) => day.setLog),
    mealLog: days.flatMap((day) => day.mealLog),
    practiceLog: days.flatMap((day) => day.practiceLog),
  };
}
