import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import type { Practice } from '../../domain/practices';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';

export function TimerHeader({ practice, minutes }: { practice: Practice; minutes: number }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  return (
    <Header
      hasBackButton
      eyebrow={joinDetails(
        t(`practices.types.${practice.type}`),
        t('common.minutes', { count: minutes }),
      )}
      title={practice.name[language]}
    />
  );
}
