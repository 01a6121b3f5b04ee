import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ExerciseListProps, ExerciseResults } from './ExerciseResults';
import { FilterSheet } from './FilterSheet';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipGroup';
import { SearchField } from '../../components/SearchField';
import { useTextDraft } from '../../components/useTextDraft';
import {
  type Equipment,
  EQUIPMENT_TYPES,
  MUSCLE_GROUPS,
  type MuscleGroup,
} from '../../domain/exercises';
import { sizes, spacing } from '../../theme';

interface ExerciseBrowserProps extends ExerciseListProps {
  /** A chip after the muscle group and equipment filters. */
  extraFilter?: ReactNode;
  onClearFilters?: () => void;
}

export function ExerciseBrowser(props: ExerciseBrowserProps) {
  const { exercises, extraFilter, onClearFilters, onCreate, onSelect } = props;
  const { t } = useTranslation();
  const queryDraft = useTextDraft();
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const [equipment, setEquipment] = useState<Equipment | null>(null);
  const [openFilter, setOpenFilter] = useState<'muscleGroup' | 'equipment' | null>(null);

  const getMuscleName = (group: MuscleGroup) => t(`exercises.muscleGroups.${group}`);
  const getEquipmentName = (type: Equipment) => t(`exercises.equipmentTypes.${type}`);

  function clearFilters() {
    queryDraft.setState('');
    setMuscleGroup(null);
    setEquipment(null);
    onClearFilters?.();
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t('exercises.search')} draft={queryDraft} />
        <ChipScroller>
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
        </ChipScroller>
      </View>
      <ExerciseResults
        exercises={exercises}
        queryDraft={queryDraft}
        muscleGroup={muscleGroup}
        equipment={equipment}
        onClearFilters={clearFilters}
        onCreate={onCreate}
        onSelect={onSelect}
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
  filters: {
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm + spacing.xs,
  },
});
