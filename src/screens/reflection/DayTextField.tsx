import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Field } from '../../components/Field';
import { type DayText, isReflectionTooLong, MAX_REFLECTION_LENGTH } from '../../domain/dayEntries';
import { useFormatter } from '../../i18n/useFormatter';
import type { DayTextDraft } from '../../store/dayTextDraft';
import { typography } from '../../theme';

const COUNTER_THRESHOLD = 9000;

interface DayTextFieldProps {
  draft: DayTextDraft;
  field: keyof DayText;
  label: string;
  placeholder: string;
  minHeight: number;
}

/** It has no `maxLength`, which would cut a long paste without a word. */
export function DayTextField({ draft, field, minHeight, ...fieldProps }: DayTextFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const value = useStore(draft.state, ({ text }) => text[field]);
  const lengths = {
    length: formatNumber(value.length),
    maxLength: formatNumber(MAX_REFLECTION_LENGTH),
  };
  return (
    <Field
      {...fieldProps}
      value={value}
      onChangeText={(newValue) => draft.setField(field, newValue)}
      onFocus={() => draft.setFocused(true)}
      onBlur={() => draft.setFocused(false)}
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
