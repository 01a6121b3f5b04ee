import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SearchResultList } from '../../components/SearchResultList';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { TextDraft } from '../../components/useTextDraft';
import { getBundledExercise } from '../../content/exercises';
import type { Exercise } from '../../domain/exercises';
import { type ExerciseFilter, indexExercises, searchExercises } from '../../domain/exerciseSearch';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { addOpacity, colors, spacing } from '../../theme';

export interface ExerciseListProps {
  /** Re-indexed whenever its identity changes. */
  exercises: readonly Exercise[];
  /** Receives the query of a search without results. */
  onCreate: (name: string) => void;
  onSelect: (exercise: Exercise) => void;
}

interface ExerciseResultsProps extends ExerciseListProps, Omit<ExerciseFilter, 'query'> {
  queryDraft: TextDraft;
  onClearFilters: () => void;
}

function listCategoryNames({ muscleGroup, equipment }: Exercise, t: TFunction): string[] {
  return [t(`exercises.muscleGroups.${muscleGroup}`), t(`exercises.equipmentTypes.${equipment}`)];
}

export function ExerciseResults(props: ExerciseResultsProps) {
  const { exercises, queryDraft, muscleGroup, equipment, onClearFilters, onCreate, onSelect } =
    props;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const filter = { query: useStore(queryDraft), muscleGroup, equipment };
  const index = useMemo(
    () => indexExercises(exercises, language, (exercise) => listCategoryNames(exercise, t)),
    [exercises, language, t],
  );
  const results = searchExercises(index, filter);
  const name = filter.query.trim();

  function createExercise() {
    Keyboard.dismiss();
    onCreate(name);
  }

  // More compact than EmptyState, so that both actions fit on a small screen.
  const noResults = (
    <View style={styles.noResults}>
      <Text color={colors.textSecondary} isCentered>
        {t('exercises.noResults')}
      </Text>
      {name !== '' && (
        <TextButton
          icon={Plus}
          color={colors.train}
          label={t('exercises.createNamed', { name })}
          onPress={createExercise}
        />
      )}
      <Button variant="outline" label={t('exercises.clearFilters')} onPress={onClearFilters} />
    </View>
  );

  const resultCount = (
    <Text variant="label" color={colors.textTertiary}>
      {t('session.exerciseCount', { count: results.length })}
    </Text>
  );

  return (
    <SearchResultList
      searchKey={JSON.stringify([filter, exercises.length])}
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Row
          title={item.name[language]}
          subtitle={joinDetails(
            ...listCategoryNames(item, t),
            !getBundledExercise(item.id) && t('exercises.own'),
          )}
          railColor={addOpacity(colors.train, 0.45)}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(item);
          }}
        />
      )}
      ListHeaderComponent={results.length > 0 ? resultCount : null}
      ListEmptyComponent={noResults}
    />
  );
}

const styles = StyleSheet.create({
  noResults: { gap: spacing.sm, paddingTop: spacing.xs },
});
