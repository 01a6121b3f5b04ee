import type { GenericSchema } from 'valibot';

import type { RecordMap, RecordType } from '../domain/records';
import { dismissedDamageSchema } from './schemas/damage';
import { bookmarkSchema, dayEntrySchema } from './schemas/dayEntries';
import { healthDailySchema, heartSampleSchema } from './schemas/health';
import { mealLogSchema } from './schemas/meals';
import { practiceLogSchema, timerSchema } from './schemas/practices';
import { reminderSchema, settingsSchema } from './schemas/settings';
import { customExerciseSchema, sessionSchema, setLogSchema } from './schemas/training';

/** The version of the record schemas and the key layout, in storage and in backup files. */
export const FORMAT_VERSION = 1;

export const RECORD_SCHEMAS: { [Type in RecordType]: GenericSchema<RecordMap[Type]> } = {
  settings: settingsSchema,
  reminder: reminderSchema,
  customExercise: customExerciseSchema,
  bookmark: bookmarkSchema,
  timer: timerSchema,
  dismissedDamage: dismissedDamageSchema,
  dayEntry: dayEntrySchema,
  session: sessionSchema,
  setLog: setLogSchema,
  mealLog: mealLogSchema,
  practiceLog: practiceLogSchema,
  healthDaily: healthDailySchema,
  heartSample: heartSampleSchema,
};
