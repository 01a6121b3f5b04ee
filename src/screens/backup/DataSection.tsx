import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupSheet } from './BackupSheet';
import { DamageNotice } from './DamageNotice';
import { EraseSheet } from './EraseSheet';
import { ExportSheet } from './ExportSheet';
import { RestoreSheet } from './RestoreSheet';
import { useLastBackupLabel } from './useLastBackupLabel';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme';

const ACTIONS = ['save', 'restore', 'export', 'erase'] as const;
const SHEETS = { save: BackupSheet, restore: RestoreSheet, export: ExportSheet, erase: EraseSheet };

export function DataSection() {
  const { t } = useTranslation();
  const lastBackupLabel = useLastBackupLabel();
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number] | null>(null);
  const OpenSheet = openAction && SHEETS[openAction];
  return (
    <View>
      <SectionLabel text={t('backup.title')} />
      <View style={styles.introduction}>
        <Text variant="caption" color={colors.textSecondary}>
          {t('backup.onlyCopy')}
        </Text>
        <DamageNotice />
      </View>
      {ACTIONS.map((action) => (
        <Row
          key={action}
          title={t(`backup.${action}.title`)}
          subtitle={action === 'save' ? lastBackupLabel : t(`backup.${action}.subtitle`)}
          onPress={() => setOpenAction(action)}
        />
      ))}
      {OpenSheet && <OpenSheet onClose={() => setOpenAction(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm + spacing.xs, paddingVertical: spacing.xs },
});
