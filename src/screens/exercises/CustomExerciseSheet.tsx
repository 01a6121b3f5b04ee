import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from './ChoiceField';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { SaveError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useSheet } from '../../components/useSheet';
import { hasText } from '../../domain/dayEntries';
import {
  type CustomExercise,
  EQUIPMENT_TYPES,
  MAX_EXERCISE_NAME_LENGTH,
  MAX_EXERCISE_NOTES_LENGTH,
  MEASUREMENT_TYPES,
  MOVEMENT_PATTERNS,
  MUSCLE_GROUPS,
} from '../../domain/exercises';
import { useApp } from '../../hooks/useApp';
import { useCustomExercises, useExerciseDays } from '../../hooks/useExercises';
import { useLengthError } from '../../hooks/useLengthError';
import { useSave } from '../../hooks/useSave';
import { saveCustomExercise } from '../../store/exercises';

interface CustomExerciseSheetProps {
  /** A stored exercise, or a new one. */
  exercise: CustomExercise;
  /** Called after the sheet has closed. */
  onSaved?: (exercise: CustomExercise) => void;
  onClose: () => void;
}

export function CustomExerciseSheet({ exercise, onSaved, onClose }: CustomExerciseSheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const [draft, setDraft] = useState(exercise);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // Captured on opening, so that the title does not change while the sheet slides out.
  const [isStored] = useState(useCustomExercises().some(({ id }) => id === exercise.id));
  const hasHistory = useExerciseDays(exercise.id).length > 0;
  const nameLengthError = useLengthError(draft.name, MAX_EXERCISE_NAME_LENGTH);
  const notesError = useLengthError(draft.notes, MAX_EXERCISE_NOTES_LENGTH);
  const isNameMissing = !hasText(draft.name);

  const updateDraft = (changes: Partial<CustomExercise>) => setDraft({ ...draft, ...changes });

  function submitExercise() {
    setWasSubmitted(true);
    if (isNameMissing || nameLengthError || notesError) return;
    const savedExercise = { ...draft, name: draft.name.trim(), notes: draft.notes.trim() };
    save.run(
      () => saveCustomExercise(app, savedExercise),
      () => sheet.closeThen(() => onSaved?.(savedExercise)),
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={t(isStored ? 'exercises.edit' : 'exercises.create')}
      hasUnsavedInput={draft !== exercise}
      footer={
        <>
          {save.hasFailed && <SaveError onRetry={submitExercise} />}
          <Button label={t('common.save')} onPress={submitExercise} />
        </>
      }
    >
      <Field
        label={t('exercises.name')}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        error={wasSubmitted && isNameMissing ? t('exercises.missingName') : nameLengthError}
      />
      <Field
        multiline
        label={t('exercises.notes')}
        placeholder={t('exercises.notesHint')}
        value={draft.notes}
        onChangeText={(notes) => updateDraft({ notes })}
        error={notesError}
      />
      <View>
        <ChoiceField
          label={t('exercises.muscleGroup')}
          options={MUSCLE_GROUPS}
          value={draft.muscleGroup}
          getLabel={(option) => t(`exercises.muscleGroups.${option}`)}
          onChange={(muscleGroup) => updateDraft({ muscleGroup })}
        />
        <ChoiceField
          label={t('exercises.equipment')}
          options={EQUIPMENT_TYPES}
          value={draft.equipment}
          getLabel={(option) => t(`exercises.equipmentTypes.${option}`)}
          onChange={(equipment) => updateDraft({ equipment })}
        />
        <ChoiceField
          label={t('exercises.movementPattern')}
          options={MOVEMENT_PATTERNS}
          value={draft.movementPattern}
          getLabel={(option) => t(`exercises.movementPatterns.${option}`)}
          onChange={(movementPattern) => updateDraft({ movementPattern })}
        />
        {/* Logged sets fix the unit. */}
        {!hasHistory && (
          <ChoiceField
            label={t('exercises.measurementType')}
            options={MEASUREMENT_TYPES}
            value={draft.measurementType}
            getLabel={(option) => t(`exercises.measurementTypes.${option}`)}
            onChange={(measurementType) => updateDraft({ measurementType })}
          />
        )}
        <SwitchRow
          title={t('exercises.perSide')}
          isOn={draft.isPerSide}
          onChange={(isPerSide) => updateDraft({ isPerSide })}
        />
      </View>
    </Sheet>
  );
}
