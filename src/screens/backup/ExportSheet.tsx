import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OmissionNotice } from './OmissionNotice';
import { TaskProgress } from './TaskProgress';
import { useProgressTask } from './useProgressTask';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { StatusText } from '../../components/StatusText';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useApp } from '../../hooks/useApp';
import { EXPORT_KINDS, type ExportKind, shareExport } from '../../store/exports';
import { colors } from '../../theme';

const RAIL_COLORS: Record<ExportKind, string> = {
  journal: colors.reflect,
  sets: colors.train,
  meals: colors.eat,
};

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const sheet = useSheet(onClose);
  const task = useProgressTask();
  const [emptyKind, setEmptyKind] = useState<ExportKind | null>(null);

  function exportRecords(kind: ExportKind) {
    task.run(async (onProgress) => {
      setEmptyKind(null);
      const wasShared = await shareExport(app, kind, onProgress);
      if (!wasShared) setEmptyKind(kind);
    });
  }

  const footer = (
    <>
      {task.percent !== null && (
        <TaskProgress label={t('backup.preparing')} percent={task.percent} />
      )}
      {task.hasFailed && <InlineError message={t('backup.shareFailed')} />}
      {emptyKind && (
        <StatusText variant="caption" color={colors.textSecondary}>
          {t(`backup.export.${emptyKind}.empty`)}
        </StatusText>
      )}
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={t('backup.export.title')}
      isLocked={task.percent !== null}
      footer={footer}
    >
      <Text color={colors.textSecondary}>{t('backup.export.introduction')}</Text>
      <OmissionNotice />
      <View>
        {EXPORT_KINDS.map((kind) => (
          <Row
            key={kind}
            railColor={RAIL_COLORS[kind]}
            title={t(`backup.export.${kind}.title`)}
            subtitle={t(`backup.export.${kind}.format`)}
            trailing={<Icon icon={Share} size={18} />}
            onPress={() => exportRecords(kind)}
          />
        ))}
      </View>
    </Sheet>
  );
}
