import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ProgressScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header eyebrow={t('common.tabs.progress')} title={t('progress.title')} />}>
      {null}
    </Screen>
  );
}
