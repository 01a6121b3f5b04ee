import { useEffect, useEffectEvent, useState } from 'react';

import type { IsoDate } from '../../domain/dates';
import { type DayText, isReflectionTooLong } from '../../domain/dayEntries';
import { useApp } from '../../hooks/useApp';
import { updateDayEntry } from '../../store/dayEntries';

const AUTOSAVE_DELAY_MS = 1000;

export type AutosaveStatus = 'unchanged' | 'pending' | 'saved' | 'failed' | 'too_long';

interface Autosave {
  text: DayText;
  setText: (text: DayText) => void;
  status: AutosaveStatus;
  /** Saves without waiting for the delay. Resolves to whether all of `text` is stored. */
  saveNow: () => Promise<boolean>;
  clearText: () => void;
}

function omitTooLongFields({ reflection, dayNote }: DayText): Partial<DayText> {
  return {
    ...(!isReflectionTooLong(reflection) && { reflection }),
    ...(!isReflectionTooLong(dayNote) && { dayNote }),
  };
}

/** Saves 1 s after the last change, and at once when the app leaves the foreground. */
export function useAutosave(date: IsoDate, initialText: DayText): Autosave {
  const app = useApp();
  const [text, setText] = useState(initialText);
  const [savedText, setSavedText] = useState(initialText);
  const [hasFailed, setHasFailed] = useState(false);
  const [wasSaved, setWasSaved] = useState(false);
  const isTooLong = isReflectionTooLong(text.reflection) || isReflectionTooLong(text.dayNote);

  async function writeText(newText: DayText): Promise<boolean> {
    try {
      await updateDayEntry(app, date, omitTooLongFields(newText));
    } catch {
      setHasFailed(true);
      return false;
    }
    setSavedText(newText);
    setHasFailed(false);
    setWasSaved(true);
    return true;
  }

  async function saveNow(): Promise<boolean> {
    const isWritten = text === savedText || (await writeText(text));
    return isWritten && !isTooLong;
  }

  function clearText() {
    const emptyText = { reflection: '', dayNote: '' };
    setText(emptyText);
    void writeText(emptyText);
  }

  const saveLatestText = useEffectEvent(() => void saveNow());
  useEffect(() => {
    const timeout = setTimeout(saveLatestText, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  useEffect(
    () =>
      app.services.appLifecycle.onChange((isForeground) => {
        if (!isForeground) saveLatestText();
      }),
    [app],
  );

  function getStatus(): AutosaveStatus {
    if (hasFailed) return 'failed';
    if (isTooLong) return 'too_long';
    if (text !== savedText) return 'pending';
    return wasSaved ? 'saved' : 'unchanged';
  }

  return { text, setText, status: getStatus(), saveNow, clearText };
}
