import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from './appContext';
import { updateDayEntry } from './dayEntries';
import { selectDayRecords } from './selectors';
import type { IsoDate } from '../domain/dates';
import { type DayText, isReflectionTooLong } from '../domain/dayEntries';

const AUTOSAVE_DELAY_MS = 1000;
const EMPTY_TEXT: DayText = { reflection: '', dayNote: '' };

type DraftStatus = 'unchanged' | 'pending' | 'saved' | 'failed' | 'too_long';

interface DraftState {
  text: DayText;
  /** The value of `text` at the last successful write. */
  writtenText: DayText;
  lastWrite: 'none' | 'saved' | 'failed';
  isFocused: boolean;
}

/** The text of one open editor. It is a store, so a keystroke re-renders only its own field. */
export interface DayTextDraft {
  state: StoreApi<DraftState>;
  setField: (field: keyof DayText, value: string) => void;
  /** Losing the focus saves. */
  setFocused: (isFocused: boolean) => void;
  clearText: () => void;
  /** Saves without waiting for the delay. Resolves to whether all of the text is stored. */
  saveNow: () => Promise<boolean>;
  /** Saves 1 s after each change and on leaving the foreground. Returns the stop function. */
  startAutosave: () => () => void;
}

function omitTooLongFields({ reflection, dayNote }: DayText): Partial<DayText> {
  return {
    ...(!isReflectionTooLong(reflection) && { reflection }),
    ...(!isReflectionTooLong(dayNote) && { dayNote }),
  };
}

function isTooLong({ reflection, dayNote }: DayText): boolean {
  return isReflectionTooLong(reflection) || isReflectionTooLong(dayNote);
}

export function selectDraftStatus({ text, writtenText, lastWrite }: DraftState): DraftStatus {
  if (lastWrite === 'failed') return 'failed';
  if (isTooLong(text)) return 'too_long';
  if (text !== writtenText) return 'pending';
  return lastWrite === 'saved' ? 'saved' : 'unchanged';
}

/** True while a field has focus, because toggling `usePreventRemove` re-renders the navigator. */
export function selectMayLoseText(state: DraftState): boolean {
  return state.isFocused || !['unchanged', 'saved'].includes(selectDraftStatus(state));
}

/** The month of `date` must have loaded, because the stored text is read only once. */
export function createDayTextDraft(app: AppContext, date: IsoDate): DayTextDraft {
  const [entry] = selectDayRecords(app.records.state.getState(), 'dayEntry', date);
  const storedText = entry ? { reflection: entry.reflection, dayNote: entry.dayNote } : EMPTY_TEXT;
  const state = createStore<DraftState>(() => ({
    text: storedText,
    writtenText: storedText,
    lastWrite: 'none',
    isFocused: false,
  }));

  async function saveNow(): Promise<boolean> {
    const { text, writtenText } = state.getState();
    if (text === writtenText) return !isTooLong(text);
    try {
      await updateDayEntry(app, date, omitTooLongFields(text));
    } catch {
      state.setState({ lastWrite: 'failed' });
      return false;
    }
    state.setState({ writtenText: text, lastWrite: 'saved' });
    return !isTooLong(text);
  }

  function startAutosave() {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromText = state.subscribe(({ text }, previousState) => {
      if (text === previousState.text) return;
      clearTimeout(timeout);
      timeout = setTimeout(() => void saveNow(), AUTOSAVE_DELAY_MS);
    });
    const unsubscribeFromLifecycle = app.services.appLifecycle.onChange((isForeground) => {
      if (!isForeground) void saveNow();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribeFromText();
      unsubscribeFromLifecycle();
    };
  }

  return {
    state,
    setField: (field, value) =>
      state.setState(({ text }) => ({ text: { ...text, [field]: value } })),
    setFocused(isFocused) {
      state.setState({ isFocused });
      if (!isFocused) void saveNow();
    },
    clearText() {
      state.setState({ text: { ...EMPTY_TEXT } });
      void saveNow();
    },
    saveNow,
    startAutosave,
  };
}
