import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../services/dateTimePicker';

/** Both locales use the 24-hour clock and start the week on Monday. */
const IOS_LOCALES = { en: 'en-GB', de: 'de-DE' };
const ANDROID_MONDAY = 1;

export function NativeDateTimePicker({
  mode,
  value,
  maximumDate,
  language,
  accentColor,
  onChange,
  onClose,
}: DateTimePickerProps) {
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        is24Hour
        firstDayOfWeek={ANDROID_MONDAY}
        onValueChange={(_event, date) => {
          // The dialog opens again on any render while it is mounted, so close it first.
          onClose();
          onChange(date);
        }}
        onDismiss={onClose}
      />
    );
  }
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      display="spinner"
      locale={IOS_LOCALES[language]}
      themeVariant="dark"
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center', maxWidth: '100%' },
});
