import { Redirect } from 'expo-router';
import { useState } from 'react';

import { type ProgrammeChoice, ProgrammeChoiceContext } from './programmeChoice';
import { useToday } from '../../hooks/useClock';
import { useHasSettings } from '../../hooks/useRecords';
import { SlidingStack } from '../root/SlidingStack';

export function OnboardingLayout() {
  const today = useToday();
  const choiceState = useState<ProgrammeChoice>({ level: 'beginner', programmeStart: today });
  if (useHasSettings()) return <Redirect href="/" />;
  return (
    <ProgrammeChoiceContext value={choiceState}>
      <SlidingStack />
    </ProgrammeChoiceContext>
  );
}
