import { useTranslation } from 'react-i18next';

import { colors } from '../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSheet } from './useSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const footer = (
    <ButtonRow>
      <Button variant="quiet" label={t('common.cancel')} onPress={sheet.close} />
      <Button
        label={confirmLabel}
        isDestructive={isDestructive}
        onPress={() => sheet.closeThen(onConfirm)}
      />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title={title} footer={footer}>
      <Text color={colors.textSecondary}>{message}</Text>
    </Sheet>
  );
}
