import * as v from 'valibot';

import {
  clockTimeSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  timestampSchema,
} from './primitives';
import { WEEKDAYS } from '../../domain/dates';
import { LANGUAGES } from '../../domain/language';
import { PRACTICE_MINUTES } from '../../domain/practices';
import { LEVELS } from '../../domain/programme';
import { MAX_LABEL_LENGTH } from '../../domain/reminders';

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  level: v.picklist(LEVELS),
  programmeStart: isoDateSchema,
  disclaimerAccepted: v.boolean(),
  healthLinked: v.boolean(),
  ringDeviceId: v.nullable(idSchema),
  ringName: v.nullable(v.string()),
  restTimerEnabled: v.boolean(),
  practiceMinutes: v.picklist(PRACTICE_MINUTES),
  halfwayChimeEnabled: v.boolean(),
  chimeNoticeShown: v.boolean(),
  lastBackupAt: v.nullable(timestampSchema),
});

export const reminderSchema = v.object({
  id: idSchema,
  time: clockTimeSchema,
  weekdays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty()),
  label: createTextSchema(MAX_LABEL_LENGTH),
  enabled: v.boolean(),
  schedulingFailed: v.boolean(),
});
