import { useTranslation } from 'react-i18next';

import { SaveError } from '../../components/InlineError';
import { LevelPicker } from '../../components/LevelPicker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { changeLevel } from '../../store/sessions';
import { colors } from '../../theme';

export function LevelSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const settings = useSettings();
  return (
    <Sheet
      sheet={sheet}
      title={t('body.changeLevel')}
      footer={save.hasFailed && <SaveError onRetry={save.retry} />}
    >
      <Text color={colors.textSecondary}>{t('body.levelNote')}</Text>
      <LevelPicker
        value={settings.level}
        onChange={(level) => save.run(() => changeLevel(app, level), sheet.close)}
      />
    </Sheet>
  );
}
