import { StyleSheet, View } from 'react-native';

import { formatWeekday } from './formatWeekdays';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Weekday, WEEKDAYS } from '../../domain/dates';
import { toggleWeekday } from '../../domain/reminders';
import { useFormatter } from '../../i18n/useFormatter';
import { addOpacity, colors, fonts, radii, sizes } from '../../theme';

interface WeekdayPickerProps {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const formatter = useFormatter();
  return (
    <View style={styles.week}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(formatter, weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() => onChange(toggleWeekday(value, weekday))}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text
                variant="caption"
                color={isSelected ? colors.primary : colors.textTertiary}
                maxFontSizeMultiplier={1.5}
                style={isSelected && styles.selectedText}
              >
                {formatWeekday(formatter, weekday, 'weekdayInitial')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  // As in a calendar, seven columns are narrower than a touch target on the smallest phones.
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '90%',
    maxWidth: sizes.touchTarget,
    maxHeight: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardStroke,
  },
  selectedCircle: {
    borderColor: colors.primary,
    backgroundColor: addOpacity(colors.primary, 0.16),
  },
  selectedText: { fontFamily: fonts.semiBold },
});
