import BookOpen from 'lucide-react-native/icons/book-open';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const STATEMENTS = [
  { key: 'purpose', icon: BookOpen },
  { key: 'doctor', icon: Stethoscope },
  { key: 'stop', icon: Hand },
  { key: 'privacy', icon: Lock },
] as const;

export function Disclaimer() {
  const { t } = useTranslation();
  return STATEMENTS.map(({ key, icon }) => (
    <View key={key} style={styles.statement}>
      <Icon icon={icon} />
      <Text style={styles.text}>{t(`common.disclaimer.${key}`)}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  statement: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md + spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  text: { flex: 1 },
});
