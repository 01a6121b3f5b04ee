import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { IsoDate } from '../../domain/dates';
import { useDayLabel } from '../../hooks/useDayLabel';
import { colors, spacing } from '../../theme';
import { DayTasks } from '../today/DayTasks';

export function SelectedDay({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const dayLabel = useDayLabel(date);
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color={colors.textTertiary}>
          {dayLabel}
        </Text>
        <View style={styles.action}>
          <TextButton
            label={t('progress.openDay')}
            color={colors.primary}
            onPress={() => router.navigate(`/day/${date}`)}
          />
        </View>
      </View>
      <DayTasks date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  // Cancels the padding of the button, which aligns its label with the rows.
  action: { marginHorizontal: -spacing.sm },
});
