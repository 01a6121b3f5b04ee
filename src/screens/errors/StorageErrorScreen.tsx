import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';
import { LANGUAGES } from '../../domain/language';
import { useApp } from '../../hooks/useApp';
import { openRecords } from '../../store/lifecycle';

/** The stored language is unknown here, so the message appears in both languages. */
export function StorageErrorScreen({ status }: { status: 'open_failed' | 'newer_format' }) {
  const { t } = useTranslation();
  const app = useApp();
  const retryLabel = LANGUAGES.map((lng) => t('common.retry', { lng })).join(' · ');
  return (
    <MessageScreen
      icon={Database}
      title={t(`errors.${status}.title`)}
      message={LANGUAGES.map((lng) => t(`errors.${status}.message`, { lng })).join('\n\n')}
      action={
        status === 'open_failed'
          ? { label: retryLabel, onPress: () => void openRecords(app) }
          : undefined
      }
    />
  );
}
