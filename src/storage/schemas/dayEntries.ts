import * as v from 'valibot';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  timestampSchema,
} from './primitives';
import { MAX_REFLECTION_LENGTH } from '../../domain/dayEntries';
import { READING_COUNT } from '../../domain/readings';

const readingIdSchema = createIntegerSchema(1, READING_COUNT);

export const dayEntrySchema = v.object({
  date: isoDateSchema,
  readingId: readingIdSchema,
  readingDone: v.boolean(),
  reflection: createTextSchema(MAX_REFLECTION_LENGTH),
  dayNote: createTextSchema(MAX_REFLECTION_LENGTH),
  sessionId: v.nullable(idSchema),
  updatedAt: timestampSchema,
});

export const bookmarkSchema = v.object({ readingId: readingIdSchema });
