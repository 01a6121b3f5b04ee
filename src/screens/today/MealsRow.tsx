import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '../../components/TaskRow';
import type { IsoDate } from '../../domain/dates';
import { MEAL_KINDS, sortMealsByTime } from '../../domain/meals';
import { useDayRecords, useIsTaskDone } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';

export function MealsRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const meals = useDayRecords('mealLog', date);
  const isDone = useIsTaskDone('eat', date);
  const lastMeal = sortMealsByTime(meals).at(-1);
  const counts = MEAL_KINDS.map((kind) => {
    const count = meals.filter((meal) => meal.kind === kind).length;
    return count > 0 && t(`meals.${kind}Count`, { count });
  });

  return (
    <TaskRow
      task="eat"
      title={lastMeal ? joinDetails(...counts) : t('meals.nothingLogged')}
      subtitle={
        lastMeal ? t('meals.lastAt', { time: lastMeal.time }) : t('meals.nothingLoggedDetail')
      }
      isDone={isDone}
      onPress={() => router.navigate(`/meals/${date}`)}
    />
  );
}
