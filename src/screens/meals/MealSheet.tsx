import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentMeals } from './RecentMeals';
import { ChipGroup } from '../../components/ChipGroup';
import { DraftField } from '../../components/DraftField';
import { FormFooter } from '../../components/FormFooter';
import { TimeField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { useTextDraft } from '../../components/useTextDraft';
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
import { useLengthCheck } from '../../hooks/useLengthCheck';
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
  const descriptionDraft = useTextDraft(meal.description);
  const doseDraft = useTextDraft(meal.dose ?? '');
  const [chosenTime, setChosenTime] = useState<ClockTime | null>(null);
  const [chosenType, setChosenType] = useState(meal.mealType);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const checkDescriptionLength = useLengthCheck(MAX_DESCRIPTION_LENGTH);
  const checkDoseLength = useLengthCheck(MAX_DOSE_LENGTH);

  const { kind } = meal;
  const isNew = meal.description === '';
  const usualTime = isNew && isPastDay && chosenType ? USUAL_MEAL_TIMES[chosenType] : null;
  const time = chosenTime ?? usualTime ?? meal.time;
  const mealType = kind === 'meal' ? (chosenType ?? suggestMealType(time)) : null;

  function submitMeal() {
    setWasSubmitted(true);
    const description = descriptionDraft.getState().trim();
    const dose = doseDraft.getState().trim();
    if (!hasText(description) || checkDescriptionLength(description) || checkDoseLength(dose))
      return;
    const savedMeal = { ...meal, time, mealType, description, dose: dose || null };
    save.run(() => saveMeal(app, savedMeal), sheet.close);
  }

  function fillForm(recentMeal: MealLog) {
    descriptionDraft.setState(recentMeal.description);
    doseDraft.setState(recentMeal.dose ?? '');
  }

  return (
    <Sheet
      sheet={sheet}
      title={t(`meals.${kind}.${isNew ? 'add' : 'edit'}`)}
      hasUnsavedInput={() =>
        descriptionDraft.getState() !== meal.description ||
        doseDraft.getState() !== (meal.dose ?? '')
      }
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
      <DraftField
        label={t(`meals.${kind}.description`)}
        draft={descriptionDraft}
        multiline={kind === 'meal'}
        getError={(text) =>
          wasSubmitted && !hasText(text)
            ? t(`meals.${kind}.missingDescription`)
            : checkDescriptionLength(text)
        }
      />
      {kind === 'supplement' && (
        <DraftField
          label={t('meals.dose')}
          draft={doseDraft}
          autoCapitalize="none"
          getError={checkDoseLength}
        />
      )}
      {isNew && <RecentMeals kind={kind} onSelect={fillForm} />}
      <TimeField label={t('common.time')} value={time} onChange={setChosenTime} />
    </Sheet>
  );
}
