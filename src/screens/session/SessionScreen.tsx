import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedSession } from './ClosedSession';
import { OpenSession } from './OpenSession';
import { PlanList } from './PlanList';
import { PlanSheet } from './PlanSheet';
import { useStartNote } from './useStartNote';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import { isClosed, type SessionPlan } from '../../domain/sessions';
import { useDateParam } from '../../hooks/useDateParam';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useDaySession } from '../../hooks/useDaySession';
import { useLoadedDay } from '../../hooks/useRecords';
import { colors } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

function SessionView({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const isLoaded = useLoadedDay(date);
  const dayLabel = useDayLabel(date);
  const startNote = useStartNote();
  const { plan, status } = useDaySession(date);
  const [previewedPlan, setPreviewedPlan] = useState<SessionPlan | null>(null);

  // The preview stays mounted until it has closed, although choosing has already stored `plan`.
  if (isLoaded && plan && !previewedPlan) {
    return isClosed(status) ? (
      <ClosedSession date={date} plan={plan} status={status} />
    ) : (
      <OpenSession date={date} plan={plan} />
    );
  }

  return (
    <Screen
      accent={colors.train}
      header={
        <Header
          hasBackButton
          eyebrow={dayLabel}
          title={t('session.title')}
          subtitle={isLoaded ? startNote : undefined}
        />
      }
      sheet={
        previewedPlan && (
          <PlanSheet date={date} plan={previewedPlan} onClose={() => setPreviewedPlan(null)} />
        )
      }
    >
      {isLoaded ? <PlanList date={date} onSelect={setPreviewedPlan} /> : <LoadingState />}
    </Screen>
  );
}

export function SessionScreen() {
  const date = useDateParam();
  return date ? <SessionView key={date} date={date} /> : <NotFoundScreen />;
}
