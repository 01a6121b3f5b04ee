import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { SWIPE_ACTIONS_WIDTH, SwipeActions } from './SwipeActions';
import { Row } from '../../components/Row';
import type { MealLog } from '../../domain/meals';
import { joinDetails } from '../../i18n/formatters';
import { colors, sizes } from '../../theme';

interface MealListProps {
  meals: MealLog[];
  onEdit: (meal: MealLog) => void;
  onDelete: (meal: MealLog) => void;
}

export function MealList({ meals, onEdit, onDelete }: MealListProps) {
  const { t } = useTranslation();
  const accessibilityActions = [
    { name: 'edit', label: t('common.edit') },
    { name: 'delete', label: t('common.delete') },
  ];

  return (
    <SwipeListView
      data={meals}
      keyExtractor={({ id }) => id}
      renderItem={({ item: meal }) => (
        <Row
          label={joinDetails(
            meal.time,
            meal.mealType ? t(`meals.types.${meal.mealType}`) : t('meals.supplement.name'),
          )}
          title={meal.description}
          subtitle={meal.dose ?? undefined}
          maxLines={4}
          railColor={colors.eat}
          onPress={() => onEdit(meal)}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? onDelete(meal) : onEdit(meal)
          }
        />
      )}
      renderHiddenItem={({ item: meal }, rowsById) => (
        <SwipeActions
          onEdit={() => {
            rowsById[meal.id]?.closeRow();
            onEdit(meal);
          }}
          onDelete={() => onDelete(meal)}
        />
      )}
      disableRightSwipe
      rightOpenValue={-SWIPE_ACTIONS_WIDTH}
      stopRightSwipe={-SWIPE_ACTIONS_WIDTH}
      recalculateHiddenLayout
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin },
});
