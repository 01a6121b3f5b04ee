import { createContext, use } from 'react';

import type { Settings } from '../../domain/settings';

export type ProgrammeChoice = Pick<Settings, 'level' | 'programmeStart'>;

type ProgrammeChoiceState = [ProgrammeChoice, (choice: ProgrammeChoice) => void];

/** Held in memory until the last step, so an interrupted first launch stores nothing. */
export const ProgrammeChoiceContext = createContext<ProgrammeChoiceState | null>(null);

export function useProgrammeChoice(): ProgrammeChoiceState {
  const state = use(ProgrammeChoiceContext);
  if (!state) throw new Error('useProgrammeChoice requires an OnboardingLayout');
  return state;
}
