import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseBrowser } from './ExerciseBrowser';
import { EmptyState } from '../../components/EmptyState';
import { goBack, Header } from '../../components/Header';
import { SaveError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import {
  convertCustomExercise,
  createCustomExercise,
  type CustomExercise,
  type Exercise,
} from '../../domain/exercises';
import { appendTarget, canSwapTo, hasExercise } from '../../domain/sessionItems';
import { useApp } from '../../hooks/useApp';
import { useDateParam } from '../../hooks/useDateParam';
import { useDaySession } from '../../hooks/useDaySession';
import { useActiveExercises, useExerciseLookup } from '../../hooks/useExercises';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { swapExercise, updateTargets } from '../../store/sessions';
import { colors } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

function ChooseExerciseView({ date, original }: { date: IsoDate; original: Exercise | null }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const save = useSave();
  const exercises = useActiveExercises();
  // Captured on opening, so that the list does not change while the screen slides out.
  const [sessionItems] = useState(useDaySession(date).items);
  const [newExercise, setNewExercise] = useState<CustomExercise | null>(null);
  const pattern = original?.movementPattern;
  const originalId = original?.id;

  const candidates = useMemo(
    () =>
      exercises.filter(({ id, movementPattern }) =>
        pattern
          ? movementPattern === pattern && id !== originalId && canSwapTo(sessionItems, id)
          : !hasExercise(sessionItems, id),
      ),
    [exercises, pattern, originalId, sessionItems],
  );

  function chooseExercise(exercise: Exercise) {
    save.run(
      () =>
        original
          ? swapExercise(app, date, original, exercise)
          : updateTargets(app, date, (items) => appendTarget(items, exercise)),
      goBack,
    );
  }

  function createExercise(name: string) {
    const exercise = createCustomExercise(app.services.createId(), name);
    const { movementPattern, muscleGroup } = original ?? exercise;
    setNewExercise({ ...exercise, movementPattern, muscleGroup });
  }

  const createAction = { label: t('exercises.create'), onPress: () => createExercise('') };
  return (
    <Screen
      accent={colors.train}
      isScrollable={candidates.length === 0}
      header={
        <Header
          hasBackButton
          eyebrow={pattern ? t(`exercises.movementPatterns.${pattern}`) : t('session.title')}
          title={t(original ? 'session.swapExercise' : 'session.addExercise')}
          subtitle={original?.name[language]}
          action={{ ...createAction, icon: Plus }}
        />
      }
      footer={save.hasFailed && <SaveError onRetry={save.retry} />}
      sheet={
        newExercise && (
          <CustomExerciseSheet
            exercise={newExercise}
            onSaved={(exercise) => chooseExercise(convertCustomExercise(exercise))}
            onClose={() => setNewExercise(null)}
          />
        )
      }
    >
      {candidates.length > 0 ? (
        <ExerciseBrowser
          exercises={candidates}
          onSelect={chooseExercise}
          onCreate={createExercise}
        />
      ) : (
        <EmptyState icon={SearchX} message={t('exercises.noAlternatives')} action={createAction} />
      )}
    </Screen>
  );
}

/** Adds an exercise to the session of `date`, or replaces the one that `swapId` names. */
export function ChooseExerciseScreen() {
  const date = useDateParam();
  const { swapId } = useLocalSearchParams<{ swapId?: string }>();
  const getExercise = useExerciseLookup();
  if (!date) return <NotFoundScreen />;
  return <ChooseExerciseView date={date} original={swapId ? getExercise(swapId) : null} />;
}
