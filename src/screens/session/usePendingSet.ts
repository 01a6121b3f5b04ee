import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { IsoDate } from '../../domain/dates';
import { getPendingInput, type PrefillSources, type SetInput } from '../../domain/setInput';
import { useApp } from '../../hooks/useApp';
import { selectSetDrafts, updateSetDraft } from '../../store/setDrafts';

/** The text of a set that is not logged. Typing re-renders only the sets whose text it changes. */
export function usePendingSet(date: IsoDate, sources: PrefillSources, setNo: number) {
  const app = useApp();
  const key = { date, exerciseId: sources.exercise.id, setNo };
  const input = useStore(
    app.pendingSets,
    useShallow((state) => getPendingInput(sources, selectSetDrafts(state, key), setNo)),
  );
  return { input, updateInput: (changes: Partial<SetInput>) => updateSetDraft(app, key, changes) };
}
