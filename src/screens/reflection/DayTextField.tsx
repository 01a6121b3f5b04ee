import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../components/Field';
import { isReflectionTooLong, MAX_REFLECTION_LENGTH } from '../../domain/dayEntries';
import { useFormatter } from '../../i18n/useFormatter';
import { typography } from '../../theme';

const COUNTER_THRESHOLD = 9000;

interface DayTextFieldProps {
  label: string;
  placeholder: string;
  value: string;
  minHeight: number;
  onChangeText: (value: string) => void;
  onBlur: () => void;
}

/** It has no `maxLength`, which would cut a long paste without a word. */
export function DayTextField({ value, minHeight, ...fieldProps }: DayTextFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const lengths = {
    length: formatNumber(value.length),
    maxLength: formatNumber(MAX_REFLECTION_LENGTH),
  };
  return (
    <Field
      {...fieldProps}
      value={value}
      multiline
      // The field grows and the screen scrolls, which keeps the caret above the keyboard.
      scrollEnabled={false}
      error={isReflectionTooLong(value) ? t('reflection.tooLong', lengths) : null}
      hint={value.length >= COUNTER_THRESHOLD ? t('reflection.counter', lengths) : null}
      style={[styles.input, { minHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.subheading.fontSize, lineHeight: 25 },
});
