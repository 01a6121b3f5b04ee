import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MealList } from './MealList';
import { MealSheet } from './MealSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { SaveError } from '../../components/InlineError';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { type IsoDate, toClockTime } from '../../domain/dates';
import { type MealKind, type MealLog, sortMealsByTime } from '../../domain/meals';
import { useApp } from '../../hooks/useApp';
import { useDateParam } from '../../hooks/useDateParam';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useDayRecords, useLoadedDay } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { deleteMeal, saveMeal } from '../../store/meals';
import { offerUndo } from '../../store/toast';
import { colors } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

function MealLogView({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const dayLabel = useDayLabel(date);
  const isLoaded = useLoadedDay(date);
  const meals = sortMealsByTime(useDayRecords('mealLog', date));
  const [editedMeal, setEditedMeal] = useState<MealLog | null>(null);

  function addMeal(kind: MealKind) {
    const time = toClockTime(new Date());
    setEditedMeal({
      id: app.services.createId(),
      date,
      time,
      kind,
      mealType: null,
      description: '',
      dose: null,
    });
  }

  function removeMeal(meal: MealLog) {
    save.run(
      () => deleteMeal(app, meal),
      () => offerUndo(app, t(`meals.${meal.kind}.deleted`), () => saveMeal(app, meal)),
    );
  }

  const hasMeals = meals.length > 0;
  return (
    <Screen
      accent={colors.eat}
      isScrollable={!hasMeals}
      header={<Header hasBackButton eyebrow={dayLabel} title={t('meals.title')} />}
      sheet={
        editedMeal && (
          <MealSheet meal={editedMeal} onDelete={removeMeal} onClose={() => setEditedMeal(null)} />
        )
      }
      footer={
        <>
          {save.hasFailed && <SaveError onRetry={save.retry} />}
          <Button label={t('meals.meal.add')} onPress={() => addMeal('meal')} />
          <Button
            variant="quiet"
            label={t('meals.supplement.add')}
            onPress={() => addMeal('supplement')}
          />
        </>
      }
    >
      {!isLoaded && <LoadingState />}
      {isLoaded && !hasMeals && <EmptyState icon={Utensils} message={t('meals.empty')} />}
      {hasMeals && <MealList meals={meals} onEdit={setEditedMeal} onDelete={removeMeal} />}
    </Screen>
  );
}

export function MealLogScreen() {
  const date = useDateParam();
  return date ? <MealLogView date={date} /> : <NotFoundScreen />;
}
