import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { InlineError } from './InlineError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  error?: string | null;
  /** Shown while there is no `error`. */
  hint?: string | null;
  children: ReactNode;
}

/** A label above any form control, and its error below. */
export function FieldGroup({ label, error, hint, children }: FieldGroupProps) {
  return (
    <View style={styles.group}>
      <Text variant="label" color={colors.textTertiary}>
        {label}
      </Text>
      {children}
      {error && <InlineError message={error} />}
      {!error && hint && (
        <Text variant="caption" color={colors.textTertiary}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export type FieldProps = Omit<InputProps, 'isInvalid'> & Pick<FieldGroupProps, 'error' | 'hint'>;

export function Field({ error, hint, ...inputProps }: FieldProps) {
  return (
    <FieldGroup label={inputProps.label} error={error} hint={hint}>
      <Input {...inputProps} isInvalid={Boolean(error)} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
