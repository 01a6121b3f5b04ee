import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FilterSheet } from './FilterSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipWrap } from '../../components/ChipGroup';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { SearchResultList } from '../../components/SearchResultList';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useTextDraft } from '../../components/useTextDraft';
import { getBundledExercise } from '../../content/exercises';
import {
  type Equipment,
  EQUIPMENT_TYPES,
  type Exercise,
  MUSCLE_GROUPS,
  type MuscleGroup,
} from '../../domain/exercises';
import { indexExercises, searchExercises } from '../../domain/exerciseSearch';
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
  const queryDraft = useTextDraft();
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const [equipment, setEquipment] = useState<Equipment | null>(null);
  const filter = { query: useStore(queryDraft), muscleGroup, equipment };
  const [openFilter, setOpenFilter] = useState<'muscleGroup' | 'equipment' | null>(null);
  const index = useMemo(
    () =>
      indexExercises(exercises, language, (exercise) => [
        t(`exercises.muscleGroups.${exercise.muscleGroup}`),
        t(`exercises.equipmentTypes.${exercise.equipment}`),
      ]),
    [exercises, language, t],
  );
  const results = searchExercises(index, filter);
  const name = filter.query.trim();

  const getMuscleName = (group: MuscleGroup) => t(`exercises.muscleGroups.${group}`);
  const getEquipmentName = (type: Equipment) => t(`exercises.equipmentTypes.${type}`);

  function clearFilters() {
    queryDraft.setState('');
    setMuscleGroup(null);
    setEquipment(null);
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
          label={muscleGroup ? getMuscleName(muscleGroup) : t('exercises.muscleGroup')}
          isSelected={muscleGroup !== null}
          onPress={() => setOpenFilter('muscleGroup')}
        />
        <Chip
          icon={ChevronDown}
          label={equipment ? getEquipmentName(equipment) : t('exercises.equipment')}
          isSelected={equipment !== null}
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
        <SearchField label={t('exercises.search')} draft={queryDraft} />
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
            exercises.some((exercise) => exercise.muscleGroup === group),
          )}
          value={muscleGroup}
          getLabel={getMuscleName}
          onChange={setMuscleGroup}
          onClose={() => setOpenFilter(null)}
        />
      )}
      {openFilter === 'equipment' && (
        <FilterSheet
          title={t('exercises.equipment')}
          options={EQUIPMENT_TYPES.filter((type) =>
            exercises.some((exercise) => exercise.equipment === type),
          )}
          value={equipment}
          getLabel={getEquipmentName}
          onChange={setEquipment}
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
