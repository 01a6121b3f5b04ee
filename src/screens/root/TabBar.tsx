import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TABS } from './tabs';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';

interface TabBarProps {
  selectedIndex: number;
  onSelect: (routeName: string) => void;
}

export function TabBar({ selectedIndex, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ routeName, labelKey, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? colors.primary : colors.textTertiary;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <Text variant="tab" color={color} maxFontSizeMultiplier={1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
