import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChosenPlanCard } from './ChosenPlanCard';
import { LevelSheet } from './LevelSheet';
import { Library } from './Library';
import { ProgrammeTimeline } from './ProgrammeTimeline';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { createCustomExercise, type CustomExercise } from '../../domain/exercises';
import { getDayIndex } from '../../domain/programme';
import type { SessionPlan } from '../../domain/sessions';
import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { colors, sizes, spacing } from '../../theme';
import { CustomExerciseSheet } from '../exercises/CustomExerciseSheet';
import { PlanSheet } from '../session/PlanSheet';
import { RotationList } from '../session/RotationList';
import { usePhaseText } from '../session/usePhaseText';
import { useStartNote } from '../session/useStartNote';

const SEGMENTS = ['programme', 'rotations', 'library'] as const;

type OpenSheet =
  | { kind: 'level' }
  | { kind: 'plan'; plan: SessionPlan }
  | { kind: 'exercise'; exercise: CustomExercise };

export function BodyScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const today = useToday();
  const { level, programmeStart } = useSettings();
  const dayIndex = getDayIndex(programmeStart, today);
  const phaseText = usePhaseText(level, dayIndex);
  const startNote = useStartNote();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('programme');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const previewPlan = (plan: SessionPlan) => setOpenSheet({ kind: 'plan', plan });

  function createExercise(name: string) {
    setOpenSheet({
      kind: 'exercise',
      exercise: createCustomExercise(app.services.createId(), name),
    });
  }

  const heading = {
    programme: {
      title: dayIndex === null ? t('body.segments.programme') : t('body.day', { dayIndex }),
      subtitle: phaseText ?? startNote,
    },
    rotations: { title: t('body.segments.rotations'), subtitle: t('body.rotationsSubtitle') },
    library: {
      title: t('body.segments.library'),
      subtitle: t('exercises.librarySubtitle'),
      action: { icon: Plus, label: t('exercises.create'), onPress: () => createExercise('') },
    },
  }[segment];

  const header = (
    <>
      <Header
        eyebrow={joinDetails(t('common.tabs.body'), t(`common.levels.${level}.name`))}
        {...heading}
      />
      <View style={styles.segments}>
        <Segments
          options={SEGMENTS}
          value={segment}
          getLabel={(option) => t(`body.segments.${option}`)}
          onChange={setSegment}
        />
      </View>
    </>
  );

  const sheet = (
    <>
      {openSheet?.kind === 'level' && <LevelSheet onClose={closeSheet} />}
      {openSheet?.kind === 'plan' && (
        <PlanSheet
          date={today}
          plan={openSheet.plan}
          onChosen={() => router.navigate(`/session/${today}`)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'exercise' && (
        <CustomExerciseSheet
          exercise={openSheet.exercise}
          onSaved={({ id }) => router.navigate(`/exercises/${id}`)}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return (
    <Screen accent={colors.train} isScrollable={false} header={header} sheet={sheet}>
      {segment === 'library' ? (
        <Library onCreate={createExercise} />
      ) : (
        <ScrollView key={segment} contentContainerStyle={styles.content}>
          <ChosenPlanCard date={today} onPreview={previewPlan} />
          {segment === 'rotations' ? (
            <RotationList onSelect={previewPlan} />
          ) : (
            <ProgrammeTimeline
              onPreview={previewPlan}
              onChangeLevel={() => setOpenSheet({ kind: 'level' })}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.screenMargin },
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
});
