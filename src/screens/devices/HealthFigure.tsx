import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinLabel } from '../../i18n/formatters';
import { colors, sizes } from '../../theme';

interface HealthFigureProps {
  icon: LucideIcon;
  value: string | null;
  label: string;
  onPress?: () => void;
}

export function HealthFigure({ icon, value, label, onPress }: HealthFigureProps) {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={joinLabel(label, value ?? t('devices.strip.noValue'))}
      onPress={onPress}
      style={styles.figure}
    >
      <Icon icon={icon} size={sizes.smallIcon} />
      <Text variant="figure">{value ?? '—'}</Text>
      <Text variant="label" color={colors.textTertiary} style={styles.label}>
        {label}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center' },
  label: { letterSpacing: 0 },
});
