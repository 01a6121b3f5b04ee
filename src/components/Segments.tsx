import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { useAccent } from './accent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentsProps<Value>) {
  const accent = useAccent();
  return (
    <View role="tablist" style={styles.segments}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && { borderBottomColor: accent }]}
          >
            <Text
              variant="control"
              color={isSelected ? colors.textPrimary : colors.textTertiary}
              maxFontSizeMultiplier={1.5}
            >
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
