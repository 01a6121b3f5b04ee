import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, durations, radii } from '../theme';
import { useAccent } from './accent';
import { Row } from './Row';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_MARGIN = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * (THUMB_MARGIN + 1);

/** The picture of a switch. The control around it has the `switch` role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const accent = useAccent();
  const thumbStyle = {
    backgroundColor: isOn ? colors.textOnAccent : colors.textTertiary,
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
  };
  return (
    <View style={[styles.track, isOn && { backgroundColor: accent, borderColor: accent }]}>
      <Animated.View
        style={[
          styles.thumb,
          thumbStyle,
          { transitionProperty: 'transform', transitionDuration: durations.fast },
        ]}
      />
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  railColor?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlStroke,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
