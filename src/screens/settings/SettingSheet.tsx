import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SaveError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import type { Settings } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { updateSettings } from '../../store/settings';
import { colors } from '../../theme';

interface SettingSheetProps {
  title: string;
  /** Explains the effect of the change. */
  note: string;
  /** Stored when the user presses Save. */
  changes: Partial<Settings>;
  onClose: () => void;
  children: ReactNode;
}

export function SettingSheet({ title, note, changes, onClose, children }: SettingSheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);

  function submitChanges() {
    save.run(() => updateSettings(app, changes), sheet.close);
  }

  const footer = (
    <>
      {save.hasFailed && <SaveError onRetry={submitChanges} />}
      <Button label={t('common.save')} onPress={submitChanges} />
    </>
  );
  return (
    <Sheet sheet={sheet} title={title} footer={footer}>
      {children}
      <Text variant="caption" color={colors.textSecondary}>
        {note}
      </Text>
    </Sheet>
  );
}
