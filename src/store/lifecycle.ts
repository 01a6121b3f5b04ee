import type { AppContext } from './appContext';
import { watchClock } from './clock';
import { watchReminders } from './reminders';
import { watchRing } from './ring';
import { watchRingSamples } from './ringSamples';
import { ignoreError } from './scheduling';
import { selectMonth } from './selectors';
import { watchLanguage } from './settings';
import { toIsoMonth } from '../domain/dates';
import { indexSetsByExercise } from '../domain/exerciseHistory';

/** Loads what Today needs. The rest of the history follows in the background. */
export async function openRecords({ records, clock }: AppContext): Promise<void> {
  await records.open(toIsoMonth(clock.getState().today));
  if (records.state.getState().status !== 'ready') return;
  void records
    // Each month is indexed in its own slice, so the first Session does not index all of them.
    .loadHistory((month) =>
      indexSetsByExercise(selectMonth(records.state.getState(), month).setLog),
    )
    .then(() => records.removeStaleKeys())
    .catch(ignoreError);
}

/** Starts the background work and opens storage. Returns the stop function. */
export function startApp(app: AppContext): () => void {
  const stopFunctions = [
    watchClock(app.clock, app.services.appLifecycle),
    watchLanguage(app),
    watchReminders(app),
    watchRing(app),
    watchRingSamples(app),
  ];
  void openRecords(app);
  return () => {
    for (const stopWatcher of stopFunctions) stopWatcher();
  };
}
