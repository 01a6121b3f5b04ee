import * as v from 'valibot';

import { createIntegerSchema, isoDateSchema, timestampSchema } from './primitives';

export const healthDailySchema = v.object({
  date: isoDateSchema,
  steps: v.nullable(createIntegerSchema(0)),
  activeKcal: v.nullable(v.pipe(v.number(), v.minValue(0))),
  workouts: v.array(v.object({ type: v.string(), minutes: createIntegerSchema(0) })),
  fetchedAt: timestampSchema,
});

export const heartSampleSchema = v.object({
  date: isoDateSchema,
  bpm: createIntegerSchema(1),
  at: timestampSchema,
});
