import type { AppContext } from './appContext';
import { getSettings } from './settings';
import { type IsoDate, SECOND_MS, toIsoMonth } from '../domain/dates';
import { upsertHealthDay, upsertHeartSample } from '../domain/health';

/** A later result is discarded, because a newer read may have finished in the meantime. */
const READ_TIMEOUT_MS = 10 * SECOND_MS;

function isHealthLinked(app: AppContext): boolean {
  return getSettings(app)?.healthLinked ?? false;
}

/** Reads `date` from Apple Health into the cache. Never rejects: a failure keeps the cache. */
export async function refreshHealthDay(app: AppContext, date: IsoDate): Promise<void> {
  const { healthSource } = app.services;
  if (!healthSource || !isHealthLinked(app)) return;
  const month = toIsoMonth(date);
  const fetchedAt = Date.now();
  const isResultUsable = () => isHealthLinked(app) && Date.now() - fetchedAt <= READ_TIMEOUT_MS;

  await Promise.allSettled([
    healthSource
      .readDay(date)
      .then((activity) =>
        app.records.updateMonth('healthDaily', month, (days) =>
          isResultUsable() ? upsertHealthDay(days, { date, ...activity, fetchedAt }) : days,
        ),
      ),
    healthSource
      .getLatestHeartRate(date)
      .then((sample) =>
        app.records.updateMonth('heartSample', month, (samples) =>
          sample && isResultUsable() ? upsertHeartSample(samples, sample) : samples,
        ),
      ),
  ]);
}
