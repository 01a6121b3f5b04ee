import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipGroup';
import { FieldGroup } from '../../components/Field';
import { listRecentMeals, type MealKind, type MealLog } from '../../domain/meals';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { selectMonthlyLists } from '../../store/selectors';

const RECENT_MONTH_COUNT = 3;
const MAX_RECENT_COUNT = 12;

interface RecentMealsProps {
  kind: MealKind;
  onSelect: (meal: MealLog) => void;
}

export function RecentMeals({ kind, onSelect }: RecentMealsProps) {
  const { t } = useTranslation();
  const monthlyLists = useRecords((state) =>
    selectMonthlyLists(state, 'mealLog').slice(0, RECENT_MONTH_COUNT),
  );
  const meals = useMemo(
    () => listRecentMeals(monthlyLists.flat(), kind, MAX_RECENT_COUNT),
    [monthlyLists, kind],
  );
  if (meals.length === 0) return null;

  return (
    <FieldGroup label={t('meals.recent')}>
      <ChipScroller>
        {meals.map((meal) => (
          <Chip
            key={meal.id}
            label={joinDetails(meal.description, meal.dose)}
            onPress={() => onSelect(meal)}
          />
        ))}
      </ChipScroller>
    </FieldGroup>
  );
}
