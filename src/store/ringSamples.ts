import type { AppContext } from './appContext';
import { ignoreError } from './scheduling';
import { getSettings } from './settings';
import { MINUTE_MS, toIsoDate, toIsoMonth } from '../domain/dates';
import { upsertHeartSample } from '../domain/health';

/** Writes nothing when the sample is already stored, or when the ring is no longer paired. */
export async function saveLatestSample(app: AppContext): Promise<void> {
  const sample = app.ring.getState().latestSample;
  if (!sample) return;
  await app.records.updateMonth('heartSample', toIsoMonth(sample.date), (samples) =>
    getSettings(app)?.ringDeviceId ? upsertHeartSample(samples, sample) : samples,
  );
}

/**
 * Shows each reading at once and stores at most one a minute. A disconnect, the background and a
 * new date store the latest reading without waiting. Returns the stop function.
 */
export function watchRingSamples(app: AppContext): () => void {
  const { ringLink, appLifecycle } = app.services;
  let throttleTimeout: ReturnType<typeof setTimeout> | undefined;

  function flushSample() {
    saveLatestSample(app).catch(ignoreError);
  }

  function saveAndThrottle() {
    const savedSample = app.ring.getState().latestSample;
    flushSample();
    throttleTimeout = setTimeout(() => {
      throttleTimeout = undefined;
      if (app.ring.getState().latestSample !== savedSample) saveAndThrottle();
    }, MINUTE_MS);
  }

  function recordReading(bpm: number) {
    const at = Date.now();
    const date = toIsoDate(at);
    if (app.ring.getState().latestSample?.date !== date) flushSample();
    app.ring.setState({ latestSample: { date, bpm, at } });
    if (throttleTimeout === undefined) saveAndThrottle();
  }

  const unsubscribeFunctions = [
    ringLink.onHeartRate(recordReading),
    ringLink.onDisconnect(flushSample),
    appLifecycle.onChange(flushSample),
  ];
  return () => {
    clearTimeout(throttleTimeout);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
