import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { min as getEarliestDate } from 'date-fns/min';
import { set as setDateFields } from 'date-fns/set';
import { StyleSheet, View } from 'react-native';

import { NumberSpinner } from './NumberSpinner';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { colors, spacing } from '../../src/theme';

const LABELS = {
  en: { date: 'Day', month: 'Month', year: 'Year', hours: 'Hour', minutes: 'Minute' },
  de: { date: 'Tag', month: 'Monat', year: 'Jahr', hours: 'Stunde', minutes: 'Minute' },
};

/** Spinners in place of the platform's picker, which renders nothing in a browser. */
export function FakeDateTimePicker({
  mode,
  value,
  maximumDate,
  language,
  onChange,
}: DateTimePickerProps) {
  const labels = LABELS[language];

  function changeFields(fields: Parameters<typeof setDateFields>[1]) {
    const date = setDateFields(value, fields);
    onChange(maximumDate ? getEarliestDate([date, maximumDate]) : date);
  }

  return (
    <View style={styles.picker}>
      {mode === 'time' ? (
        <>
          <NumberSpinner
            label={labels.hours}
            value={value.getHours()}
            min={0}
            max={23}
            onChange={(hours) => changeFields({ hours })}
          />
          <NumberSpinner
            label={labels.minutes}
            value={value.getMinutes()}
            min={0}
            max={59}
            onChange={(minutes) => changeFields({ minutes })}
          />
        </>
      ) : (
        <>
          <NumberSpinner
            label={labels.date}
            value={value.getDate()}
            min={1}
            max={getDaysInMonth(value)}
            onChange={(date) => changeFields({ date })}
          />
          <NumberSpinner
            label={labels.month}
            value={value.getMonth() + 1}
            min={1}
            max={12}
            onChange={(month) => changeFields({ month: month - 1 })}
          />
          <NumberSpinner
            label={labels.year}
            value={value.getFullYear()}
            min={1970}
            max={2100}
            onChange={(year) => changeFields({ year })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm + spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
});
