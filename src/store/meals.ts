import type { AppContext } from './appContext';
import { removeById, upsertById } from '../domain/collections';
import { toIsoMonth } from '../domain/dates';
import type { MealLog } from '../domain/meals';

export function saveMeal(app: AppContext, meal: MealLog): Promise<void> {
  return app.records.updateMonth('mealLog', toIsoMonth(meal.date), (meals) =>
    upsertById(meals, meal),
  );
}

export function deleteMeal(app: AppContext, meal: MealLog): Promise<void> {
  return app.records.updateMonth('mealLog', toIsoMonth(meal.date), (meals) =>
    removeById(meals, meal.id),
  );
}
