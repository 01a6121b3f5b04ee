import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { toWorkoutType, type Workout } from '../../domain/health';
import { colors } from '../../theme';

interface WorkoutSheetProps {
  workouts: readonly Workout[];
  onClose: () => void;
}

export function WorkoutSheet({ workouts, onClose }: WorkoutSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={t('devices.strip.workouts')}>
      <View>
        {workouts.map(({ type, minutes }, index) => (
          <Row
            key={index}
            title={t(`devices.workouts.${toWorkoutType(type)}`)}
            subtitle={t('common.minutes', { count: minutes })}
            railColor={colors.train}
          />
        ))}
      </View>
      <Text variant="caption" color={colors.textTertiary}>
        {t('devices.health.source')}
      </Text>
    </Sheet>
  );
}
