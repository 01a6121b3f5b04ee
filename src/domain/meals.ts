import { compareText, groupBy } from './collections';
import type { ClockTime, IsoDate } from './dates';

export const MEAL_KINDS = ['meal', 'supplement'] as const;
export type MealKind = (typeof MEAL_KINDS)[number];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_DOSE_LENGTH = 100;

export interface MealLog {
  id: string;
  date: IsoDate;
  time: ClockTime;
  kind: MealKind;
  /** Null for a supplement. */
  mealType: MealType | null;
  /** What was eaten, or the name of the supplement. */
  description: string;
  dose: string | null;
}

/** For a meal logged on a later day, when the current time says nothing about it. */
export const USUAL_MEAL_TIMES: Record<MealType, ClockTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '19:00',
  snack: '16:00',
};

export function suggestMealType(time: ClockTime): MealType {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  if (time >= '17:00' && time < '22:00') return 'dinner';
  return 'snack';
}

export function sortMealsByTime(meals: readonly MealLog[]): MealLog[] {
  return [...meals].sort((first, second) => compareText(first.time, second.time));
}

/** The latest distinct items of `kind`, newest first. Letter case does not distinguish items. */
export function listRecentMeals(
  meals: readonly MealLog[],
  kind: MealKind,
  maxCount: number,
): MealLog[] {
  const newestFirst = meals
    .filter((meal) => meal.kind === kind)
    .sort((first, second) => compareText(second.date + second.time, first.date + first.time));
  const groups = groupBy(newestFirst, ({ description, dose }) =>
    `${description}\n${dose ?? ''}`.toLowerCase(),
  );
  return [...groups.values()].slice(0, maxCount).flatMap((group) => group.slice(0, 1));
}
