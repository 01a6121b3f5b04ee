import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MindScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header eyebrow={t('common.tabs.mind')} title={t('practices.title')} />}>
      {null}
    </Screen>
  );
}
