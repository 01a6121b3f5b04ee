import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentMeals } from './RecentMeals';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { TimeField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import type { ClockTime } from '../../domain/dates';
import { hasText } from '../../domain/dayEntries';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_DOSE_LENGTH,
  MEAL_TYPES,
  type MealLog,
  suggestMealType,
  USUAL_MEAL_TIMES,
} from '../../domain/meals';
import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useLengthError } from '../../hooks/useLengthError';
import { useSave } from '../../hooks/useSave';
import { saveMeal } from '../../store/meals';

interface MealSheetProps {
  /** A stored item, or a new one with an empty description. */
  meal: MealLog;
  onDelete: (meal: MealLog) => void;
  onClose: () => void;
}

export function MealSheet({ meal, onDelete, onClose }: MealSheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const isPastDay = meal.date < useToday();
  const [description, setDescription] = useState(meal.description);
  const [dose, setDose] = useState(meal.dose ?? '');
  const [chosenTime, setChosenTime] = useState<ClockTime | null>(null);
  const [chosenType, setChosenType] = useState(meal.mealType);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const descriptionLengthError = useLengthError(description, MAX_DESCRIPTION_LENGTH);
  const doseError = useLengthError(dose, MAX_DOSE_LENGTH);

  const { kind } = meal;
  const isNew = meal.description === '';
  const usualTime = isNew && isPastDay && chosenType ? USUAL_MEAL_TIMES[chosenType] : null;
  const time = chosenTime ?? usualTime ?? meal.time;
  const mealType = kind === 'meal' ? (chosenType ?? suggestMealType(time)) : null;
  const isDescriptionMissing = !hasText(description);

  function submitMeal() {
    setWasSubmitted(true);
    if (isDescriptionMissing || descriptionLengthError || doseError) return;
    const savedMeal = {
      ...meal,
      time,
      mealType,
      description: description.trim(),
      dose: dose.trim() || null,
    };
    save.run(() => saveMeal(app, savedMeal), sheet.close);
  }

  function fillForm(recentMeal: MealLog) {
    setDescription(recentMeal.description);
    setDose(recentMeal.dose ?? '');
  }

  return (
    <Sheet
      sheet={sheet}
      title={t(`meals.${kind}.${isNew ? 'add' : 'edit'}`)}
      hasUnsavedInput={description !== meal.description || dose !== (meal.dose ?? '')}
      footer={
        <FormFooter
          hasSaveFailed={save.hasFailed}
          onSave={submitMeal}
          onDelete={isNew ? undefined : () => sheet.closeThen(() => onDelete(meal))}
        />
      }
    >
      {mealType && (
        <ChipGroup
          label={t('meals.mealType')}
          options={MEAL_TYPES}
          value={mealType}
          getLabel={(type) => t(`meals.types.${type}`)}
          onChange={setChosenType}
        />
      )}
      <Field
        label={t(`meals.${kind}.description`)}
        value={description}
        onChangeText={setDescription}
        multiline={kind === 'meal'}
        error={
          wasSubmitted && isDescriptionMissing
            ? t(`meals.${kind}.missingDescription`)
            : descriptionLengthError
        }
      />
      {kind === 'supplement' && (
        <Field
          label={t('meals.dose')}
          value={dose}
          onChangeText={setDose}
          autoCapitalize="none"
          error={doseError}
        />
      )}
      {isNew && <RecentMeals kind={kind} onSelect={fillForm} />}
      <TimeField label={t('common.time')} value={time} onChange={setChosenTime} />
    </Sheet>
  );
}
