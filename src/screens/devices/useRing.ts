import { useStore } from 'zustand';

import type { IsoDate } from '../../domain/dates';
import { findNewestSample, type HeartSample } from '../../domain/health';
import type { RingStatus } from '../../domain/ring';
import { useApp } from '../../hooks/useApp';
import { useDayRecords, useRecords } from '../../hooks/useRecords';
import { selectMonthlyLists } from '../../store/selectors';

export function useRingStatus(): RingStatus {
  return useStore(useApp().ring, ({ status }) => status);
}

/** The newer of the stored sample of `date` and the ring's latest reading on that date. */
export function useDayHeartSample(date: IsoDate): HeartSample | null {
  const storedSamples = useDayRecords('heartSample', date);
  const ringSample = useStore(useApp().ring, ({ latestSample }) =>
    latestSample?.date === date ? latestSample : null,
  );
  return findNewestSample([...storedSamples, ringSample]);
}

/** The ring's latest reading, or before its first one the newest stored sample. */
export function useLastHeartSample(): HeartSample | null {
  const ringSample = useStore(useApp().ring, ({ latestSample }) => latestSample);
  const newestMonth = useRecords((state) =>
    selectMonthlyLists(state, 'heartSample').find((samples) => samples.length > 0),
  );
  return ringSample ?? findNewestSample(newestMonth ?? []);
}

/** The ring's latest reading, while it is measuring or its measurement has succeeded. */
export function useLiveBpm(): number | undefined {
  return useStore(useApp().ring, ({ status, latestSample }) =>
    status === 'measuring' || status === 'connected' ? latestSample?.bpm : undefined,
  );
}
