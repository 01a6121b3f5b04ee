import * as v from 'valibot';

import {
  createIntegerSchema,
  idSchema,
  isoDateSchema,
  localizedSchema,
  timestampSchema,
} from './primitives';
import {
  EQUIPMENT_TYPES,
  MEASUREMENT_TYPES,
  MOVEMENT_PATTERNS,
  MUSCLE_GROUPS,
} from '../../domain/exercises';
import { LEVELS, PROGRAMME_DAY_COUNT } from '../../domain/programme';
import { MAX_LOAD_KG, MAX_REPS, SESSION_SOURCES, SESSION_STATUSES } from '../../domain/sessions';

const exerciseTargetSchema = v.object({
  exerciseId: idSchema,
  sets: createIntegerSchema(1),
  reps: v.pipe(v.string(), v.regex(/^\d+(-\d+)?$/)),
  loadHint: v.nullable(localizedSchema),
  restSeconds: createIntegerSchema(0),
});

export const sessionSchema = v.object({
  id: idSchema,
  date: isoDateSchema,
  source: v.picklist(SESSION_SOURCES),
  level: v.picklist(LEVELS),
  dayIndex: v.nullable(createIntegerSchema(1, PROGRAMME_DAY_COUNT)),
  rotationId: v.nullable(idSchema),
  status: v.picklist(SESSION_STATUSES),
  name: localizedSchema,
  items: v.array(exerciseTargetSchema),
});

export const setLogSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  date: isoDateSchema,
  exerciseId: idSchema,
  setNo: createIntegerSchema(1),
  reps: createIntegerSchema(0, MAX_REPS),
  loadKg: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_LOAD_KG))),
  durationSeconds: v.nullable(createIntegerSchema(0)),
  loggedAt: timestampSchema,
});

export const customExerciseSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  notes: v.string(),
  muscleGroup: v.picklist(MUSCLE_GROUPS),
  equipment: v.picklist(EQUIPMENT_TYPES),
  measurementType: v.picklist(MEASUREMENT_TYPES),
  movementPattern: v.picklist(MOVEMENT_PATTERNS),
  isPerSide: v.boolean(),
  isArchived: v.boolean(),
});
