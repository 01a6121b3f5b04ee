import { createContext, use } from 'react';

import { colors } from '../theme';

/** The colour of the current area. `Screen` provides it to the controls inside. */
export const AccentContext = createContext<string>(colors.primary);

export function useAccent(): string {
  return use(AccentContext);
}
