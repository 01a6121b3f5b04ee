import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../src/components/IconButton';
import { Input } from '../../src/components/Input';
import { Text } from '../../src/components/Text';
import { colors, typography } from '../../src/theme';

interface NumberSpinnerProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function NumberSpinner({ label, value, min, max, onChange }: NumberSpinnerProps) {
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string) {
    setTypedText(text);
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) onChange(Number(text));
  }

  return (
    <View style={styles.spinner}>
      <Text variant="label" color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <IconButton
        icon={ChevronUp}
        label={`${label} +1`}
        onPress={() => onChange(value < max ? value + 1 : min)}
      />
      <Input
        label={label}
        value={typedText ?? String(value).padStart(2, '0')}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        style={styles.input}
      />
      <IconButton
        icon={ChevronDown}
        label={`${label} −1`}
        onPress={() => onChange(value > min ? value - 1 : max)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { alignItems: 'center' },
  input: { ...typography.heading, width: 76, paddingHorizontal: 0, textAlign: 'center' },
});
