import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { sizes, spacing } from '../theme';
import { Chip } from './Chip';

/** Wraps chips onto as many lines as they need. */
export function ChipWrap(props: ViewProps) {
  return <View {...props} style={styles.wrap} />;
}

/** One scrolling line of chips that extends through the screen margins of its parent. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A single choice. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <ChipWrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipWrap>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
