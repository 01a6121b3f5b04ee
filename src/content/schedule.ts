import { getProgrammeDay } from './programme';
import type { IsoDate } from '../domain/dates';
import { getDayIndex } from '../domain/programme';
import { createProgrammePlan, type SessionPlan } from '../domain/sessions';
import type { Settings } from '../domain/settings';

/** Null for a date before `programmeStart`. */
export function getScheduledPlan(
  { level, programmeStart }: Pick<Settings, 'level' | 'programmeStart'>,
  date: IsoDate,
): SessionPlan | null {
  const dayIndex = getDayIndex(programmeStart, date);
  return dayIndex === null ? null : createProgrammePlan(getProgrammeDay(level, dayIndex));
}
