import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipWrap } from '../../components/ChipGroup';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { SearchResultList } from '../../components/SearchResultList';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { getBundledExercise } from '../../content/exercises';
import {
  type Equipment,
  EQUIPMENT_TYPES,
  type Exercise,
  MUSCLE_GROUPS,
  type MuscleGroup,
} from '../../domain/exercises';
import {
  EMPTY_EXERCISE_FILTER,
  indexExercises,
  searchExercises,
} from '../../domain/exerciseSearch';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { addOpacity, colors, sizes, spacing } from '../../theme';

interface ExerciseBrowserProps {
  /** Re-indexed whenever its identity changes. */
  exercises: readonly Exercise[];
  /** A chip after the muscle group and equipment filters. */
  extraFilter?: ReactNode;
  onClearFilters?: () => void;
  /** Receives the query of a search without results. */
  onCreate: (name: string) => void;
  onSelect: (exercise: Exercise) => void;
}

export function ExerciseBrowser(props: ExerciseBrowserProps) {
  const { exercises, extraFilter, onClearFilters, onCreate, onSelect } = props;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [filter, setFilter] = useState(EMPTY_EXERCISE_FILTER);
  const [openFilter, setOpenFilter] = useState<'muscleGroup' | 'equipment' | null>(null);
  const index = useMemo(
    () =>
      indexExercises(exercises, language, ({ muscleGroup, equipment }) => [
        t(`exercises.muscleGroups.${muscleGroup}`),
        t(`exercises.equipmentTypes.${equipment}`),
      ]),
    [exercises, language, t],
  );
  const results = searchExercises(index, filter);
  const name = filter.query.trim();

  const getMuscleName = (muscleGroup: MuscleGroup) => t(`exercises.muscleGroups.${muscleGroup}`);
  const getEquipmentName = (equipment: Equipment) => t(`exercises.equipmentTypes.${equipment}`);

  function clearFilters() {
    setFilter(EMPTY_EXERCISE_FILTER);
    onClearFilters?.();
  }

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
      <Button variant="outline" label={t('exercises.clearFilters')} onPress={clearFilters} />
    </View>
  );

  const filters = (
    <View style={styles.filters}>
      <ChipWrap>
        <Chip
          icon={ChevronDown}
          label={
            filter.muscleGroup ? getMuscleName(filter.muscleGroup) : t('exercises.muscleGroup')
          }
          isSelected={filter.muscleGroup !== null}
          onPress={() => setOpenFilter('muscleGroup')}
        />
        <Chip
          icon={ChevronDown}
          label={filter.equipment ? getEquipmentName(filter.equipment) : t('exercises.equipment')}
          isSelected={filter.equipment !== null}
          onPress={() => setOpenFilter('equipment')}
        />
        {extraFilter}
      </ChipWrap>
      {results.length > 0 && (
        <Text variant="label" color={colors.textTertiary}>
          {t('session.exerciseCount', { count: results.length })}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('exercises.search')}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
        />
      </View>
      <SearchResultList
        searchKey={JSON.stringify([filter, exercises.length])}
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            title={item.name[language]}
            subtitle={joinDetails(
              getMuscleName(item.muscleGroup),
              getEquipmentName(item.equipment),
              !getBundledExercise(item.id) && t('exercises.own'),
            )}
            railColor={addOpacity(colors.train, 0.45)}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(item);
            }}
          />
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={noResults}
      />
      {openFilter === 'muscleGroup' && (
        <FilterSheet
          title={t('exercises.muscleGroup')}
          options={MUSCLE_GROUPS.filter((group) =>
            exercises.some(({ muscleGroup }) => muscleGroup === group),
          )}
          value={filter.muscleGroup}
          getLabel={getMuscleName}
          onChange={(muscleGroup) => setFilter({ ...filter, muscleGroup })}
          onClose={() => setOpenFilter(null)}
        />
      )}
      {openFilter === 'equipment' && (
        <FilterSheet
          title={t('exercises.equipment')}
          options={EQUIPMENT_TYPES.filter((type) =>
            exercises.some(({ equipment }) => equipment === type),
          )}
          value={filter.equipment}
          getLabel={getEquipmentName}
          onChange={(equipment) => setFilter({ ...filter, equipment })}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  noResults: { gap: spacing.sm, paddingTop: spacing.md },
  filters: { gap: spacing.sm + spacing.xs, paddingTop: spacing.sm },
});
