import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from './ChoiceField';
import { DraftField } from '../../components/DraftField';
import { FormFooter } from '../../components/FormFooter';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useSheet } from '../../components/useSheet';
import { useTextDraft } from '../../components/useTextDraft';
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
import { useLengthCheck } from '../../hooks/useLengthCheck';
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
  const [choices, setChoices] = useState(exercise);
  const nameDraft = useTextDraft(exercise.name);
  const notesDraft = useTextDraft(exercise.notes);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // Captured on opening, so that the title does not change while the sheet slides out.
  const [isStored] = useState(useCustomExercises().some(({ id }) => id === exercise.id));
  const hasHistory = useExerciseDays(exercise.id).length > 0;
  const checkNameLength = useLengthCheck(MAX_EXERCISE_NAME_LENGTH);
  const checkNotesLength = useLengthCheck(MAX_EXERCISE_NOTES_LENGTH);

  const updateChoices = (changes: Partial<CustomExercise>) =>
    setChoices({ ...choices, ...changes });

  function submitExercise() {
    setWasSubmitted(true);
    const name = nameDraft.getState().trim();
    const notes = notesDraft.getState().trim();
    if (!hasText(name) || checkNameLength(name) || checkNotesLength(notes)) return;
    const savedExercise = { ...choices, name, notes };
    save.run(
      () => saveCustomExercise(app, savedExercise),
      () => sheet.closeThen(() => onSaved?.(savedExercise)),
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={t(isStored ? 'exercises.edit' : 'exercises.create')}
      hasUnsavedInput={() =>
        choices !== exercise ||
        nameDraft.getState() !== exercise.name ||
        notesDraft.getState() !== exercise.notes
      }
      footer={<FormFooter hasSaveFailed={save.hasFailed} onSave={submitExercise} />}
    >
      <DraftField
        label={t('exercises.name')}
        draft={nameDraft}
        getError={(text) =>
          wasSubmitted && !hasText(text) ? t('exercises.missingName') : checkNameLength(text)
        }
      />
      <DraftField
        multiline
        label={t('exercises.notes')}
        placeholder={t('exercises.notesHint')}
        draft={notesDraft}
        getError={checkNotesLength}
      />
      <View>
        <ChoiceField
          label={t('exercises.muscleGroup')}
          options={MUSCLE_GROUPS}
          value={choices.muscleGroup}
          getLabel={(option) => t(`exercises.muscleGroups.${option}`)}
          onChange={(muscleGroup) => updateChoices({ muscleGroup })}
        />
        <ChoiceField
          label={t('exercises.equipment')}
          options={EQUIPMENT_TYPES}
          value={choices.equipment}
          getLabel={(option) => t(`exercises.equipmentTypes.${option}`)}
          onChange={(equipment) => updateChoices({ equipment })}
        />
        <ChoiceField
          label={t('exercises.movementPattern')}
          options={MOVEMENT_PATTERNS}
          value={choices.movementPattern}
          getLabel={(option) => t(`exercises.movementPatterns.${option}`)}
          onChange={(movementPattern) => updateChoices({ movementPattern })}
        />
        {/* Logged sets fix the unit. */}
        {!hasHistory && (
          <ChoiceField
            label={t('exercises.measurementType')}
            options={MEASUREMENT_TYPES}
            value={choices.measurementType}
            getLabel={(option) => t(`exercises.measurementTypes.${option}`)}
            onChange={(measurementType) => updateChoices({ measurementType })}
          />
        )}
        <SwitchRow
          title={t('exercises.perSide')}
          isOn={choices.isPerSide}
          onChange={(isPerSide) => updateChoices({ isPerSide })}
        />
      </View>
    </Sheet>
  );
}
