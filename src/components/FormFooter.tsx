import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { SaveError } from './InlineError';

interface FormFooterProps {
  hasSaveFailed: boolean;
  isSaveDisabled?: boolean;
  /** Also called by Retry, so that it saves the current input. */
  onSave: () => void;
  /** Omitted for a record that is not stored yet. */
  onDelete?: () => void;
}

export function FormFooter({ hasSaveFailed, isSaveDisabled, onSave, onDelete }: FormFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {hasSaveFailed && <SaveError onRetry={onSave} />}
      <ButtonRow>
        {onDelete && (
          <Button variant="quiet" isDestructive label={t('common.delete')} onPress={onDelete} />
        )}
        <Button label={t('common.save')} isDisabled={isSaveDisabled} onPress={onSave} />
      </ButtonRow>
    </>
  );
}
