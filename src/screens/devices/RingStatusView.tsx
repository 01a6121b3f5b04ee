import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlowingRing } from './GlowingRing';
import { Icon } from '../../components/Icon';
import { StatusText } from '../../components/StatusText';
import { Text } from '../../components/Text';
import { isRingBusy, type RingStatus } from '../../domain/ring';
import { colors, spacing } from '../../theme';

const MAX_DIAMETER = 260;
const DIAMETER_PER_WINDOW_HEIGHT = 0.29;

const APPEARANCES: Record<RingStatus, { icon: LucideIcon; isLit: boolean }> = {
  idle: { icon: Bluetooth, isLit: true },
  scanning: { icon: BluetoothSearching, isLit: true },
  found: { icon: Bluetooth, isLit: true },
  not_found: { icon: SearchX, isLit: false },
  bluetooth_off: { icon: BluetoothOff, isLit: false },
  permission_denied: { icon: BluetoothOff, isLit: false },
  connecting: { icon: BluetoothSearching, isLit: true },
  pairing_failed: { icon: Unlink, isLit: false },
  connected: { icon: HeartPulse, isLit: true },
  measuring: { icon: HeartPulse, isLit: true },
  not_worn: { icon: Hand, isLit: false },
  no_reading: { icon: Hand, isLit: false },
  disconnected: { icon: Unlink, isLit: false },
};

interface RingStatusViewProps {
  status: RingStatus;
  /** Replaces the icon inside the ring. */
  bpm?: number;
}

export function RingStatusView({ status, bpm }: RingStatusViewProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { icon, isLit } = APPEARANCES[status];

  return (
    <View style={styles.status}>
      <GlowingRing
        diameter={Math.min(MAX_DIAMETER, Math.round(height * DIAMETER_PER_WINDOW_HEIGHT))}
        isLit={isLit}
        isPulsing={isRingBusy(status)}
      >
        {bpm === undefined ? (
          <Icon icon={icon} size={40} color={isLit ? colors.primary : colors.textTertiary} />
        ) : (
          <>
            <Text variant="countdown" maxFontSizeMultiplier={1}>
              {bpm}
            </Text>
            <Text variant="label" color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
              {t('devices.strip.bpm')}
            </Text>
          </>
        )}
      </GlowingRing>
      <View style={styles.text}>
        <StatusText role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.5}>
          {t(`devices.ringStatus.${status}.title`)}
        </StatusText>
        <Text color={colors.textSecondary} isCentered>
          {t(`devices.ringStatus.${status}.hint`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.sm },
});
