import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../services/dateTimePicker';

/** Both locales use the 24-hour clock and start the week on Monday. */
const IOS_LOCALES = { en: 'en-GB', de: 'de-DE' };
const ANDROID_MONDAY = 1;

/** Opens once on mount. The library's component resets the selection whenever a handler changes. */
function AndroidDialog({ mode, value, maximumDate, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: ANDROID_MONDAY,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosSpinner({
  mode,
  value,
  maximumDate,
  language,
  accentColor,
  onChange,
}: DateTimePickerProps) {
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

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSpinner {...props} />;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center', maxWidth: '100%' },
});
