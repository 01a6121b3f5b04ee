import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Exercise, MuscleGroup } from '../../domain/exercises';
import { addOpacity, colors, radii, spacing } from '../../theme';

const FIGURE_SCALE = 0.42;
const SECONDARY_COLOR = addOpacity(colors.train, 0.45);

const MUSCLE_SLUGS: Record<Exclude<MuscleGroup, 'full_body'>, Slug[]> = {
  chest: ['chest'],
  upper_back: ['upper-back', 'trapezius'],
  lower_back: ['lower-back'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  forearms: ['forearm'],
  core: ['abs', 'obliques'],
  glutes: ['gluteal'],
  quadriceps: ['quadriceps'],
  hamstrings: ['hamstring'],
  adductors: ['adductors'],
  calves: ['calves', 'tibialis'],
  neck: ['neck'],
};
const ALL_MUSCLE_SLUGS = Object.values(MUSCLE_SLUGS).flat();
const OTHER_SLUGS: Slug[] = ['head', 'hair', 'hands', 'knees', 'ankles', 'feet'];

function listSlugs(muscleGroup: MuscleGroup): Slug[] {
  return muscleGroup === 'full_body' ? ALL_MUSCLE_SLUGS : MUSCLE_SLUGS[muscleGroup];
}

interface LegendEntryProps {
  label: string;
  color: string;
  muscleGroups: readonly MuscleGroup[];
}

function LegendEntry({ label, color, muscleGroups }: LegendEntryProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.entry}>
      <View style={styles.entryLabel}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="label" color={colors.textTertiary}>
          {label}
        </Text>
      </View>
      {muscleGroups.map((muscleGroup) => (
        <Text key={muscleGroup} variant="control">
          {t(`exercises.muscleGroups.${muscleGroup}`)}
        </Text>
      ))}
    </View>
  );
}

export function MuscleCard({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const { muscleGroup, secondaryMuscles } = exercise;
  const secondarySlugs = secondaryMuscles.flatMap(listSlugs);

  function getColor(slug: Slug): string {
    if (listSlugs(muscleGroup).includes(slug)) return colors.train;
    return secondarySlugs.includes(slug) ? SECONDARY_COLOR : colors.cardStroke;
  }

  // Every part is listed, because the library's own part colours override its `defaultFill`.
  const parts = [...ALL_MUSCLE_SLUGS, ...OTHER_SLUGS].map((slug) => ({
    slug,
    color: getColor(slug),
  }));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.figures}>
        <Body side="front" data={parts} scale={FIGURE_SCALE} border="none" />
        <Body side="back" data={parts} scale={FIGURE_SCALE} border="none" />
      </View>
      <View style={styles.legend}>
        <LegendEntry
          label={t('exercises.primaryMuscles')}
          color={colors.train}
          muscleGroups={[muscleGroup]}
        />
        {secondaryMuscles.length > 0 && (
          <LegendEntry
            label={t('exercises.secondaryMuscles')}
            color={SECONDARY_COLOR}
            muscleGroups={secondaryMuscles}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
  },
  figures: { flexDirection: 'row', pointerEvents: 'none' },
  legend: { maxWidth: '100%', gap: spacing.md },
  entry: { gap: 2 },
  entryLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
