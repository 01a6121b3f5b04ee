import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { StandIns } from './standIns';
import { type Behavior, BEHAVIOR_OPTIONS, type StandInName } from './standInSettings';
import { useMenuStrings } from './strings';
import { Button } from '../../src/components/Button';
import { ChipGroup } from '../../src/components/ChipGroup';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { useSheet } from '../../src/components/useSheet';
import { colors, spacing } from '../../src/theme';

const STAND_IN_NAMES = Object.keys(BEHAVIOR_OPTIONS) as StandInName[];

interface MenuSheetProps {
  standIns: StandIns;
  onLoadSampleData: () => void;
}

export function MenuSheet({ standIns, onLoadSampleData }: MenuSheetProps) {
  const strings = useMenuStrings();
  const settings = useStore(standIns.settings);
  const sheet = useSheet(() => standIns.isMenuOpen.setState(false));

  return (
    <Sheet sheet={sheet} title={strings.title}>
      {STAND_IN_NAMES.map((name) => (
        <View key={name} style={styles.group}>
          <Text variant="label" color={colors.textTertiary}>
            {strings.standIns[name]}
          </Text>
          <ChipGroup<Behavior>
            label={strings.standIns[name]}
            options={BEHAVIOR_OPTIONS[name]}
            value={settings[name]}
            getLabel={(behavior) => strings.behaviors[behavior]}
            onChange={(behavior) => standIns.changeSettings({ [name]: behavior })}
          />
        </View>
      ))}
      <Button
        variant="quiet"
        label={strings.loadSampleData}
        onPress={() => sheet.closeThen(onLoadSampleData)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
