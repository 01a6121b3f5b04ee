import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The text of one field. It is a store, so a keystroke does not re-render the form around it. */
export type TextDraft = StoreApi<string>;

export function useTextDraft(initialText = ''): TextDraft {
  const [draft] = useState(() => createStore(() => initialText));
  return draft;
}
