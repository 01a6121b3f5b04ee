import type { AppContext } from './appContext';
import { upsertById } from '../domain/collections';
import type { CustomExercise } from '../domain/exercises';

export function saveCustomExercise(app: AppContext, exercise: CustomExercise): Promise<void> {
  return app.records.updateUndated('customExercise', (exercises) =>
    upsertById(exercises, exercise),
  );
}
