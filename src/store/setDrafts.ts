import type { AppContext, SetDraftState } from './appContext';
import type { IsoDate } from '../domain/dates';
import type { SetDrafts, SetInput } from '../domain/setInput';

/** Identifies one set of one session. */
export interface SetKey {
  date: IsoDate;
  exerciseId: string;
  setNo: number;
}

function formatExerciseKey({ date, exerciseId }: SetKey): string {
  return `${date}/${exerciseId}`;
}

/** The drafts of every set of the exercise, because each set prefills the next. */
export function selectSetDrafts(state: SetDraftState, key: SetKey): SetDrafts {
  return state[formatExerciseKey(key)] ?? {};
}

export function updateSetDraft(app: AppContext, key: SetKey, changes: Partial<SetInput>): void {
  const drafts = selectSetDrafts(app.pendingSets.getState(), key);
  const draft = { ...drafts[key.setNo], ...changes };
  app.pendingSets.setState({ [formatExerciseKey(key)]: { ...drafts, [key.setNo]: draft } });
}
