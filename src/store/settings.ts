import type { AppContext } from './appContext';
import { selectSettings } from './selectors';
import type { Settings } from '../domain/settings';

export function getSettings(app: AppContext): Settings | undefined {
  return selectSettings(app.records.state.getState());
}

export function updateSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  return app.records.updateUndated('settings', (records) =>
    records[0] ? [{ ...records[0], ...changes }] : records,
  );
}

/** Keeps the interface in the stored language. Returns the stop function. */
export function watchLanguage(app: AppContext): () => void {
  return app.records.state.subscribe((state) => {
    const language = selectSettings(state)?.language;
    if (language && language !== app.i18n.language) void app.i18n.changeLanguage(language);
  });
}
