import { type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { addOpacity, colors, radii, spacing, typography } from '../theme';
import { useAccent } from './accent';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

/** A bare text box. `Field` adds the visible label and the error. */
export function Input({ label, isInvalid, style, onFocus, onBlur, ...props }: InputProps) {
  const accent = useAccent();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      // Android paints the selection opaque, and iOS takes the caret's colour from it.
      selectionColor={Platform.OS === 'android' ? addOpacity(accent, 0.35) : accent}
      cursorColor={accent}
      selectionHandleColor={accent}
      placeholderTextColor={colors.textTertiary}
      maxFontSizeMultiplier={2}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        style,
        isFocused && { borderColor: accent },
        isInvalid && styles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    backgroundColor: colors.cardFill,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.cardStroke,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});
