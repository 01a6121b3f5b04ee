import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BodyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header eyebrow={t('common.tabs.body')} title={t('body.title')} />}>
      {null}
    </Screen>
  );
}
