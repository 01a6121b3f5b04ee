import * as v from 'valibot';

import { createIntegerSchema, idSchema, isoDateSchema, timestampSchema } from './primitives';
import { PRACTICE_MINUTES } from '../../domain/practices';

export const practiceLogSchema = v.object({
  id: idSchema,
  date: isoDateSchema,
  practiceId: idSchema,
  minutesPlanned: createIntegerSchema(1),
  minutesDone: createIntegerSchema(1),
});

export const timerSchema = v.object({
  id: idSchema,
  date: isoDateSchema,
  practiceId: idSchema,
  minutesPlanned: v.picklist(PRACTICE_MINUTES),
  startedAt: timestampSchema,
  pausedAt: v.nullable(timestampSchema),
  pausedMs: createIntegerSchema(0),
});
