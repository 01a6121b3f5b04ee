import { parseISO } from 'date-fns/parseISO';
import { use, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  type ClockTime,
  type IsoDate,
  splitClockTime,
  toClockTime,
  toIsoDate,
} from '../domain/dates';
import { joinLabel } from '../i18n/formatters';
import { useFormatter } from '../i18n/useFormatter';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { useServices } from '../services/ServicesContext';
import { colors, radii, spacing } from '../theme';
import { useAccent } from './accent';
import { ScrollToViewContext } from './scrollToView';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'maximumDate' | 'onChange'
> {
  label: string;
  valueText: string;
}

/** Shows the platform's picker under the field, so it needs no second modal inside a sheet. */
function PickerField({ label, valueText, ...pickerProps }: PickerFieldProps) {
  const { DateTimePicker } = useServices();
  const { language } = useFormatter();
  const accent = useAccent();
  const scrollToView = use(ScrollToViewContext);
  const fieldRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);

  function revealPicker() {
    if (isOpen && fieldRef.current) scrollToView?.(fieldRef.current);
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View
      ref={fieldRef}
      onLayout={revealPicker}
      style={[styles.field, isOpen && { borderColor: accent }]}
    >
      <Touchable
        aria-label={joinLabel(label, valueText)}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.button}
      >
        <Text color={colors.textSecondary}>{label}</Text>
        <Text variant="figure">{valueText}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          language={language}
          accentColor={accent}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

interface TimeFieldProps {
  label: string;
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { hour, minute } = splitClockTime(value);
  // A date without a clock change, on which every time of day exists.
  const referenceDate = new Date(2020, 0, 15, hour, minute);
  return (
    <PickerField
      mode="time"
      label={label}
      valueText={value}
      value={referenceDate}
      onChange={(date) => onChange(toClockTime(date))}
    />
  );
}

interface DateFieldProps {
  label: string;
  value: IsoDate;
  maxDate?: IsoDate;
  onChange: (value: IsoDate) => void;
}

export function DateField({ label, value, maxDate, onChange }: DateFieldProps) {
  const { formatDate } = useFormatter();
  return (
    <PickerField
      mode="date"
      label={label}
      valueText={formatDate(value, 'dayMonthYearShort')}
      value={parseISO(value)}
      maximumDate={maxDate ? parseISO(maxDate) : undefined}
      onChange={(date) => onChange(toIsoDate(date))}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.cardStroke,
    backgroundColor: colors.cardFill,
  },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
